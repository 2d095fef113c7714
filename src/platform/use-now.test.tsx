import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildTime } from '@testing/factories';
import { createFakePlatform } from '@testing/fake-platform';

import { PlatformProvider } from './PlatformProvider';
import { useNow } from './use-now';

async function renderUseNow() {
  const platform = await createFakePlatform({ now: buildTime('06:00') });
  jest.useFakeTimers();
  const { result } = await renderHook(() => useNow(SECOND_MS), {
    wrapper: ({ children }) => <PlatformProvider platform={platform}>{children}</PlatformProvider>,
  });
  return { clock: platform.clock, result };
}

afterEach(() => {
  jest.useRealTimers();
});

it('reads the clock again after intervalMs', async () => {
  const { clock, result } = await renderUseNow();
  jest.spyOn(clock, 'now').mockReturnValue(buildTime('06:00:01'));

  await act(() => jest.advanceTimersByTime(SECOND_MS));

  expect(result.current).toBe(buildTime('06:00:01'));
});

it('updates at once when the clock jumps', async () => {
  const { clock, result } = await renderUseNow();

  await act(() => clock.advanceTime(5 * MINUTE_MS));

  expect(result.current).toBe(buildTime('06:05'));
});
