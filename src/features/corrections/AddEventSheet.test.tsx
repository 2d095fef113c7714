import { fireEvent, screen } from '@testing-library/react-native';

import { findShift } from '@/database/shifts';
import { buildEvent, buildReport, buildTime, SHIFT_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { AddEventSheet } from './AddEventSheet';

const REPORT = buildReport({
  events: [buildEvent('start', '06:00'), buildEvent('breakStart', '09:00'), buildEvent('breakEnd', '09:30')],
});

async function pickTime(label: string, time: string) {
  const pickerButton = screen.getByRole('button', { name: new RegExp(`${label}, time`) });
  await fireEvent.press(pickerButton);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', buildTime(time));
  await fireEvent.press(pickerButton);
}

async function addBreak(startTime: string, endTime: string | null) {
  const context = await createTestServices({ now: buildTime('12:00'), reports: [REPORT] });
  await renderScreen(<AddEventSheet {...REPORT} onClose={jest.fn()} />, context);
  await pressButton('Break');
  await pickTime('Break started', startTime);
  if (endTime) await pickTime('Break ended', endTime);
  await pressButton('Forgot to tap');
  await pressButton('Save');
  return context;
}

it('adds a missed break to the total', async () => {
  const { db } = await addBreak('07:00', '07:15');

  expect(findShift(db, SHIFT_ID)?.breakMinutes).toBe(45);
});

it('refuses a break that overlaps another', async () => {
  await addBreak('09:15', '09:45');

  expect(screen.getByText(/Two breaks would overlap/)).toBeOnTheScreen();
});

it('refuses a break without its end', async () => {
  await addBreak('07:00', null);

  expect(screen.getByText('Set the time')).toBeOnTheScreen();
});
