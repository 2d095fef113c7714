import { screen } from '@testing-library/react-native';

import { AppError } from '@/errors';
import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';

import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

async function renderQuery({ data, error }: { data?: string; error?: AppError }) {
  const refetch = jest.fn();
  await renderScreen(
    <QueryBoundary query={{ data, error, refetch }}>{(text) => <Text>{text}</Text>}</QueryBoundary>,
  );
  return refetch;
}

it('shows a skeleton while loading', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the offline state when the server is unreachable', async () => {
  await renderQuery({ error: new AppError('network_unavailable') });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('refetches on Retry', async () => {
  const refetch = await renderQuery({ error: new AppError('internal_error') });

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalled();
});

it('keeps loaded data under a notice when a refetch fails', async () => {
  await renderQuery({ data: '96 shifts', error: new AppError('request_timeout') });

  expect(screen.getByText('96 shifts')).toBeOnTheScreen();
  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
});
