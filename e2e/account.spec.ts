import { updateMember } from '@/api/generated';

import {
  fillFields,
  openSetting,
  revokePhoneToken,
  submitInviteCode,
  submitNewCompany,
  submitSignIn,
  submitSignUp,
} from './support/account-steps';
import { createAccount, generateCredentials, listMail } from './support/accounts';
import { getButton, getEventRow, getHeading, startWork, tapEvent } from './support/driver-steps';
import { expect, test } from './support/fixtures';
import { answerConfirmation, selectTab } from './support/manager-steps';
import type { Phone } from './support/phone';

const NEW_PASSWORD = 'a new passphrase';

async function readResetCode(email: string) {
  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [mail] = await listMail(email);
  return mail?.body.match(/\d{6}/)?.[0] ?? '';
}

async function submitAccountDeletion(phone: Phone, password: string) {
  await fillFields(phone, { Password: password });
  await getButton(phone, 'Delete my account').click();
  await answerConfirmation(phone, 'Delete');
}

test('a new user creates a company and becomes its manager', async ({ openPhone }) => {
  const phone = await openPhone();
  await submitSignUp(phone, generateCredentials());

  await submitNewCompany(phone);

  await selectTab(phone, 'Settings');
  await expect(phone.page.getByText('Manager · Tama Logistics')).toBeVisible();
});

test('a new user joins with an invite code and becomes a driver', async ({ company, openPhone }) => {
  const phone = await openPhone(await createAccount());

  await submitInviteCode(phone, company.inviteCode.toLowerCase());

  await selectTab(phone, 'Settings');
  await expect(phone.page.getByText('Driver · Keihin Freight')).toBeVisible();
});

test('an unknown invite code shows "Code not found"', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount());

  await submitInviteCode(phone, '000000');

  await expect(phone.page.getByText('Code not found')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ company, openPhone }) => {
  const { email } = company.driver;
  const phone = await openPhone();
  await fillFields(phone, { Email: email });
  await getButton(phone, 'Forgot password?').click();
  await getButton(phone, 'Send code').click();

  await fillFields(phone, { '6-digit code': await readResetCode(email), 'New password': NEW_PASSWORD });
  await getButton(phone, 'Set password and sign in').click();

  await expect(getHeading(phone, 'Today')).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ company: { driver }, driverPhone: phone }) => {
  await openSetting(phone, 'Change password');
  await fillFields(phone, { 'Current password': driver.password, 'New password': NEW_PASSWORD });
  await getButton(phone, 'Save').click();
  await getButton(phone, 'Sign out').click();
  await answerConfirmation(phone, 'Sign out');

  await submitSignIn(phone, { email: driver.email, password: NEW_PASSWORD });

  await expect(getHeading(phone, 'Today')).toBeVisible();
});

test('a 401 during a shift loses no event', async ({
  company: { driver },
  driverPhone: phone,
  openPhone,
}) => {
  await startWork(phone);
  await phone.setOnline(false);
  await tapEvent(phone, 'Arrive loading');
  await revokePhoneToken(phone, driver);
  await expect(phone.page.getByText('Your shift is still recording')).toBeVisible();

  await submitSignIn(phone, driver);

  await expect(phone.page.getByText('All sent')).toBeVisible();
  await expect(getEventRow(await openPhone(driver), 'Arrive loading')).toBeVisible();
});

test('the last manager cannot delete their account', async ({ company, managerPhone: phone }) => {
  await openSetting(phone, 'Delete account');

  await submitAccountDeletion(phone, company.manager.password);

  await expect(phone.page.getByText('Make another member a manager first')).toBeVisible();
});

test('a deactivated member deletes their account and reuses its email', async ({
  company: { manager, driver },
  driverPhone: phone,
}) => {
  await updateMember({ client: manager.api, path: { member_id: driver.member.id }, body: { active: false } });
  await phone.synchronize();
  await getButton(phone, 'Delete account').click();
  await submitAccountDeletion(phone, driver.password);

  await submitSignUp(phone, driver);

  await expect(getHeading(phone, 'Welcome aboard')).toBeVisible();
});
