// Forms report these mistakes beside the field. Commands check again, because the server would reject such a
// payload on every retry.

import { INPUT_LIMITS, normalizeInput } from '@/domain/typed-input';
import { AppError } from '@/errors';

// NUL and unpaired surrogates can be pasted, and PostgreSQL stores neither.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function cleanOptionalText(
  fieldName: string,
  text: string | null | undefined,
  maxLength: number = INPUT_LIMITS.noteLength,
): string | null {
  const cleanText = normalizeInput((text ?? '').replace(UNSTORABLE_CHARACTERS, ''));
  if (cleanText.length > maxLength) {
    throw new AppError(
      'validation_error',
      `${fieldName} has length=${cleanText.length}, over maxLength=${maxLength}`,
    );
  }
  return cleanText || null;
}

export function cleanRequiredText(fieldName: string, text: string | null, maxLength?: number): string {
  const cleanText = cleanOptionalText(fieldName, text, maxLength);
  if (cleanText === null) throw new AppError('validation_error', `${fieldName} is blank`);
  return cleanText;
}

export function checkRange(fieldName: string, value: number | null | undefined, max: number): void {
  if (typeof value === 'number' && !(value >= 0 && value <= max)) {
    throw new AppError('validation_error', `${fieldName} is outside the range 0 to ${max}`);
  }
}
