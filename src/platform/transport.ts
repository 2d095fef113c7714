import type { AxiosAdapter } from 'axios';

/** The way to the server for every request and socket. */
export interface Transport {
  httpAdapter: AxiosAdapter;
  openWebSocket: (url: string) => WebSocket;
}
