import { AppError, type AppErrorCode } from '@/errors';

import { describeError } from './describe-error';

const GENERIC_DESCRIPTION = 'Something went wrong. Try again.';

it('translates the code of an AppError', () => {
  expect(describeError(new AppError('invite_code_not_found', 'invite_code=ABC234'))).toBe('Code not found');
});

it('does not show the message of any other error', () => {
  expect(describeError(new TypeError('shift is undefined'))).toBe(GENERIC_DESCRIPTION);
});

it('does not show a code that only a newer server knows', () => {
  expect(describeError(new AppError('trailer_not_found' as AppErrorCode))).toBe(GENERIC_DESCRIPTION);
});
