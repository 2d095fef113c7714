import { changePassword } from '@/api/generated';

import type { Account, Credentials } from './accounts';
import { getButton } from './driver-steps';
import { selectTab } from './manager-steps';
import type { Phone } from './phone';

/** Types each value into the text field that has its key as a label. */
export async function fillFields({ page }: Phone, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function submitSignIn(phone: Phone, { email, password }: Credentials) {
  await fillFields(phone, { Email: email, Password: password });
  await getButton(phone, 'Sign in').click();
}

export async function submitSignUp(phone: Phone, { email, password }: Credentials) {
  await selectTab(phone, 'Sign up');
  await fillFields(phone, { Email: email, Password: password });
  await getButton(phone, 'Create account').click();
}

export async function submitInviteCode(phone: Phone, inviteCode: string) {
  await getButton(phone, /Join a company/).click();
  await fillFields(phone, { 'Invite code': inviteCode, 'Your name': 'Aya Mori' });
  await getButton(phone, 'Join company').click();
}

export async function submitNewCompany(phone: Phone) {
  await getButton(phone, /Create a company/).click();
  await fillFields(phone, { 'Company name': 'Tama Logistics', 'Your name': 'Yuki Ito' });
  await getButton(phone, 'Create company').click();
}

export async function openSetting(phone: Phone, name: string) {
  await selectTab(phone, 'Settings');
  await phone.page.getByRole('button', { name }).click();
}

/** A password change through `account.api` revokes every other token, so the phone's next request gets a 401. */
export async function revokePhoneToken(phone: Phone, { api, password }: Account) {
  await changePassword({ client: api, body: { currentPassword: password, newPassword: password } });
  await phone.setOnline(true);
  await phone.synchronize();
}
