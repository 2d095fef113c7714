import { screen } from '@testing-library/react-native';

import { renderScreen } from '@testing/render-screen';
import { pressButton } from '@testing/screen-actions';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const RENDER_ERROR = new TypeError('shift is undefined');

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const onError = jest.fn();
  const getTitle = jest.fn((): string => {
    throw RENDER_ERROR;
  });
  const FailingScreen = () => <Text>{getTitle()}</Text>;
  await renderScreen(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { onError, getTitle };
}

it('reports a rendering error', async () => {
  const { onError } = await renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('mounts the app again from the recovery screen', async () => {
  const { getTitle } = await renderFailingScreen();
  getTitle.mockReturnValue('Today');

  await pressButton('Reopen Haulbook');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
