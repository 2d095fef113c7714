import { updateMember } from '@/api/generated';

import { revokePhoneToken, submitInviteCode } from '../support/account-steps';
import { createAccount, generateCredentials } from '../support/accounts';
import { captureScene } from '../support/capture-scene';
import { getButton, startWork } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';

test('sign-in and sign-up', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Email' }).fill('ken.sato@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('secret');
  await captureScene(phone, 'sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill(generateCredentials().email);
  await captureScene(phone, 'sign-in-refused', { trigger: getButton(phone, 'Sign in') });

  await phone.setOnline(false);
  await captureScene(phone, 'sign-in-offline', { trigger: getButton(phone, 'Sign in') });

  await page.getByRole('tab', { name: 'Sign up' }).click();
  await captureScene(phone, 'sign-up-invalid', { trigger: getButton(phone, 'Create account') });
});

test('signed out during a shift', async ({ company, driverPhone: phone }) => {
  await startWork(phone);
  await revokePhoneToken(phone, company.driver);
  await captureScene(phone, 'sign-in-shift-recording');
});

test('password reset', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Email' }).fill(generateCredentials().email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScene(phone, 'password-forgot');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482913');
  await captureScene(phone, 'password-reset');

  await page.getByRole('textbox', { name: 'New password' }).fill('a new passphrase');
  await captureScene(phone, 'password-reset-refused', {
    trigger: getButton(phone, 'Set password and sign in'),
  });
});

test('onboarding', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount());
  const { page } = phone;
  await captureScene(phone, 'onboarding-welcome');

  await page.getByRole('button', { name: 'Create a company' }).click();
  await captureScene(phone, 'onboarding-create');

  await page.getByRole('button', { name: 'Back' }).click();
  await submitInviteCode(phone, 'K7M4Q0');
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScene(phone, 'onboarding-join', { trigger: getButton(phone, 'Join company') });
});

test('deactivated member', async ({ company, driverPhone }) => {
  await updateMember({
    client: company.manager.api,
    path: { member_id: company.driver.member.id },
    body: { active: false },
  });
  await driverPhone.synchronize();
  await expect(driverPhone.page.getByText('Your access is deactivated')).toBeVisible();
  await captureScene(driverPhone, 'deactivated');
});
