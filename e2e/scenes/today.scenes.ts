import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { submitSignIn } from '../support/account-steps';
import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import {
  chooseVehicle,
  fillRollCall,
  getButton,
  getEventRow,
  startWork,
  tapEvent,
} from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { generateRoundTrip } from '../support/route';

async function captureSheet(phone: Phone, buttonName: string | RegExp, sceneName: string) {
  await getButton(phone, buttonName).click();
  await captureScene(phone, sceneName);
  await getButton(phone, 'Close').last().click();
}

test('first download', async ({ company, openPhone }) => {
  const phone = await openPhone();
  await phone.stallRequests('/sync');
  await submitSignIn(phone, company.driver);
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScene(phone, 'today-loading');

  await phone.failRequests('/sync');
  await phone.restartApp();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScene(phone, 'today-error');
});

test('off duty', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('ken.sato'));
  await chooseVehicle(phone);
  await expect(getButton(phone, /\d stops? /)).toBeVisible();
  await captureScene(phone, 'today-off-duty');

  await getButton(phone, 'Change vehicle').click();
  await captureScene(phone, 'vehicle-picker');
});

test('a working day', async ({ driverPhone: phone }) => {
  await captureScene(phone, 'today-first-day');
  await startWork(phone);
  await phone.driveRoute(generateRoundTrip(18.4));
  await tapEvent(phone, 'Arrive loading');
  await phone.advanceTime(42 * MINUTE_MS);
  await captureScene(phone, 'today-waiting');

  await tapEvent(phone, 'Start loading');
  await phone.advanceTime(18 * MINUTE_MS);
  await captureScene(phone, 'today-handling');

  await tapEvent(phone, 'Loading done');
  await phone.advanceTime(7 * MINUTE_MS);
  await tapEvent(phone, 'Depart loading');
  await captureScene(phone, 'today-on-duty');

  await phone.advanceTime(3.6 * HOUR_MS);
  await captureScene(phone, 'today-break-due');

  await phone.setOnline(false);
  await tapEvent(phone, 'Start break');
  await phone.advanceTime(12 * MINUTE_MS);
  await captureScene(phone, 'today-break-offline');

  await tapEvent(phone, 'End break');
  await tapEvent(phone, 'End work');
  await getButton(phone, 'Back').click();
  await captureScene(phone, 'today-work-ended');
  await captureSheet(phone, 'Resume work', 'shift-resume');

  await getButton(phone, 'Finish roll-call').click();
  await fillRollCall(phone);
  await phone.page.getByRole('textbox', { name: 'Odometer at end' }).fill('128612');
  await captureScene(phone, 'roll-call-post-duty');

  await getButton(phone, 'Save').click();
  await expect(getButton(phone, 'Open daily report')).toBeVisible();
  await captureScene(phone, 'today-day-summary');
});

test('event toast', async ({ driverPhone: phone }) => {
  await startWork(phone);
  await captureScene(phone, 'today-toast', { toastTrigger: getButton(phone, 'Arrive loading') });
});

test('location denied', async ({ driverPhone: phone }) => {
  await phone.setLocationAccess('denied');
  await startWork(phone);
  await captureScene(phone, 'today-location-denied');

  await getEventRow(phone, 'Start work').click();
  await captureSheet(phone, 'Enter location', 'event-enter-location');
});

test('forgotten End work', async ({ driverPhone: phone }) => {
  await startWork(phone);
  await phone.advanceTime(22 * HOUR_MS);
  await captureScene(phone, 'today-forgotten-end');
  await captureSheet(phone, /^Forgot to end work/, 'shift-close');
});

test('forgotten post-duty roll-call', async ({ driverPhone: phone }) => {
  await startWork(phone);
  await phone.advanceTime(3 * HOUR_MS);
  await tapEvent(phone, 'End work');
  await getButton(phone, 'Back').click();
  await phone.advanceTime(4 * HOUR_MS);
  await captureScene(phone, 'today-late-roll-call');
});

test('entry and correction sheets', async ({ driverPhone: phone }) => {
  await startWork(phone);
  await tapEvent(phone, 'Arrive delivery');
  await captureSheet(phone, /Add stop details/, 'event-stop-details');
  await captureSheet(phone, 'Refuel', 'event-refuel');
  await captureSheet(phone, 'Incident', 'event-incident');
  await captureSheet(phone, 'Odometer', 'shift-odometer');

  await getEventRow(phone, 'Arrive delivery').click();
  await captureScene(phone, 'event-menu');
  await captureSheet(phone, 'Delete event', 'event-delete');

  await getEventRow(phone, 'Arrive delivery').click();
  await captureSheet(phone, 'Correct time', 'event-correct-time');

  await getButton(phone, 'Add a missed event').click();
  await captureScene(phone, 'event-add');
  await captureSheet(phone, 'Break', 'event-add-break');
});
