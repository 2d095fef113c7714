import { endWork, getButton, getHeading, startWork } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { answerConfirmation, openMonthEnd, selectTab } from './support/manager-steps';
import { generateRoundTrip } from './support/route';

test("the month summary shows a shift's distance for its driver and its vehicle", async ({
  driverPhone,
  managerPhone,
}) => {
  const distanceFigure = managerPhone.page.getByText(/^Distance12\.3 km$/);
  await startWork(driverPhone);
  await driverPhone.driveRoute(generateRoundTrip(12.3));
  await endWork(driverPhone);
  await driverPhone.synchronize();

  await openMonthEnd(managerPhone, 'Month summary');
  await expect(getHeading(managerPhone, 'Ken Sato')).toBeVisible();
  await expect(distanceFigure).toBeVisible();

  await selectTab(managerPhone, 'Vehicles');
  await expect(getHeading(managerPhone, 'Isuzu Giga 10 t')).toBeVisible();
  await expect(distanceFigure).toBeVisible();
});

test('the audit check is clean once its finding is fixed', async ({ driverPhone, managerPhone }) => {
  await startWork(driverPhone);
  await endWork(driverPhone);
  await driverPhone.synchronize();

  await openMonthEnd(managerPhone, 'Audit check');
  await getButton(managerPhone, /^Roll-calls not confirmed/).click();
  await getButton(managerPhone, /^Confirm/).click();
  await answerConfirmation(managerPhone, 'Confirm');
  await expect(managerPhone.page.getByRole('status')).toContainText('confirmed');
  await getButton(managerPhone, 'Back').click();

  await expect(managerPhone.page.getByText(/^No findings in/)).toBeVisible();
});
