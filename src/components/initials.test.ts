import { getInitials } from './initials';

it.each([
  ['Ken Sato', 'KS'],
  ['maria de la cruz', 'MC'],
  ['Ken', 'K'],
  ['佐藤　健', '佐'],
  ['𠮷田太郎', '𠮷'],
  ['𠮷田 太郎', '𠮷'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
