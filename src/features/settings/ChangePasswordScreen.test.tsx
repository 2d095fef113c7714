import { screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { createTestServices } from '@testing/services';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords() {
  await fillFields({ 'Current password': 'correct horse', 'New password': 'battery staple' });
  await pressButton('Save');
}

it('confirms the change and goes back', async () => {
  const { services, http } = await createTestServices();
  http.stub('POST /me/password', null, { status: 204 });
  const { hasGoneBack } = await renderScreen(<ChangePasswordScreen />, { services });

  await submitPasswords();

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(true);
});

it('says when the current password is wrong', async () => {
  const { services, http } = await createTestServices();
  http.stubError('POST /me/password', 403, 'wrong_password');
  await renderScreen(<ChangePasswordScreen />, { services });

  await submitPasswords();

  expect(screen.getByText('Wrong password')).toBeOnTheScreen();
});
