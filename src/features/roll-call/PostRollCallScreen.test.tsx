import { fireEvent, screen } from '@testing-library/react-native';

import { findShift } from '@/database/shifts';
import { buildEvent, buildReport, buildShift, buildTime, SHIFT_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { chooseOption, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { PostRollCallScreen } from './PostRollCallScreen';

async function renderFilledRollCall(reading: string) {
  const report = buildReport({
    shift: buildShift({ startOdometerKm: 128_400 }),
    events: [buildEvent('start', '06:00'), buildEvent('end', '17:00')],
  });
  const context = await createTestServices({ now: buildTime('17:05'), reports: [report] });
  await renderScreen(<PostRollCallScreen />, context);
  await fireEvent.changeText(screen.getByLabelText('Alcohol reading'), reading);
  await chooseOption('Detector used', 'Yes');
  await chooseOption('Health', 'Good');
  await chooseOption('Sleep sufficient', 'Yes');
  await pressButton('M. Tanaka');
  return context;
}

it.each(['0', '0.15'])('closes the shift at the time of End work after a reading of %s', async (reading) => {
  const { db } = await renderFilledRollCall(reading);

  await pressButton('Save');

  expect(findShift(db, SHIFT_ID)).toMatchObject({ state: 'closed', endedAt: buildTime('17:00') });
});

it('saves the end odometer', async () => {
  const { db } = await renderFilledRollCall('0');

  await fireEvent.changeText(screen.getByLabelText('Odometer at end'), '128,612');
  await pressButton('Save');

  expect(findShift(db, SHIFT_ID)?.endOdometerKm).toBe(128_612);
});

it('warns of an odometer reading that goes backwards', async () => {
  await renderFilledRollCall('0');

  await fireEvent.changeText(screen.getByLabelText('Odometer at end'), '128399');

  expect(screen.getByText(/below the last reading, 128,400 km/)).toBeOnTheScreen();
});
