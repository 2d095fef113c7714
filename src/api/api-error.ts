import { AxiosError } from 'axios';

import { AppError, type AppErrorCode } from '@/errors';

import type { ErrorCode } from './generated';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT] as string[];

/** A failed request. It has no `cause`, because an axios error holds the token and the request body. */
export class ApiError extends AppError {
  override name = 'ApiError';

  constructor(
    code: AppErrorCode,
    /** `null` when there was no response. */
    readonly status: number | null = null,
  ) {
    super(code, `The request failed with code=${code} and status=${status}`);
  }

  hasStatus(statuses: number[]): boolean {
    return this.status !== null && statuses.includes(this.status);
  }
}

/** The code of an error page from a proxy, which has none of its own. */
function getProxyErrorCode(status: number): AppErrorCode {
  if (status === 413) return 'body_too_large';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'service_unavailable' : 'unexpected_response';
}

export function toApiError({ response, code = '' }: AxiosError<{ code?: ErrorCode } | null>): ApiError {
  if (!response)
    return new ApiError(TIMEOUT_CODES.includes(code) ? 'request_timeout' : 'network_unavailable');

  return new ApiError(response.data?.code ?? getProxyErrorCode(response.status), response.status);
}
