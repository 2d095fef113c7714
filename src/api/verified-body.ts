import { ApiError } from './api-error';

/** Returns the body of a response that will be stored. A gateway's own JSON, which lacks `fieldName`, throws. */
export function getVerifiedBody<Body>(
  { status, data }: { status: number; data: Body },
  fieldName: keyof Body,
): Body {
  if (data[fieldName] === undefined) throw new ApiError('unexpected_response', status);
  return data;
}
