import type { LiveMessage, SocketCredentials } from '@/api/generated';
import { SECOND_MS } from '@/domain/time';
import type { PlatformServices } from '@/platform/platform-services';
import type { Unsubscribe } from '@/platform/subscription';
import { computeBackoffMs } from '@/sync/retry-loop';

export interface LiveConnectionHandlers {
  onMessage: (message: LiveMessage) => void;
  onDisconnect: () => void;
  /** The server no longer accepts this user as a manager. */
  onRefusal: () => void;
}

type ConnectionServices = Pick<
  PlatformServices,
  'apiUrl' | 'connectivity' | 'lifecycle' | 'tokenStorage' | 'transport'
>;

/** The server sends a heartbeat after 25 s without a message. */
export const IDLE_TIMEOUT_MS = 60 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const RECONNECT_BACKOFF = { firstDelayMs: SECOND_MS, maxDelayMs: MAX_RETRY_DELAY_MS };
const REFUSAL_CLOSE_CODES = [4401, 4403];

/** Opens one socket. No callback runs after the returned function has closed it. */
function openSocket(
  { apiUrl, tokenStorage, transport }: ConnectionServices,
  onMessage: (message: LiveMessage) => void,
  onFailure: (isRefusal: boolean) => void,
): Unsubscribe {
  const socket = transport.openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live/updates`);
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => onFailure(false), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();

  socket.onopen = async () => {
    // Without a readable token the server closes the socket, and the next attempt reads it again.
    const token = await tokenStorage.readToken().catch(() => null);
    if (token && socket.readyState === socket.OPEN)
      socket.send(JSON.stringify({ token } satisfies SocketCredentials));
  };
  socket.onmessage = ({ data }) => {
    clearTimeout(idleTimer);
    idleTimer = startIdleTimer();
    onMessage(JSON.parse(data));
  };
  socket.onclose = ({ code }) => onFailure(REFUSAL_CLOSE_CODES.includes(code));

  return () => {
    clearTimeout(idleTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

/** Keeps a socket open while the app is in the foreground. Each new socket starts with a snapshot. */
export function connectLiveUpdates(
  services: ConnectionServices,
  handlers: LiveConnectionHandlers,
): Unsubscribe {
  let closeSocket: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    closeSocket?.();
    handlers.onDisconnect();
  }

  function handleMessage(message: LiveMessage): void {
    failureCount = 0;
    handlers.onMessage(message);
  }

  function handleFailure(isRefusal: boolean): void {
    disconnect();
    retryTimer = setTimeout(reconnect, computeBackoffMs(failureCount, RECONNECT_BACKOFF));
    failureCount += 1;
    if (isRefusal) handlers.onRefusal();
  }

  function reconnect(): void {
    disconnect();
    if (services.lifecycle.isForeground()) closeSocket = openSocket(services, handleMessage, handleFailure);
  }

  const subscriptions = [services.lifecycle.subscribe(reconnect), services.connectivity.subscribe(reconnect)];
  reconnect();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}
