import { resolveLanguage } from './language';

it('uses the first supported language of the phone', () => {
  expect(resolveLanguage('system', ['pt', 'ja', 'en'])).toBe('ja');
});

it('uses English when the phone has no supported language', () => {
  expect(resolveLanguage('system', ['pt'])).toBe('en');
});

it("prefers the user's choice to the phone's language", () => {
  expect(resolveLanguage('en', ['ja'])).toBe('en');
});
