import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  chooseOption,
  endWork,
  getButton,
  getEventRow,
  markItemNg,
  openInspection,
  openLastReport,
  pickTime,
  saveInspection,
  startWork,
  tapEvent,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { selectTab } from './support/manager-steps';
import type { Phone } from './support/phone';
import { fetchLatestReport } from './support/server-reports';

const LONG_PRESS_MS = 700;

async function openReportWithLongWait(phone: Phone) {
  await startWork(phone);
  await tapEvent(phone, 'Arrive loading');
  await getButton(phone, /Add stop details/).click();
  await phone.page.getByRole('textbox', { name: 'Customer' }).fill('Heiwajima Cold Storage');
  await getButton(phone, 'Save').click();
  await phone.advanceTime(2 * HOUR_MS);
  await expect(phone.page.getByText('Waiting 2:00')).toBeVisible();
  await tapEvent(phone, 'Start loading');
  await phone.advanceTime(25 * MINUTE_MS);
  await tapEvent(phone, 'Loading done');
  await endWork(phone);
  await openLastReport(phone);
}

test('a long press deletes a wrong event with a reason', async ({ driverPhone: phone, company }) => {
  await startWork(phone);
  await tapEvent(phone, 'Arrive delivery');

  await getEventRow(phone, 'Arrive delivery').click({ delay: LONG_PRESS_MS });
  await getButton(phone, 'Delete event').click();
  await getButton(phone, 'Tapped the wrong button').click();
  await getButton(phone, 'Delete event').click();

  await expect(phone.page.getByText('Deleted: Tapped the wrong button')).toBeVisible();
  await phone.synchronize();
  const { events } = await fetchLatestReport(company.manager);
  expect(events.at(-1)).toMatchObject({ deleted: true, deleteReason: 'Tapped the wrong button' });
});

test('a forgotten break is added to a closed shift', async ({ driverPhone: phone, company }) => {
  await startWork(phone);
  await phone.advanceTime(5 * HOUR_MS);
  await endWork(phone);
  await openLastReport(phone);

  await getButton(phone, 'Add a missed event').click();
  await getButton(phone, 'Break').click();
  await pickTime(phone, 'Break started', '11:00');
  await phone.page.getByRole('button', { name: 'Break started, time' }).click();
  await pickTime(phone, 'Break ended', '11:45');
  await getButton(phone, 'Forgot to tap').click();
  await getButton(phone, 'Save').click();

  await expect(getEventRow(phone, 'Start break')).toContainText('Corrected');
  await phone.synchronize();
  const { shift, corrections } = await fetchLatestReport(company.manager);
  expect(shift.breakMinutes).toBe(45);
  expect(corrections[0]).toMatchObject({ reason: 'Forgot to tap', correctedByName: 'Ken Sato' });
});

test("a manager's time correction reaches the driver's phone", async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);
  await driverPhone.synchronize();
  await selectTab(managerPhone, 'Reports');
  await getButton(managerPhone, /^Ken Sato/).click();

  await getEventRow(managerPhone, 'Start work').click();
  await getButton(managerPhone, 'Correct time').click();
  await pickTime(managerPhone, 'Time', '07:30');
  await getButton(managerPhone, 'Tapped late').click();
  await getButton(managerPhone, 'Save').click();

  await expect(getEventRow(managerPhone, 'Start work')).toContainText('07:30');
  await driverPhone.reopenApp();
  await expect(driverPhone.page.getByText('On duty since 07:30')).toBeVisible();
});

test('a forgotten End work is closed offline on the next day', async ({ driverPhone: phone, company }) => {
  await startWork(phone);
  await phone.setOnline(false);
  await phone.advanceTime(DAY_MS);

  await getButton(phone, /^Forgot to end work/).click();
  await pickTime(phone, 'Work ended', '17:30');
  await getButton(phone, 'Forgot to tap').click();
  await getButton(phone, 'Close shift').click();

  await expect(getButton(phone, 'Start work')).toBeEnabled();
  await expect(phone.page.getByText('– 17:30')).toBeVisible();
  await phone.setOnline(true);
  await phone.synchronize();
  const { shift } = await fetchLatestReport(company.manager);
  expect(shift).toMatchObject({
    state: 'closed',
    postRollCallId: null,
    manualClose: { reason: 'Forgot to tap' },
  });
});

test('a failed brake stays on the vehicle until its repair', async ({ driverPhone, managerPhone }) => {
  await openInspection(driverPhone);
  await markItemNg(driverPhone, 'Brake fluid level', 'Below the minimum mark');
  await saveInspection(driverPhone);
  await getButton(driverPhone, 'Cancel').click();
  await expect(driverPhone.page.getByText('1 open defect')).toBeVisible();
  await driverPhone.synchronize();

  const { page } = managerPhone;
  await selectTab(managerPhone, 'Company');
  await selectTab(managerPhone, 'Vehicles');
  await getButton(managerPhone, /^Isuzu Giga 10 t/).click();
  await page.getByRole('button', { name: 'Close defect' }).click();
  await chooseOption(page, 'Outcome', 'Repaired');
  await page.getByRole('textbox', { name: 'Note' }).fill('Replaced the hose');
  await page.getByRole('dialog').getByRole('button', { name: 'Close defect' }).click();
  await expect(page.getByText('Replaced the hose')).toBeVisible();
  await expect(page.getByText('No open defects')).toBeVisible();

  await driverPhone.reopenApp();
  await expect(driverPhone.page.getByText('1 open defect')).toBeHidden();
});

test('a wait of two hours at a shipper is marked in the report', async ({ driverPhone: phone }) => {
  await openReportWithLongWait(phone);

  await expect(phone.page.getByText('Waited 30 min or more')).toBeVisible();
});

test('the PDF lists a wait with its shipper', async ({ driverPhone: phone }) => {
  await openReportWithLongWait(phone);

  await getButton(phone, 'Export PDF').click();

  expect((await phone.readShareSheet()).content).toMatch(/Heiwajima Cold Storage[^]*120/);
});

test('a PDF exported offline has the events from before a restart', async ({ driverPhone: phone }) => {
  await phone.failRequests('/');
  await startWork(phone);
  await tapEvent(phone, 'Arrive loading');

  await phone.restartApp();
  await endWork(phone);
  await openLastReport(phone);
  await getButton(phone, 'Export PDF').click();

  const { content } = await phone.readShareSheet();
  expect(content).toContain('Arrive loading');
  expect(content).toContain('not yet synced');
});
