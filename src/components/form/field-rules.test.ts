import { z } from 'zod';

import { optionalDecimal, optionalText, requiredChoice, requiredDecimal, requiredText } from './field-rules';

function getFirstMessage(rule: z.ZodType, input: unknown) {
  return rule.safeParse(input).error?.issues[0]?.message;
}

it('normalizes and trims text', () => {
  expect(requiredText(10).parse('　ＡＢ１２ ')).toBe('AB12');
});

it('refuses required text that is only whitespace', () => {
  expect(getFirstMessage(requiredText(10), ' 　')).toBe('Required');
});

it('states the limit of text that is too long', () => {
  expect(getFirstMessage(optionalText(2000), 'a'.repeat(2001))).toBe('Use 2,000 characters or fewer');
});

it('parses blank optional text to null', () => {
  expect(optionalText(10).parse(' ')).toBeNull();
});

it.each(['0.10', '０．１０', '0,10', '.1'])('parses %s to 0.1', (input) => {
  expect(requiredDecimal({ max: 2 }).parse(input)).toBe(0.1);
});

it.each([
  ['', 'Required'],
  ['12 km', 'Enter a number, with no sign or unit'],
  ['2001', 'Enter a number from 0 to 2,000'],
])('refuses the decimal input "%s" with its cause', (input, expected) => {
  expect(getFirstMessage(requiredDecimal({ max: 2000 }), input)).toBe(expected);
});

it('parses a blank optional decimal to null', () => {
  expect(optionalDecimal({ max: 2 }).parse(' ')).toBeNull();
});

it('keeps an optional decimal of zero', () => {
  expect(optionalDecimal({ max: 2 }).parse('0')).toBe(0);
});

it('refuses an unanswered choice', () => {
  expect(getFirstMessage(requiredChoice(z.boolean()), null)).toBe('Choose one');
});

it('accepts false as an answer', () => {
  expect(requiredChoice(z.boolean()).parse(false)).toBe(false);
});
