import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time';
import { pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices, type TestServicesOptions } from '@testing/services';

import { App } from './App';

async function renderApp(options?: TestServicesOptions) {
  const testServices = await createTestServices(options);
  await render(<App services={testServices.services} />);
  return testServices;
}

function listTabNames() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

async function selectTab(name: string) {
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('tab', { name }));
  // The tab navigator finishes its transition from a timer.
  await act(() => jest.advanceTimersByTime(SECOND_MS));
  jest.useRealTimers();
}

it('opens on sign-in when nobody is signed in', async () => {
  await renderApp({ account: 'signedOut' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('asks a user without a company to join or create one', async () => {
  await renderApp({ account: 'noCompany' });

  expect(screen.getByText('Join your company, or set up a new one.')).toBeOnTheScreen();
});

it('gives a driver no manager tabs', async () => {
  await renderApp();

  expect(listTabNames()).toEqual(['Today', 'Reports', 'Settings']);
});

it('gives a manager the Live map and Company tabs', async () => {
  await renderApp({ member: { role: 'manager' } });

  expect(listTabNames()).toEqual(['Today', 'Reports', 'Live map', 'Company', 'Settings']);
});

it('removes the manager tabs when the manager is demoted', async () => {
  const { services, http } = await renderApp({ member: { role: 'manager' } });
  http.stub('GET /me', buildAccount());

  await act(() => services.session.refreshAccount());

  expect(listTabNames()).toEqual(['Today', 'Reports', 'Settings']);
});

it('counts the roll-calls to review on the Reports tab', async () => {
  const { services, http } = await createTestServices({ member: { role: 'manager' } });
  http.stub('GET /roll-calls/review-count', { count: 2 });

  await render(<App services={services} />);

  expect(await screen.findByRole('tab', { name: 'Reports, 2 to review' })).toBeOnTheScreen();
});

it('explains a deactivation that the server reports', async () => {
  const { services, http } = await renderApp();
  http.stubError('GET /me', 403, 'member_deactivated');

  await act(() => services.sync.synchronize());

  expect(screen.getByText('Your access is deactivated')).toBeOnTheScreen();
});

it('replaces an open sheet with sign-in after a 401', async () => {
  const { services, http } = await renderApp();
  await selectTab('Settings');
  await pressButton(/edit name/);
  http.stubError('GET /me', 401, 'unauthenticated');

  await act(() => services.sync.synchronize());

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});

it("follows the phone's language", async () => {
  const { services, platform } = await createTestServices();
  platform.device.getLanguageCodes.mockReturnValue(['ja']);

  await render(<App services={services} />);

  expect(listTabNames()).toEqual(['今日', '日報', '設定']);
});
