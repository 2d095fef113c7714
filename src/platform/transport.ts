import type { AxiosAdapter } from 'axios';

/** Every HTTP request and WebSocket to the server uses this transport. */
export interface Transport {
  httpAdapter: AxiosAdapter;
  openWebSocket: (url: string) => WebSocket;
}
