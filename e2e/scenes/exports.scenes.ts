import { addCalendarDays, getCalendarDate } from '@/domain/calendar';

import { getDemoAccount } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { expect, test } from '../support/fixtures';
import { openExportScreen, selectDateRange } from '../support/report-steps';

test('export in parts', async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  const { page } = phone;
  await openExportScreen(phone);
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  await captureScene(phone, 'export');

  const endDate = getCalendarDate(await phone.getTime(), 'UTC');
  await selectDateRange(phone, { startDate: addCalendarDays(endDate, -30), endDate });
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await page.getByRole('button', { name: 'Part 1' }).click();
  await phone.readShareSheet();
  await captureScene(phone, 'export-parts');

  await phone.stallRequests('/reports/');
  await page.getByRole('button', { name: 'Part 2' }).click();
  await expect(page.getByText('Loading report 1 of')).toBeVisible();
  await captureScene(phone, 'export-progress');
});

test("a driver's CSV export", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('ken.sato'));
  const { page } = phone;
  await openExportScreen(phone);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('radio', { name: 'Shifts' }).click();
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
  await captureScene(phone, 'export-csv');

  await phone.stallRequests('/exports/');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await expect(page.getByText('Collecting records…')).toBeVisible();
  await captureScene(phone, 'export-csv-progress');
});

test('export without shifts', async ({ managerPhone: phone }) => {
  const { page } = phone;
  const showPreviousMonth = () => page.getByRole('button', { name: 'Previous month' }).click();
  await openExportScreen(phone);
  await expect(page.getByText('No shifts match')).toBeVisible();
  await captureScene(phone, 'export-empty');

  await phone.stallRequests('/reports');
  await showPreviousMonth();
  await captureScene(phone, 'export-loading');

  await phone.failRequests('/reports');
  await showPreviousMonth();
  await expect(page.getByText('Export is not available right now')).toBeVisible();
  await captureScene(phone, 'export-error');

  await phone.setOnline(false);
  await showPreviousMonth();
  await expect(page.getByText('Export is not available right now')).toBeVisible();
  await captureScene(phone, 'export-offline');
});
