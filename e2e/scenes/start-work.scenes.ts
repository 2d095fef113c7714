import { updateVehicle } from '@/api/generated';

import { captureScene } from '../support/capture-scene';
import {
  chooseOption,
  fillRollCall,
  getButton,
  markItemNg,
  openInspection,
  openRollCall,
  saveInspection,
} from '../support/driver-steps';
import { expect, test } from '../support/fixtures';

test('no vehicles', async ({ company, driverPhone: phone }) => {
  await updateVehicle({
    client: company.manager.api,
    path: { vehicle_id: company.vehicle.id },
    body: { archived: true },
  });
  await phone.synchronize();
  await getButton(phone, 'Start work').click();
  await expect(getButton(phone, 'Check again')).toBeEnabled();
  await captureScene(phone, 'vehicle-picker-empty');
});

test('roll-call', async ({ driverPhone: phone }) => {
  await openRollCall(phone);
  await chooseOption(phone.page, 'Health', 'Unwell');
  await captureScene(phone, 'roll-call-errors', { trigger: getButton(phone, 'Save') });

  await fillRollCall(phone, '0.10');
  await phone.page.getByRole('textbox', { name: 'Alcohol reading' }).click();
  await captureScene(phone, 'roll-call-alcohol');

  await getButton(phone, 'Save').click();
  await expect(getButton(phone, 'Start work')).toBeDisabled();
  await captureScene(phone, 'today-alcohol-block');
});

test('inspection', async ({ driverPhone: phone }) => {
  await openInspection(phone);
  await chooseOption(phone.page, 'Brake pedal travel and effect', 'OK');
  await markItemNg(phone, 'Brake fluid level', 'Below the minimum mark');
  await captureScene(phone, 'inspection');

  await getButton(phone, 'Add photo of Brake fluid level').click();
  await captureScene(phone, 'inspection-camera');

  await getButton(phone, 'Take photo').click();
  await expect(getButton(phone, 'Photo of Brake fluid level')).toBeVisible();
  await captureScene(phone, 'inspection-photo');

  await saveInspection(phone);
  await getButton(phone, 'Cancel').click();
  await captureScene(phone, 'start-open-defects', { trigger: getButton(phone, 'Start work') });
});

test('camera denied', async ({ driverPhone: phone }) => {
  await phone.page.evaluate(() => (window.preview.platform.camera.requestAccess = async () => false));
  await openInspection(phone);
  await chooseOption(phone.page, 'Brake fluid level', 'NG');
  await getButton(phone, 'Add photo of Brake fluid level').click();
  await expect(phone.page.getByText('Camera is not allowed')).toBeVisible();
  await captureScene(phone, 'inspection-camera-denied');
});

test('location consent', async ({ driverPhone: phone }) => {
  await phone.setLocationAccess('undetermined', 'granted');
  await openInspection(phone);
  await saveInspection(phone);
  await getButton(phone, 'Not now').click();
  await captureScene(phone, 'start-location-consent', { trigger: getButton(phone, 'Allow location') });
});
