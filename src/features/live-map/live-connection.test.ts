import { mockWebSockets } from '@testing/live-updates';
import { createTestServices, TEST_TOKEN } from '@testing/services';

import { connectLiveUpdates, IDLE_TIMEOUT_MS, MAX_RETRY_DELAY_MS } from './live-connection';

async function startConnection() {
  const { platform } = await createTestServices();
  jest.useFakeTimers();
  const sockets = mockWebSockets(platform.transport);
  const handlers = { onMessage: jest.fn(), onDisconnect: jest.fn(), onRefusal: jest.fn() };
  const stopConnection = connectLiveUpdates({ ...platform, apiUrl: 'https://api.example.com' }, handlers);
  return { platform, sockets, handlers, stopConnection };
}

afterEach(() => {
  jest.useRealTimers();
});

it('sends the token in the first message, not in the URL', async () => {
  const { sockets } = await startConnection();

  await sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe('wss://api.example.com/live/updates');
  expect(sockets[0]?.send).toHaveBeenCalledWith(JSON.stringify({ token: TEST_TOKEN }));
});

it('reconnects after the socket closes', async () => {
  const { sockets } = await startConnection();

  sockets[0]?.onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

it('backs off to the maximum delay after repeated failures', async () => {
  const { sockets } = await startConnection();
  const measureRetryDelayMs = () => {
    const closedAtMs = jest.now();
    sockets.at(-1)?.onclose?.({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return jest.now() - closedAtMs;
  };

  const lastDelayMs = Array.from({ length: 10 }, measureRetryDelayMs).at(-1);

  expect(lastDelayMs).toBeGreaterThanOrEqual(MAX_RETRY_DELAY_MS / 2);
  expect(lastDelayMs).toBeLessThanOrEqual(MAX_RETRY_DELAY_MS);
});

it('closes a socket that receives nothing within the idle timeout', async () => {
  const { sockets } = await startConnection();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(sockets[0]?.close).toHaveBeenCalled();
});

it('keeps a socket that receives heartbeats', async () => {
  const { sockets } = await startConnection();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  sockets[0]?.deliverMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(sockets[0]?.close).not.toHaveBeenCalled();
});

it('stays disconnected in the background', async () => {
  const { platform, sockets } = await startConnection();

  platform.lifecycle.setForeground(false);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.close).toHaveBeenCalled();
});

it('reconnects at once on return to the foreground', async () => {
  const { platform, sockets } = await startConnection();

  platform.lifecycle.reopenApp();

  expect(sockets).toHaveLength(2);
});

it.each([
  [4401, 1],
  [4403, 1],
  [1011, 0],
])('reports close code %i as %i refusals', async (code, refusalCount) => {
  const { sockets, handlers } = await startConnection();

  sockets[0]?.onclose?.({ code });

  expect(handlers.onRefusal).toHaveBeenCalledTimes(refusalCount);
});

it('opens no socket after it is stopped', async () => {
  const { platform, sockets, stopConnection } = await startConnection();
  sockets[0]?.onclose?.({ code: 1006 });

  stopConnection();
  platform.lifecycle.reopenApp();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
