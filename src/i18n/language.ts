import type { Language } from '@/domain/company';

/** Each language is named in itself, so that a user who cannot read the current one finds theirs. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };

export const LANGUAGE_OPTIONS = (['en', 'ja'] as const).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in LANGUAGE_NAMES;
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(preference: Language | 'system', deviceLanguageCodes: string[]): Language {
  return preference === 'system' ? (deviceLanguageCodes.find(isLanguage) ?? 'en') : preference;
}
