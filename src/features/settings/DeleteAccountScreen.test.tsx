import { screen } from '@testing-library/react-native';

import { savePreRollCall } from '@/commands/save-roll-call';
import { buildReport, buildRollCallAnswers, VEHICLE_ID } from '@testing/factories';
import { renderScreen } from '@testing/render-screen';
import { fillFields, pressButton } from '@testing/screen-actions';
import { createTestServices, type TestServicesOptions } from '@testing/services';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function renderDeleteAccount(options?: TestServicesOptions) {
  const { services, http } = await createTestServices(options);
  await renderScreen(<DeleteAccountScreen />, { services });
  return { services, http };
}

async function submitAndAnswer(answer: 'Delete' | 'Cancel') {
  await fillFields({ Password: 'correct horse' });
  await pressButton('Delete my account');
  await pressButton(answer);
}

it('says that the company keeps the work records', async () => {
  await renderDeleteAccount();

  expect(screen.getByText('Keihin Freight keeps your work records')).toBeOnTheScreen();
});

it('signs out after the account is deleted', async () => {
  const { services, http } = await renderDeleteAccount();
  http.stub('DELETE /me', null, { status: 204 });

  await submitAndAnswer('Delete');

  expect(services.session.state.getState().status).toBe('signedOut');
});

it('sends no request when the confirmation is cancelled', async () => {
  const { http } = await renderDeleteAccount();

  await submitAndAnswer('Cancel');

  expect(http.listRequests('DELETE /me')).toEqual([]);
});

it('tells the last manager to transfer the role first', async () => {
  const { http } = await renderDeleteAccount({ member: { role: 'manager' } });
  http.stubError('DELETE /me', 409, 'last_manager');

  await submitAndAnswer('Delete');

  expect(screen.getByText(/Make another member a manager first/)).toBeOnTheScreen();
});

it('warns that unsent items would be lost', async () => {
  const { services } = await createTestServices();
  savePreRollCall(services, { vehicleId: VEHICLE_ID, answers: buildRollCallAnswers() });

  await renderScreen(<DeleteAccountScreen />, { services });

  expect(screen.getByText(/they will be lost/)).toBeOnTheScreen();
});

it('offers no deletion while a shift is open', async () => {
  await renderDeleteAccount({ reports: [buildReport()] });

  expect(screen.getByText('End your shift first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
