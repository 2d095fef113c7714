import assert from 'node:assert';

import { listReports } from '@/api/generated';
import type { ReportSummary } from '@/domain/report';
import { HOUR_MS } from '@/domain/time';

import { type Account, getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import {
  chooseOption,
  fillRollCall,
  getButton,
  getEventRow,
  openRollCall,
  saveInspection,
} from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getReportRows, openReportsTab, selectDateRange, selectDriver } from '../support/report-steps';

async function openDemoReport(
  phone: Phone,
  { api }: Account,
  predicate: (summary: ReportSummary) => boolean,
) {
  const summary = (await listReports({ client: api })).data.items.find(predicate);
  assert(summary);
  await openReportsTab(phone);
  await selectDateRange(phone, { startDate: summary.date, endDate: summary.date });
  await expect(phone.page.getByText(/\d+ shifts? · /)).toBeVisible();
  await getReportRows(phone).filter({ hasText: summary.driverName }).last().click();
}

async function captureSection(phone: Phone, heading: string, sceneName: string) {
  await phone.page.getByRole('heading', { name: heading }).evaluate((element) => {
    const scrollToSection = () => element.parentElement?.scrollIntoView();
    scrollToSection();
    // The last sections need a larger scroll offset in the small viewport.
    window.onresize = scrollToSection;
  });
  await captureScene(phone, sceneName);
}

test("manager's report list", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await openReportsTab(phone);
  await expect(getReportRows(phone).first()).toBeVisible();
  await captureScene(phone, 'reports-list-manager');

  await page.getByRole('button', { name: 'Dates:' }).click();
  await captureScene(phone, 'reports-date-range');
  await page.getByRole('button', { name: 'This month' }).click();

  await page.getByLabel('Vehicle: All vehicles').click();
  // react-native-element-dropdown has no prop that names its Modal.
  await captureScene(phone, 'reports-vehicle-filter', { ignoredRuleIds: ['aria-dialog-name'] });
  await page.getByTestId('All vehicles').click();

  await page.getByRole('button', { name: 'Show calendar' }).click();
  await captureScene(phone, 'reports-calendar-manager');

  await page
    .getByRole('button', { name: /km, \d+ shifts?$/ })
    .first()
    .click();
  await expect(getReportRows(phone).first()).toBeVisible();
  await captureScene(phone, 'reports-day-sheet');
});

test("driver's unsynced report", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('aya.mori'));
  const { page } = phone;
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Arrive loading' }).first().click();
  await openReportsTab(phone);
  await expect(page.getByText('Showing only the reports on this phone')).toBeVisible();
  await captureScene(phone, 'reports-list-offline-local');

  await getReportRows(phone).first().click();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await captureScene(phone, 'report-not-synced');

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Show calendar').click();
  await expect(page.getByText('Could not load time on duty')).toBeVisible();
  await captureScene(phone, 'reports-calendar-offline-local');
});

test("driver's list and calendar", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('ken.sato'));
  await openReportsTab(phone);
  await expect(getReportRows(phone).first()).toBeVisible();
  await captureScene(phone, 'reports-list-driver');

  await phone.page.getByRole('button', { name: 'Show calendar' }).click();
  await expect(phone.page.getByText('Time on duty')).toBeVisible();
  await captureScene(phone, 'reports-calendar-driver');
});

for (const view of ['list', 'calendar']) {
  test(`report ${view} without reports`, async ({ managerPhone: phone }) => {
    const { page } = phone;
    const showPreviousMonth = () => getButton(phone, 'Previous month').click();
    await openReportsTab(phone);
    await expect(page.getByText('No shifts in this period')).toBeVisible();
    if (view === 'calendar') await getButton(phone, 'Show calendar').click();
    await captureScene(phone, `reports-${view}-empty`);

    await phone.stallRequests('/reports');
    await showPreviousMonth();
    await captureScene(phone, `reports-${view}-loading`);

    await phone.failRequests('/reports');
    await showPreviousMonth();
    await expect(page.getByText('Could not load')).toBeVisible();
    await captureScene(phone, `reports-${view}-error`);

    await phone.setOnline(false);
    await showPreviousMonth();
    await expect(page.getByText('No connection', { exact: true })).toBeVisible();
    await captureScene(phone, `reports-${view}-offline`);
  });
}

test('report filter without matches', async ({ managerPhone: phone }) => {
  await openReportsTab(phone);
  await selectDriver(phone, 'Ken Sato');
  await expect(getButton(phone, 'Clear filters')).toBeVisible();
  await captureScene(phone, 'reports-list-no-match');
});

test('flagged report that is still open', async ({ driverPhone, managerPhone: phone }) => {
  await openRollCall(driverPhone);
  await fillRollCall(driverPhone);
  await chooseOption(driverPhone.page, 'Sleep sufficient', 'No');
  await getButton(driverPhone, 'Save').click();
  await saveInspection(driverPhone);
  await expect(getEventRow(driverPhone, 'Start work')).toBeVisible();
  await driverPhone.synchronize();

  await openReportsTab(phone);
  await getReportRows(phone).click();
  await phone.advanceTime(17 * HOUR_MS);
  await expect(phone.page.getByText('Still open after')).toBeVisible();
  await expect(phone.page.getByText('Haulbook demo town')).toBeVisible();
  await captureScene(phone, 'report-flagged');
  await captureSection(phone, 'Roll-calls', 'report-roll-call-to-review');
  await captureSection(phone, 'Odometer and fuel', 'report-close-action');
});

test('report with a long wait', async ({ openPhone }) => {
  const manager = await getDemoAccount('mika.tanaka');
  const phone = await openPhone(manager);
  await openDemoReport(phone, manager, ({ driverName }) => driverName === 'Ken Sato');
  await expect(phone.page.frameLocator('iframe').getByText('S', { exact: true })).toBeVisible();
  await captureScene(phone, 'report-detail');
  await captureSection(phone, 'Events', 'report-events');
  await captureSection(phone, 'Stops', 'report-stops');
  await captureSection(phone, 'Roll-calls', 'report-roll-calls');

  await phone.page.getByRole('button', { name: 'Open the route in full screen' }).click();
  await expect(
    phone.page.locator('iframe').last().contentFrame().getByText('S', { exact: true }),
  ).toBeVisible();
  await captureScene(phone, 'report-route');
});

test('report with an NG photo', async ({ openPhone }) => {
  const manager = await getDemoAccount('mika.tanaka');
  const phone = await openPhone(manager);
  await openDemoReport(phone, manager, ({ ngCount, state }) => ngCount > 0 && state === 'closed');
  await expect(phone.page.getByRole('button', { name: 'Photo of' })).toBeVisible();
  await captureScene(phone, 'report-ng');
  await captureSection(phone, 'Vehicle inspection', 'report-inspection');

  await phone.page.getByRole('button', { name: 'Inspection sheet' }).click();
  await captureScene(phone, 'report-inspection-sheet');
});

test('report that was closed manually', async ({ openPhone }) => {
  const manager = await getDemoAccount('mika.tanaka');
  const phone = await openPhone(manager);
  await openDemoReport(phone, manager, ({ manualClose }) => manualClose !== null);
  await expect(phone.page.getByText('Closed without a post-duty roll-call')).toBeVisible();
  await captureScene(phone, 'report-closed-manually');
  await captureSection(phone, 'Correction history', 'report-history');
});

test('report with location denied', async ({ openPhone }) => {
  const manager = await getDemoAccount('mika.tanaka');
  const phone = await openPhone(manager);
  await openDemoReport(phone, manager, ({ locationRestricted }) => locationRestricted);
  await expect(phone.page.getByText('route incomplete')).toBeVisible();
  await captureScene(phone, 'report-route-incomplete');
});

test('report that cannot load', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await openReportsTab(phone);
  await expect(getReportRows(phone).first()).toBeVisible();
  await phone.setOnline(false);
  await getReportRows(phone).first().click();
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await captureScene(phone, 'report-offline');

  await phone.failRequests('/reports');
  await phone.setOnline(true);
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureScene(phone, 'report-error');

  await phone.stallRequests('/reports');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScene(phone, 'report-loading');
});
