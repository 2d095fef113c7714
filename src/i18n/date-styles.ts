import type { DateTime } from 'luxon';

import type { Language } from '@/domain/company';

type DateStyle = (date: DateTime) => string;

interface DateStyles {
  weekday: DateStyle;
  date: DateStyle;
  fullDate: DateStyle;
  day: DateStyle;
  fullDay: DateStyle;
  month: DateStyle;
  monthName: DateStyle;
  rangeInMonth: (startDate: DateTime, endDate: DateTime) => string;
}

/** Sunday first. */
export const WEEKDAY_INITIALS: Record<Language, string[]> = {
  en: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  ja: ['日', '月', '火', '水', '木', '金', '土'],
};

function formatJapaneseWeekday(date: DateTime): string {
  return WEEKDAY_INITIALS.ja[date.weekday % 7] ?? '';
}

// The names come from luxon's English tables and from this file, because Hermes delegates Intl to
// the operating system, whose output differs between iOS and Android.
export const DATE_STYLES: Record<Language, DateStyles> = {
  en: {
    weekday: (date) => date.toFormat('ccc'),
    date: (date) => date.toFormat('d LLL'),
    fullDate: (date) => date.toFormat('d LLL yyyy'),
    day: (date) => date.toFormat('ccc, d LLL'),
    fullDay: (date) => date.toFormat('ccc, d LLL yyyy'),
    month: (date) => date.toFormat('LLL yyyy'),
    monthName: (date) => date.toFormat('LLLL'),
    rangeInMonth: (startDate, endDate) => `${startDate.day} – ${endDate.toFormat('d LLL')}`,
  },
  ja: {
    weekday: formatJapaneseWeekday,
    date: (date) => date.toFormat('M月d日'),
    fullDate: (date) => date.toFormat('yyyy年M月d日'),
    day: (date) => `${date.toFormat('M月d日')}(${formatJapaneseWeekday(date)})`,
    fullDay: (date) => `${date.toFormat('yyyy年M月d日')}(${formatJapaneseWeekday(date)})`,
    month: (date) => date.toFormat('yyyy年M月'),
    monthName: (date) => date.toFormat('M月'),
    rangeInMonth: (startDate, endDate) => `${startDate.toFormat('M月d日')}〜${endDate.day}日`,
  },
};
