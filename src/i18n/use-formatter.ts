import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/company';

import { createFormatter, type Formatter } from './formatter';

/** The time zone in which screens show times: the company's, once the user has one. */
export const TimeZoneContext = createContext('UTC');

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}

/** Pass `timeZone` for a record that stores its own, such as a shift. */
export function useFormatter(timeZone?: string): Formatter {
  const language = useLanguage();
  const displayTimeZone = timeZone ?? use(TimeZoneContext);
  return useMemo(() => createFormatter(language, displayTimeZone), [language, displayTimeZone]);
}
