import { screen, waitFor } from '@testing-library/react-native';

import { buildReport } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices, type TestServicesOptions } from '@testing/services';

import { DeactivatedScreen } from './DeactivatedScreen';

async function renderDeactivated(options: TestServicesOptions) {
  const { services, http } = await createTestServices(options);
  await renderScreen(<DeactivatedScreen />, { services });
  return { services, http };
}

it('explains that the member was deactivated', async () => {
  await renderDeactivated({ member: { active: false } });

  expect(screen.getByText('Your access is deactivated')).toBeOnTheScreen();
});

it('explains that the company was deactivated', async () => {
  await renderDeactivated({ company: { active: false } });

  expect(screen.getByText('This company is deactivated')).toBeOnTheScreen();
});

it('restores a reactivated membership on Check again', async () => {
  const { services, http } = await renderDeactivated({ member: { active: false } });
  http.stub('GET /me', buildAccount());

  await pressButton('Check again');

  await waitFor(() => expect(services.session.state.getState().status).toBe('member'));
});

it('allows sign-out although a shift is open on the phone', async () => {
  await renderDeactivated({
    member: { active: false },
    reports: [buildReport()],
  });

  await pressButton('Sign out');

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});
