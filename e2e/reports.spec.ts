import { HOUR_MS } from '@/domain/time';

import { getDemoAccount } from './support/accounts';
import { getButton, pickTime, startWork } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { getReportRows, openReportsTab, selectDriver } from './support/report-steps';

test("the driver filter narrows a manager's list", async ({ openPhone }) => {
  const phone = await openPhone(await getDemoAccount('mika.tanaka'));
  await openReportsTab(phone);
  await getButton(phone, 'Previous month').click();

  await selectDriver(phone, 'Ken Sato');

  await expect(getReportRows(phone).first()).toContainText('Ken Sato');
  await expect(getReportRows(phone).filter({ hasNotText: 'Ken Sato' })).toHaveCount(0);
});

test('a shift is tagged as not yet synced until the phone is back online', async ({ driverPhone }) => {
  await driverPhone.setOnline(false);
  await startWork(driverPhone);
  await openReportsTab(driverPhone);
  await expect(getReportRows(driverPhone)).toContainText('not yet synced');

  await driverPhone.setOnline(true);

  await expect(getReportRows(driverPhone)).not.toContainText('not yet synced');
  await expect(driverPhone.page.getByText('1 shift', { exact: true })).toBeVisible();
});

test('a manager closes an abandoned shift from its report', async ({ driverPhone, managerPhone }) => {
  await driverPhone.advanceTime(-2 * HOUR_MS);
  await startWork(driverPhone);
  await driverPhone.synchronize();
  await openReportsTab(managerPhone);
  await getReportRows(managerPhone).click();

  await getButton(managerPhone, /Close this shift/).click();
  await pickTime(managerPhone, 'Work ended', '07:30');
  await managerPhone.page.getByRole('textbox', { name: 'Reason' }).fill('Phone left in the cab');
  await getButton(managerPhone, 'Close shift').click();

  await expect(managerPhone.page.getByText('Closed without a post-duty roll-call')).toBeVisible();
  await getButton(managerPhone, 'Back').click();
  await expect(getReportRows(managerPhone)).toContainText(/07:30.*Flagged/);
});
