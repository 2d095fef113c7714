import { DAY_MS } from '@/domain/time';

import { fillFields, submitInviteCode, submitNewCompany, submitSignUp } from './support/account-steps';
import { generateCredentials } from './support/accounts';
import { findMorningTimeZone } from './support/company';
import {
  chooseOption,
  endWork,
  getButton,
  getEventRow,
  openLastReport,
  saveInspection,
  startWork,
  tapEvent,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { getReportRows, openReportsTab } from './support/report-steps';

const MAX_TAP_COUNT = 10;
const PLATE = '多摩 100 か 56-78';
const EVENT_NAMES = [
  'Arrive loading',
  'Loading done',
  'Depart loading',
  'Start break',
  'End break',
  'Arrive delivery',
  'Delivery done',
  'Depart delivery',
];

// A new company takes its time zone from the phone.
test.use({ timezoneId: findMorningTimeZone() });

/** Returns the invite code that the manager shared. */
async function followSetupGuide(phone: Phone) {
  await getButton(phone, /^Add your first vehicle/).click();
  await fillFields(phone, { 'Plate number': PLATE });
  await getButton(phone, 'Save').click();
  await getButton(phone, /^Invite your first driver/).click();
  return (await phone.readShareSheet()).content.slice(-6);
}

/** Signs up a manager and a driver, and works the new company's first shift, using only the screens. */
async function workFirstShift(managerPhone: Phone, driverPhone: Phone) {
  await submitSignUp(managerPhone, generateCredentials());
  await submitNewCompany(managerPhone);
  const inviteCode = await followSetupGuide(managerPhone);
  await submitSignUp(driverPhone, generateCredentials());
  await submitInviteCode(driverPhone, inviteCode);
  await startWork(driverPhone);
  for (const eventName of EVENT_NAMES) await tapEvent(driverPhone, eventName);
  await endWork(driverPhone);
}

/** Counts the pointer presses that reach the page during `performSteps`. */
async function countTaps({ page }: Phone, performSteps: () => Promise<void>) {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });
  await performSteps();
  return (await counterHandle.jsonValue()).tapCount;
}

test("a new company's first shift is exported as a PDF", async ({ openPhone }) => {
  test.slow();
  const driverPhone = await openPhone();
  await workFirstShift(await openPhone(), driverPhone);

  await openLastReport(driverPhone);
  await getButton(driverPhone, 'Export PDF').click();

  const { mimeType, content } = await driverPhone.readShareSheet();
  expect(mimeType).toBe('application/pdf');
  for (const text of ['Tama Logistics', 'Aya Mori', PLATE, ...EVENT_NAMES]) expect(content).toContain(text);
});

test("a new company's first shift reaches the manager", async ({ openPhone }) => {
  test.slow();
  const managerPhone = await openPhone();
  const driverPhone = await openPhone();
  await workFirstShift(managerPhone, driverPhone);
  await expect(driverPhone.page.getByText('All sent')).toBeVisible();

  await openReportsTab(managerPhone);
  await getReportRows(managerPhone).filter({ hasText: 'Aya Mori' }).click();

  for (const eventName of ['Start work', ...EVENT_NAMES, 'End work']) {
    await expect(getEventRow(managerPhone, eventName)).toBeVisible();
  }
});

test('a returning driver gets from launch to On duty in at most 10 taps', async ({ driverPhone: phone }) => {
  const { page } = phone;
  await phone.advanceTime(-DAY_MS);
  await startWork(phone);
  await endWork(phone);
  await phone.advanceTime(DAY_MS);
  await phone.restartApp();

  const tapCount = await countTaps(phone, async () => {
    await getButton(phone, 'Start work').click();
    // `fill` would focus the field without a tap, so the digits go to the field that the app focused.
    await expect(page.getByRole('textbox', { name: 'Alcohol reading' })).toBeFocused();
    await page.keyboard.type('0.00');
    await chooseOption(page, 'Detector used', 'Yes');
    await chooseOption(page, 'Health', 'Good');
    await chooseOption(page, 'Sleep sufficient', 'Yes');
    await page.getByText('M. Tanaka', { exact: true }).click();
    await getButton(phone, 'Save').click();
    await saveInspection(phone);
    await expect(page.getByText('On duty since')).toBeVisible();
  });

  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
