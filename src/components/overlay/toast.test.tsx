import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@testing/render-screen';

import { showToast, updateToast } from './toast';

async function renderPendingToast() {
  await renderScreen(null);
  return act(() => showToast({ title: 'Arrive loading', message: 'address pending' }));
}

afterEach(() => {
  jest.useRealTimers();
});

it('announces a toast to screen readers', async () => {
  await renderPendingToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Arrive loading. address pending');
});

it('updates the visible toast', async () => {
  const toastId = await renderPendingToast();

  await act(() => updateToast(toastId, { message: '1 Test Street' }));

  expect(screen.getByRole('status')).toHaveTextContent(/Arrive loading.*1 Test Street/);
});

it('ignores an update to a toast that was replaced', async () => {
  const toastId = await renderPendingToast();
  await act(() => showToast({ title: 'Start break' }));

  await act(() => updateToast(toastId, { message: '1 Test Street' }));

  expect(screen.queryByText('1 Test Street')).toBeNull();
});

it('hides a toast after its timeout', async () => {
  await renderScreen(null);
  jest.useFakeTimers();
  await act(() => showToast({ title: 'Start break' }));

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByRole('status')).toBeNull();
});
