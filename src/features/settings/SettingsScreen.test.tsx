import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { savePreRollCall } from '@/commands/save-roll-call';
import { PALETTES } from '@/theme/colors';
import { buildMember, buildReport, buildRollCallAnswers, VEHICLE_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices } from '@testing/services';

import { SettingsScreen } from './SettingsScreen';

async function choosePreference(rowTitle: RegExp, optionLabel: RegExp) {
  await pressButton(rowTitle);
  await fireEvent.press(screen.getByRole('radio', { name: optionLabel }));
}

it('shows a changed profile name', async () => {
  const { services, http } = await createTestServices();
  http.stub('PATCH /me', ({ body }) => {
    const account = buildAccount({ member: buildMember(body) });
    http.stub('GET /me', account);
    return account;
  });
  await renderScreen(<SettingsScreen />, { services });

  await pressButton(/edit name/);
  await fillFields({ 'Your name': 'Kenji Sato' });
  await pressButton('Save');

  expect(screen.getByText('Kenji Sato')).toBeOnTheScreen();
});

it('switches the language', async () => {
  await renderScreen(<SettingsScreen />);

  await choosePreference(/Language/, /日本語/);

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('switches to the dark appearance', async () => {
  await renderScreen(<SettingsScreen />);

  await choosePreference(/Appearance/, /Dark/);

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: PALETTES.dark.title });
});

it('shows the location access', async () => {
  const { services, platform } = await createTestServices();
  platform.location.setAccess('foregroundOnly');
  await services.tracking.reconcile();

  await renderScreen(<SettingsScreen />, { services });

  expect(screen.getByText('Only while open')).toBeOnTheScreen();
});

it('shows the version', async () => {
  await renderScreen(<SettingsScreen />);

  expect(screen.getByText('Haulbook 1.0.0')).toBeOnTheScreen();
});

it('signs out after confirmation', async () => {
  const { services } = await createTestServices();
  await renderScreen(<SettingsScreen />, { services });
  await pressButton(/Sign out/);

  await pressButton('Sign out');

  await waitFor(() => expect(services.session.state.getState().status).toBe('signedOut'));
});

it('warns about unsent items before signing out', async () => {
  const { services } = await createTestServices();
  savePreRollCall(services, { vehicleId: VEHICLE_ID, answers: buildRollCallAnswers() });
  await renderScreen(<SettingsScreen />, { services });

  await pressButton(/Sign out/);

  expect(screen.getByText('1 item is not sent yet')).toBeOnTheScreen();
});

it('sends a driver with an open shift to Today instead of signing out', async () => {
  const { services } = await createTestServices({
    reports: [buildReport()],
  });
  const { requestedRoutes } = await renderScreen(<SettingsScreen />, { services });
  await pressButton(/Sign out/);

  await pressButton('Go to Today');

  expect(requestedRoutes).toEqual([{ name: 'Tabs', params: { screen: 'Today' } }]);
  expect(services.session.state.getState().status).toBe('member');
});
