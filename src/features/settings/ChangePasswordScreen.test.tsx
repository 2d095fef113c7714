import { screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function renderChangePassword() {
  const { services, http } = await createTestServices();
  http.stub('POST /me/password', null, { status: 204 });
  return { http, ...(await renderScreen(<ChangePasswordScreen />, { services })) };
}

async function submitPasswords() {
  await fillFields({ 'Current password': 'correct horse', 'New password': 'battery staple' });
  await pressButton('Save');
}

it('confirms the change', async () => {
  await renderChangePassword();

  await submitPasswords();

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

it('goes back after the change', async () => {
  const { hasGoneBack } = await renderChangePassword();

  await submitPasswords();

  expect(hasGoneBack()).toBe(true);
});

it('says when the current password is wrong', async () => {
  const { http } = await renderChangePassword();
  http.stubError('POST /me/password', 403, 'wrong_password');

  await submitPasswords();

  expect(screen.getByText('Wrong password')).toBeOnTheScreen();
});
