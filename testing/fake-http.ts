import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/api/generated';

import { rejectWithNetworkError } from '../dev/stand-ins/fake-transport';

/** A method and a path without its query, such as `GET /reports`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  route: string;
  body: ReturnType<typeof JSON.parse>;
  query: Record<string, string>;
  headers: InternalAxiosRequestConfig['headers'];
}

type Responder = (request: RecordedRequest) => unknown;
type ResponseBody = object | string | number | null;

interface Stub {
  status: number;
  contentType: string;
  respond: Responder;
}

/** Answers requests from stubs. A route without a stub fails as if the phone were offline. */
export class FakeHttp {
  private readonly stubs = new Map<string, Stub>();
  private readonly requests: RecordedRequest[] = [];

  /** A later stub of the same route replaces this one. A responder may be async. */
  stub(
    route: Route,
    body: Responder | ResponseBody = null,
    { status = 200, contentType = 'application/json' } = {},
  ): void {
    const respond = typeof body === 'function' ? (body as Responder) : () => body;
    this.stubs.set(route, { status, contentType, respond });
  }

  stubError(route: Route, status: number, code: ErrorCode): void {
    this.stub(route, { code, detail: `Stubbed error for route=${route}` }, { status });
  }

  /** The request never completes. */
  stubPending(route: Route): void {
    this.stub(route, () => new Promise(() => {}));
  }

  removeStub(route: Route): void {
    this.stubs.delete(route);
  }

  listRequests(route?: Route): RecordedRequest[] {
    return this.requests.filter((request) => route === undefined || request.route === route);
  }

  adapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '', 'http://localhost');
    const request = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers,
    };
    this.requests.push(request);

    const stub = this.stubs.get(request.route);
    if (!stub) return rejectWithNetworkError(config);
    return settleResponse(config, stub.status, await stub.respond(request), stub.contentType);
  };
}

/** Returns or throws the response as a real adapter does. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  contentType = 'application/json',
): AxiosResponse {
  const response = { config, status, statusText: '', data, headers: { 'content-type': contentType } };
  if (status < 400) return response;
  throw new AxiosError(
    `The response has status=${status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    response,
  );
}
