import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { Agent } from 'node:http';

import { settleResponse } from '@testing/fake-http';
import { flushPromises } from '@testing/sync-stubs';

import { rejectWithNetworkError } from '../../dev/stand-ins/fake-transport';

export const NETWORK_FAULTS = [
  'dropRequest',
  'loseResponse',
  'deliverAfterTimeout',
  'restartBeforeResponse',
  'status503',
  'status429',
  'portalHtml',
  'portalJson',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number] | 'none';

// Node's default agent reuses connections, and fails a request on one that the server is just closing.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

const sendToServer = axios.getAdapter('http');

/** Carries a phone's requests to the real server, and applies the fault that `selectFault` gives for each. */
export class FaultyNetwork {
  selectFault: (route: string) => NetworkFault = () => 'none';
  /** Every request so far, as in `PUT /live-position`. */
  readonly routes: string[] = [];
  private readonly pendingResponses = new Set<Promise<unknown>>();
  private readonly timedOutRequests: InternalAxiosRequestConfig[] = [];

  constructor(private readonly restartApp: () => void) {}

  adapter: AxiosAdapter = (request) => {
    const route = `${request.method?.toUpperCase()} ${new URL(axios.getUri(request)).pathname}`;
    this.routes.push(route);
    const response = this.send(request, this.selectFault(route));
    this.pendingResponses.add(response);
    return response.finally(() => this.pendingResponses.delete(response));
  };

  async waitUntilIdle() {
    do {
      await Promise.allSettled(this.pendingResponses);
      await flushPromises();
    } while (this.pendingResponses.size > 0);
  }

  /** The server receives these after the phone's retries of them, and after later requests. */
  async deliverTimedOutRequests() {
    await Promise.allSettled(this.timedOutRequests.splice(0).map((request) => sendToServer(request)));
  }

  private async send(request: InternalAxiosRequestConfig, fault: NetworkFault) {
    switch (fault) {
      case 'none':
        return sendToServer(request);
      case 'dropRequest':
        return rejectWithNetworkError(request);
      case 'loseResponse':
        await Promise.allSettled([sendToServer(request)]);
        return rejectWithNetworkError(request);
      case 'deliverAfterTimeout':
        this.timedOutRequests.push(request);
        throw new AxiosError('The request timed out', AxiosError.ECONNABORTED, request);
      case 'restartBeforeResponse':
        return sendToServer(request).finally(this.restartApp);
      case 'status503':
        return settleResponse(request, 503, '<h1>Service Unavailable</h1>', 'text/html');
      case 'status429':
        return settleResponse(request, 429, { code: 'rate_limited' });
      case 'portalHtml':
        return settleResponse(request, 200, '<h1>Free Wi-Fi</h1>', 'text/html');
      case 'portalJson':
        return settleResponse(request, 200, { results: [] });
    }
  }
}
