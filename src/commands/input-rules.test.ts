import { matchErrorCode } from '@testing/matchers';

import { checkRange, cleanOptionalText, cleanRequiredText } from './input-rules';

it.each([
  ['　Ｇａｔｅ ４ ', 'Gate 4'],
  ['Gate\0 4\uD83D', 'Gate 4'],
  ['Gate 🚚', 'Gate 🚚'],
  ['  ', null],
])('cleans %j to %j', (text, expectedText) => {
  expect(cleanOptionalText('note', text)).toBe(expectedText);
});

it('applies maxLength to the normalized text', () => {
  expect(() => cleanOptionalText('customer', '㈱', 2)).toThrow(matchErrorCode('validation_error'));
});

it('refuses a blank required text', () => {
  expect(() => cleanRequiredText('reason', ' ')).toThrow(matchErrorCode('validation_error'));
});

it.each([-0.01, 2.01, NaN])('refuses %d for the range 0 to 2', (value) => {
  expect(() => checkRange('alcoholMgL', value, 2)).toThrow(matchErrorCode('validation_error'));
});
