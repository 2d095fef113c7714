import { listRollCalls, reviewRollCall, updateVehicle } from '@/api/generated';
import { HOUR_MS } from '@/domain/time';

import type { Account } from '../support/accounts';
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
import type { Phone } from '../support/phone';

async function allowRetests({ api: client }: Account) {
  const { data: rollCalls } = await listRollCalls({ client, query: { needsReview: true } });
  const body = { note: 'Used mouthwash', retestAllowed: true };
  for (const { id } of rollCalls.items) await reviewRollCall({ client, path: { roll_call_id: id }, body });
}

async function openCamera(phone: Phone) {
  await openInspection(phone);
  await chooseOption(phone.page, 'Brake fluid level', 'NG');
  await getButton(phone, 'Add photo of Brake fluid level').click();
}

test('no vehicles', async ({ company, driverPhone: phone }) => {
  await updateVehicle({
    client: company.manager.api,
    path: { vehicle_id: company.vehicle.id },
    body: { archived: true },
  });
  await phone.synchronize();
  await captureScene(phone, 'today-no-vehicle');

  await getButton(phone, 'Start work').click();
  await expect(getButton(phone, 'Check again')).toBeEnabled();
  await captureScene(phone, 'vehicle-picker-empty');

  await phone.setOnline(false);
  await getButton(phone, 'Check again').click();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScene(phone, 'vehicle-picker-offline');
});

test('roll-call', async ({ company, driverPhone: phone }) => {
  await openRollCall(phone);
  await captureScene(phone, 'roll-call');

  await chooseOption(phone.page, 'Health', 'Unwell');
  await captureScene(phone, 'roll-call-errors', { trigger: getButton(phone, 'Save') });

  await fillRollCall(phone, '0.10');
  await phone.page.getByRole('textbox', { name: 'Alcohol reading' }).click();
  await captureScene(phone, 'roll-call-alcohol');

  await getButton(phone, 'Save').click();
  await expect(getButton(phone, 'Start work')).toBeDisabled();
  await captureScene(phone, 'today-alcohol-block');

  await allowRetests(company.manager);
  await phone.synchronize();
  await expect(getButton(phone, 'Start work')).toBeEnabled();
  await captureScene(phone, 'today-retest-allowed');
});

test('a roll-call from before midnight', async ({ driverPhone: phone }) => {
  await phone.advanceTime(14 * HOUR_MS);
  await openInspection(phone);
  await phone.advanceTime(2 * HOUR_MS);
  await saveInspection(phone);
  await expect(phone.page.getByText('Yesterday’s checks no longer count')).toBeVisible();
  await captureScene(phone, 'today-expired-check');
});

test('inspection', async ({ driverPhone: phone }) => {
  await openInspection(phone);
  await chooseOption(phone.page, 'Brake pedal travel and effect', 'OK');
  await chooseOption(phone.page, 'Air pressure build-up', 'Not applicable');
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

  await getButton(phone, 'Cancel').click();
  await captureScene(phone, 'today-open-defect');

  await getButton(phone, /Vehicle inspection/).click();
  await captureScene(phone, 'inspection-open-defect');
});

test('incomplete inspection', async ({ driverPhone: phone }) => {
  await openInspection(phone);
  await chooseOption(phone.page, 'Brake pedal travel and effect', 'OK');
  await chooseOption(phone.page, 'Brake fluid level', 'NG');
  await captureScene(phone, 'inspection-errors', { trigger: getButton(phone, 'Save') });
});

test('camera denied', async ({ driverPhone: phone }) => {
  await phone.page.evaluate(() => (window.preview.platform.camera.requestAccess = async () => false));
  await openCamera(phone);
  await expect(phone.page.getByText('Camera is not allowed')).toBeVisible();
  await captureScene(phone, 'inspection-camera-denied');
});

test('camera failed', async ({ driverPhone: phone }) => {
  await phone.page.evaluate(() => {
    window.preview.platform.camera.requestAccess = () => Promise.reject(new Error('The camera is in use'));
  });
  await openCamera(phone);
  await expect(phone.page.getByText('The camera did not start')).toBeVisible();
  await captureScene(phone, 'inspection-camera-failed');
});

test('location consent', async ({ driverPhone: phone }) => {
  await phone.setLocationAccess('undetermined', 'granted');
  await openInspection(phone);
  await saveInspection(phone);
  await getButton(phone, 'Not now').click();
  await captureScene(phone, 'start-location-consent', {
    trigger: getButton(phone, /Location is not set up/),
  });
});
