import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices, TEST_USER, type TestServicesOptions } from '@testing/services';

import { SignInScreen } from './SignInScreen';

const CREDENTIALS = { Email: 'ken.sato@example.com', Password: 'correct horse' };

async function renderSignIn() {
  const { services, http } = await createTestServices({ account: 'signedOut' });
  const { requestedRoutes } = await renderScreen(<SignInScreen />, { services });
  return { services, http, requestedRoutes };
}

async function renderAfterTokenExpiry(options?: TestServicesOptions) {
  const { services, http } = await createTestServices(options);
  http.stubError('GET /me', 401, 'unauthenticated');
  await expect(services.session.refreshAccount()).rejects.toThrow();
  await renderScreen(<SignInScreen />, { services });
}

async function signIn(fields = CREDENTIALS) {
  await fillFields(fields);
  await pressButton('Sign in');
}

async function signUp(fields = CREDENTIALS) {
  await fireEvent.press(screen.getByRole('tab', { name: 'Sign up' }));
  await fillFields(fields);
  await pressButton('Create account');
}

it('signs in with an email and a password', async () => {
  const { services, http } = await renderSignIn();
  http.stub('POST /auth/sign-in', { token: 'new-token' });
  http.stub('GET /me', buildAccount());

  await signIn();

  expect(services.session.state.getState().status).toBe('member');
});

it('normalizes the email', async () => {
  const { http } = await renderSignIn();

  await signIn({ ...CREDENTIALS, Email: ' Ｋｅｎ＠Example.com ' });

  expect(http.listRequests('POST /auth/sign-in')[0]?.body.email).toBe('ken@example.com');
});

it('sends the password as typed', async () => {
  const { http } = await renderSignIn();

  await signIn({ ...CREDENTIALS, Password: ' Correct horse ' });

  expect(http.listRequests('POST /auth/sign-in')[0]?.body.password).toBe(' Correct horse ');
});

it('refuses a malformed email', async () => {
  await renderSignIn();

  await signIn({ ...CREDENTIALS, Email: 'ken.sato' });

  expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
});

it('says when the credentials are wrong', async () => {
  const { http } = await renderSignIn();
  http.stubError('POST /auth/sign-in', 401, 'invalid_credentials');

  await signIn();

  expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();
});

it('says when the server is unreachable', async () => {
  await renderSignIn();

  await signIn();

  expect(screen.getByText(/Cannot reach the server/)).toBeOnTheScreen();
});

it('refuses a short password at sign-up', async () => {
  await renderSignIn();

  await signUp({ ...CREDENTIALS, Password: 'short' });

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('says when the email already has an account', async () => {
  const { http } = await renderSignIn();
  http.stubError('POST /auth/sign-up', 409, 'email_taken');

  await signUp();

  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});

it('reveals the password on request', async () => {
  await renderSignIn();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('passes the typed email to the password reset', async () => {
  const { requestedRoutes } = await renderSignIn();
  await fillFields(CREDENTIALS);

  await pressButton('Forgot password?');

  expect(requestedRoutes).toEqual([{ name: 'ForgotPassword', params: { email: CREDENTIALS.Email } }]);
});

it('fills in the email after a 401', async () => {
  await renderAfterTokenExpiry();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
});

it('says that an open shift keeps recording after a 401', async () => {
  await renderAfterTokenExpiry({ reports: [buildReport()] });

  expect(screen.getByText('Your shift is still recording')).toBeOnTheScreen();
});
