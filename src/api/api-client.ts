import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { SECOND_MS } from '@/domain/time';
import type { PlatformServices } from '@/platform/platform-services';

import { ApiError, toApiError } from './api-error';
import { type Client, createClient } from './generated/client';

export type ApiClient = Client;

export interface ApiAuthentication {
  /** Resolves to `null` when nobody is signed in. */
  getToken: () => Promise<string | null>;
  /** Called for each error response to a request that carried `token`. */
  handleRefusal: (error: ApiError, token: string) => Promise<void>;
}

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const BEARER_PREFIX = 'Bearer ';

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `${BEARER_PREFIX}${token}` };
}

// A captive portal answers every request with 200 and its own page.
function rejectNonApiResponse(response: AxiosResponse): AxiosResponse {
  const isHtml = String(response.headers['content-type']).startsWith('text/html');
  const isUnparsedJson = response.config.responseType === 'json' && typeof response.data === 'string';
  if (isHtml || isUnparsedJson) throw new ApiError('unexpected_response', response.status);
  return response;
}

export function createApiClient(
  { apiUrl, transport }: PlatformServices,
  authentication: ApiAuthentication,
): ApiClient {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  instance.interceptors.request.use(async (request) => {
    if (!request.headers.has('Authorization'))
      request.headers.set(buildAuthHeaders(await authentication.getToken()));
    return request;
  });

  instance.interceptors.response.use(rejectNonApiResponse, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = toApiError(error);
    const authorization = error.config?.headers.get('Authorization');
    if (error.response && typeof authorization === 'string') {
      await authentication.handleRefusal(apiError, authorization.slice(BEARER_PREFIX.length));
    }
    throw apiError;
  });

  return createClient({ axios: instance, throwOnError: true });
}
