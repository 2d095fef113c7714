import { addDriver } from '../support/company';
import { startWork } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { getReportRows, openReportsTab } from '../support/report-steps';

test('10. Driver isolation', async ({ company, driverPhone, managerPhone, openPhone }) => {
  const colleaguePhone = await openPhone(await addDriver(company.inviteCode, 'Aya Mori'));
  for (const phone of [colleaguePhone, driverPhone]) {
    await startWork(phone);
    await phone.synchronize();
  }
  await openReportsTab(managerPhone);
  await expect(getReportRows(managerPhone)).toHaveCount(2);

  // The phone lists its own shift at once, so the list is final only after the server's answer.
  const listResponse = driverPhone.page.waitForResponse(/\/reports\?/);
  await openReportsTab(driverPhone);

  expect(await (await listResponse).json()).toMatchObject({ items: [{ driverName: 'Ken Sato' }] });
  await expect(getReportRows(driverPhone)).toHaveCount(1);
  await expect(driverPhone.page.getByRole('tab')).toHaveText([/Today/, /Reports/, /Settings/]);
});
