import { z } from 'zod';

import { requiredText } from '@/components/form/field-rules';
import { normalizeInput } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';

// The server enforces the same limits.
const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailRule = requiredText(MAX_EMAIL_LENGTH, () => i18n.t('auth:email.required'))
  .toLowerCase()
  .pipe(z.email({ error: () => i18n.t('auth:email.invalid') }));

const passwordRule = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => i18n.t('errors:field.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
});

export const currentPasswordRule = passwordRule.min(1, { error: () => i18n.t('auth:password.required') });

export const newPasswordRule = passwordRule.min(MIN_PASSWORD_LENGTH, {
  error: () => i18n.t('auth:password.tooShort', { minLength: MIN_PASSWORD_LENGTH }),
});

/** Accepts a code as people copy it: in either case or width, and with spaces or hyphens. */
export function createCodeRule(pattern: RegExp, getMessage: () => string): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeInput(text).replace(/[\s-]/g, '').toUpperCase())
    .regex(pattern, { error: getMessage });
}
