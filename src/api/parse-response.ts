import type { ZodType } from 'zod';

import { ApiError } from './api-error';

/** For a response after which the phone stops retrying, where a gateway's own JSON must not pass as success. */
export function parseResponse<Body>(
  schema: ZodType<Body>,
  response: { status: number; data: unknown },
): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) throw new ApiError('unexpected_response', response.status);
  return result.data;
}
