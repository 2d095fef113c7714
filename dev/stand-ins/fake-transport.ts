import { type AxiosAdapter, AxiosError } from 'axios';

import type { Connectivity } from '@/platform/connectivity';
import type { Transport } from '@/platform/transport';

export const rejectWithNetworkError: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

/** Forwards to `onlineTransport`, and behaves as in airplane mode while `connectivity` is offline. */
export class FakeTransport implements Transport {
  constructor(
    private readonly connectivity: Connectivity,
    private readonly onlineTransport: Transport,
  ) {}

  httpAdapter: AxiosAdapter = (config) =>
    this.connectivity.isOnline() ? this.onlineTransport.httpAdapter(config) : rejectWithNetworkError(config);

  openWebSocket = (url: string): WebSocket => {
    const socket = this.onlineTransport.openWebSocket(url);
    const closeIfOffline = (): void => {
      if (!this.connectivity.isOnline()) socket.close();
    };
    socket.addEventListener('close', this.connectivity.subscribe(closeIfOffline));
    closeIfOffline();
    return socket;
  };
}
