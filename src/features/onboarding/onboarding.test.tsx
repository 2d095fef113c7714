import { screen } from '@testing-library/react-native';

import { TEST_TIME_ZONE } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices } from '@testing/services';

import { CreateCompanyScreen } from './CreateCompanyScreen';
import { JoinCompanyScreen } from './JoinCompanyScreen';
import { WelcomeScreen } from './WelcomeScreen';

async function renderOnboarding() {
  const { services, http } = await createTestServices({ account: 'noCompany' });
  http.stub('GET /me', buildAccount());
  await renderScreen(<WelcomeScreen />, {
    services,
    screens: { JoinCompany: JoinCompanyScreen, CreateCompany: CreateCompanyScreen },
  });
  return { http, getStatus: () => services.session.state.getState().status };
}

async function joinWithCode(inviteCode: string) {
  await pressButton(/Join a company/);
  await fillFields({ 'Invite code': inviteCode, 'Your name': 'Ken Sato' });
  await pressButton('Join company');
}

it('loads the membership after joining', async () => {
  const { http, getStatus } = await renderOnboarding();
  http.stub('POST /companies/join', buildAccount());

  await joinWithCode('K7M4QX');

  expect(getStatus()).toBe('member');
});

it('loads the membership when an earlier attempt had already joined', async () => {
  const { http, getStatus } = await renderOnboarding();
  http.stubError('POST /companies/join', 409, 'already_member');

  await joinWithCode('K7M4QX');

  expect(getStatus()).toBe('member');
});

it.each(['k7m4qx', ' K7M-4QX ', 'Ｋ７Ｍ　４ＱＸ'])('reads "%s" as the code K7M4QX', async (typedCode) => {
  const { http } = await renderOnboarding();

  await joinWithCode(typedCode);

  expect(http.listRequests('POST /companies/join')[0]?.body.inviteCode).toBe('K7M4QX');
});

it('shows "Code not found" for an unknown code', async () => {
  const { http } = await renderOnboarding();
  http.stubError('POST /companies/join', 404, 'invite_code_not_found');

  await joinWithCode('K7M4QX');

  expect(screen.getByText('Code not found')).toBeOnTheScreen();
});

it('states the length of a code when it is too short', async () => {
  await renderOnboarding();

  await joinWithCode('K7M');

  expect(screen.getByText(/6 letters and digits/)).toBeOnTheScreen();
});

it("creates a company in the phone's time zone and language", async () => {
  const { http } = await renderOnboarding();
  await pressButton(/Create a company/);
  await fillFields({ 'Company name': 'Keihin Freight', 'Your name': 'Mika Tanaka' });

  await pressButton('Create company');

  expect(http.listRequests('POST /companies')[0]?.body).toEqual({
    name: 'Keihin Freight',
    displayName: 'Mika Tanaka',
    timeZone: TEST_TIME_ZONE,
    language: 'en',
  });
});
