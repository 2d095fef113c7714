import { getMe } from '@/api/generated';

import { fillFields, openSetting } from './support/account-steps';
import {
  endWork,
  getButton,
  getHeading,
  openRollCall,
  saveRollCall,
  startWork,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { answerConfirmation, selectTab } from './support/manager-steps';
import { startRejectedShift } from './support/rejected-shift';

test('a new profile name is saved on the server', async ({ company, driverPhone: phone }) => {
  await openSetting(phone, 'edit name');

  await fillFields(phone, { 'Your name': '佐藤 健' });
  await getButton(phone, 'Save').click();

  await expect(getButton(phone, /佐藤 健/)).toBeVisible();
  expect((await getMe({ client: company.driver.api })).data.member?.displayName).toBe('佐藤 健');
});

test('the chosen language survives a restart', async ({ driverPhone: phone }) => {
  await openSetting(phone, 'Language');
  await phone.page.getByRole('radio', { name: '日本語' }).click();

  await phone.restartApp();

  await expect(getHeading(phone, '今日')).toBeVisible();
});

test('sign-out sends a driver with an open shift to Today', async ({ driverPhone: phone }) => {
  await startWork(phone);
  await openSetting(phone, 'Sign out');

  await answerConfirmation(phone, 'Go to Today');

  await expect(getButton(phone, 'End work')).toBeVisible();
});

test('a record made offline is listed until it is sent', async ({ driverPhone: phone }) => {
  await phone.setOnline(false);
  await openRollCall(phone);
  await saveRollCall(phone);
  await expect(getHeading(phone, 'Vehicle inspection')).toBeVisible();
  await getButton(phone, 'Back').click();
  await selectTab(phone, 'Settings');
  await expect(phone.page.getByText('Waiting', { exact: true })).toBeVisible();

  await phone.setOnline(true);

  await expect(phone.page.getByText('Nothing is waiting on this phone')).toBeVisible();
});

test("a rejected shift is sent on Retry once the other phone's shift has ended", async ({
  company,
  driverPhone: phone,
  openPhone,
}) => {
  const otherPhone = await openPhone(company.driver);
  await startRejectedShift(phone, otherPhone);
  await selectTab(phone, 'Settings');
  await endWork(otherPhone);
  await otherPhone.synchronize();

  await getButton(phone, 'Retry').click();

  await expect(phone.page.getByText('Nothing is waiting on this phone')).toBeVisible();
});
