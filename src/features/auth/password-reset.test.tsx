import { screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices, TEST_USER } from '@testing/services';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const { email } = TEST_USER;

async function requestCode() {
  const { services, http } = await createTestServices({ account: 'signedOut' });
  http.stub('POST /auth/password-reset', null, { status: 204 });
  await renderScreen(<ForgotPasswordScreen route={{ params: { email } }} />, {
    services,
    screens: { ResetPassword: ResetPasswordScreen },
  });
  await pressButton('Send code');
  return { services, http };
}

async function submitCode(code: string) {
  await fillFields({ '6-digit code': code, 'New password': 'correct horse' });
  await pressButton('Set password and sign in');
}

it("requests a code in the app's language", async () => {
  const { http } = await requestCode();

  expect(http.listRequests('POST /auth/password-reset')[0]?.body).toEqual({ email, language: 'en' });
});

it('signs in after the password is reset', async () => {
  const { services, http } = await requestCode();
  http.stub('POST /auth/password-reset/confirm', { token: 'new-token' });
  http.stub('GET /me', buildAccount());

  await submitCode('482913');

  expect(await services.session.getToken()).toBe('new-token');
});

it('accepts a code with full-width digits and a space', async () => {
  const { http } = await requestCode();

  await submitCode('４８２ ９１３');

  expect(http.listRequests('POST /auth/password-reset/confirm')[0]?.body.code).toBe('482913');
});

it('says when the code is wrong or expired', async () => {
  const { http } = await requestCode();
  http.stubError('POST /auth/password-reset/confirm', 422, 'invalid_reset_code');

  await submitCode('482913');

  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
});

it('requests a new code', async () => {
  const { http } = await requestCode();

  await pressButton('Send a new code');

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(http.listRequests('POST /auth/password-reset')).toHaveLength(2);
});
