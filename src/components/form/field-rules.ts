import { z } from 'zod';

import { normalizeInput, parseDecimal } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';

// Each message is a function, so that it is translated when the form is validated.

function limitedText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeInput)
    .max(maxLength, { error: () => i18n.t('errors:field.tooLong', { maxLength }) });
}

export function requiredText(
  maxLength: number,
  getMessage: () => string = () => i18n.t('errors:field.required'),
): z.ZodString {
  return limitedText(maxLength).min(1, { error: getMessage });
}

export function optionalText(maxLength: number): z.ZodType<string | null, string> {
  return limitedText(maxLength).transform((text) => text || null);
}

interface DecimalLimits {
  min?: number;
  max: number;
}

export function requiredDecimal({ min = 0, max }: DecimalLimits): z.ZodType<number, string> {
  const numberRule = z
    .number({ error: () => i18n.t('errors:field.notNumber') })
    .refine((value) => value >= min && value <= max, {
      error: () => i18n.t('errors:field.outOfRange', { min, max }),
    });
  return z
    .string()
    .overwrite(normalizeInput)
    .min(1, { error: () => i18n.t('errors:field.required') })
    .transform(parseDecimal)
    .pipe(numberRule);
}

export function optionalDecimal(limits: DecimalLimits): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => normalizeInput(text) || null)
    .pipe(requiredDecimal(limits).nullable());
}

/** For a field that starts as `null`, because no answer may be preselected. */
export function requiredChoice<Value>(valueRule: z.ZodType<Value, Value>): z.ZodType<Value, Value | null> {
  return valueRule.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(i18n.t('errors:field.notChosen'));
    return z.NEVER;
  });
}
