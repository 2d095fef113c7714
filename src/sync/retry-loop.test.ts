import { ApiError } from '@/api/api-error';
import { HOUR_MS } from '@/domain/time';

import { computeBackoffMs, createRetryLoop } from './retry-loop';

const NETWORK_ERROR = new ApiError('network_unavailable');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

it.each([
  { failureCount: 0, random: 0, expectedMs: 1000 },
  { failureCount: 0, random: 1, expectedMs: 2000 },
  { failureCount: 3, random: 1, expectedMs: 16_000 },
  { failureCount: 5000, random: 1, expectedMs: 300_000 },
])(
  'waits $expectedMs ms after $failureCount failures when random=$random',
  ({ failureCount, random, expectedMs }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);

    expect(computeBackoffMs(failureCount)).toBe(expectedMs);
  },
);

it('retries until the task succeeds', async () => {
  const task = jest.fn().mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);
  const loop = createRetryLoop(task, { reportError: jest.fn() });
  loop.setRetryEnabled(true);

  await loop.run();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(task).toHaveBeenCalledTimes(3);
});

it('sets no timer until retries are enabled', async () => {
  await createRetryLoop(() => Promise.reject(NETWORK_ERROR), { reportError: jest.fn() }).run();

  expect(jest.getTimerCount()).toBe(0);
});

it('reports a programming error, but not a failed request', async () => {
  const typeError = new TypeError('value is undefined');
  const reportError = jest.fn();
  const task = jest.fn().mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(typeError);
  const loop = createRetryLoop(task, { reportError });

  await loop.run();
  await loop.run();

  expect(reportError.mock.calls).toEqual([[typeError]]);
});
