import { fireEvent, screen } from '@testing-library/react-native';

import { listRecentRollCalls } from '@/database/roll-calls';
import { buildRollCall, VEHICLE_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { chooseOption, pressButton } from '@testing/screen-actions';
import { createTestServices, type TestServicesOptions } from '@testing/services';

import { PreRollCallScreen } from './PreRollCallScreen';

async function renderRollCall(options: TestServicesOptions = {}) {
  const context = await createTestServices(options);
  await renderScreen(<PreRollCallScreen route={{ params: { vehicleId: VEHICLE_ID } }} />, context);
  return context;
}

async function fillForm(reading = '0') {
  await fireEvent.changeText(screen.getByLabelText('Alcohol reading'), reading);
  await chooseOption('Detector used', 'Yes');
  await chooseOption('Health', 'Good');
  await chooseOption('Sleep sufficient', 'Yes');
  await fireEvent.changeText(screen.getByLabelText("Checker's name"), 'M. Tanaka');
}

it('prefills no measurement and no answer', async () => {
  await renderRollCall({ rollCalls: [buildRollCall()] });

  expect(screen.getByLabelText('Alcohol reading')).toHaveDisplayValue('');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

it('fills in a recent checker with one tap', async () => {
  await renderRollCall({ rollCalls: [buildRollCall({ checkerName: 'Y. Ito' })] });

  await pressButton('Y. Ito');

  expect(screen.getByLabelText("Checker's name")).toHaveDisplayValue('Y. Ito');
});

it('warns as soon as the reading is above zero', async () => {
  await renderRollCall();

  await fireEvent.changeText(screen.getByLabelText('Alcohol reading'), '0.01');

  expect(screen.getByText('Work must not start')).toBeOnTheScreen();
});

it.each([
  ['０．１０', 0.1],
  ['0.004', 0.004],
  ['2', 2],
])('saves the reading %s as %d', async (reading, expected) => {
  const { db } = await renderRollCall();

  await fillForm(reading);
  await pressButton('Save');

  expect(listRecentRollCalls(db)).toMatchObject([{ type: 'pre', alcoholMgL: expected }]);
});

it.each(['', '2.01', '-0.1'])('refuses the reading %j', async (reading) => {
  await renderRollCall();

  await fillForm(reading);
  await pressButton('Save');

  expect(screen.getByText('Enter a reading from 0.00 to 2.00')).toBeOnTheScreen();
});

it('requires symptoms when unwell', async () => {
  await renderRollCall();

  await chooseOption('Health', 'Unwell');
  await pressButton('Save');

  expect(screen.getByText('Describe your symptoms')).toBeOnTheScreen();
});

it('drops the symptoms when health is changed back to good', async () => {
  const { db } = await renderRollCall();
  await chooseOption('Health', 'Unwell');
  await fireEvent.changeText(screen.getByLabelText('Symptoms'), 'Headache');

  await fillForm();
  await pressButton('Save');

  expect(listRecentRollCalls(db)).toMatchObject([{ health: 'good', symptoms: null }]);
});

it('says that too little sleep is reviewed', async () => {
  await renderRollCall();

  await chooseOption('Sleep sufficient', 'No');

  expect(screen.getByText('Your manager will review these answers')).toBeOnTheScreen();
});

it('saves the method and the instructions', async () => {
  const { db } = await renderRollCall();

  await fillForm();
  await chooseOption('Method', 'Phone');
  await fireEvent.changeText(screen.getByLabelText("Checker's instructions"), 'Ice on the bridge');
  await pressButton('Save');

  expect(listRecentRollCalls(db)).toMatchObject([{ method: 'phone', instructions: 'Ice on the bridge' }]);
});
