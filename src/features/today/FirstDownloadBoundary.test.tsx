import { screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';
import { buildAccount, createTestServices } from '@testing/services';
import { stubDownload } from '@testing/sync-stubs';

import { TodayScreen } from './TodayScreen';

async function joinCompany() {
  const { services, http } = await createTestServices({ account: 'noCompany' });
  http.stub('GET /me', buildAccount());
  await services.session.refreshAccount();
  return { services, http };
}

async function renderAfterFailedDownload() {
  const { services, http } = await joinCompany();
  await services.sync.synchronize();
  await renderScreen(<TodayScreen />, { services });
  return { http };
}

it('shows a loading state before the first download', async () => {
  await renderScreen(<TodayScreen />, await joinCompany());

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says why the first download failed', async () => {
  await renderAfterFailedDownload();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('offers Start work after a successful retry', async () => {
  const { http } = await renderAfterFailedDownload();
  stubDownload(http);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Start work' })).toBeOnTheScreen();
});
