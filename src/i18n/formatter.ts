import type { DateTime } from 'luxon';

import {
  type CalendarDate,
  type CalendarMonth,
  countDaysBetween,
  type DateRange,
  getCalendarDate,
  parseInZone,
} from '@/domain/calendar';
import type { Language } from '@/domain/company';
import { MINUTE_MS, type Timestamp } from '@/domain/time';

import { DATE_STYLES, WEEKDAY_INITIALS } from './date-styles';
import { i18n } from './i18n';

interface DateFormatter {
  /** `09:41` */
  formatTime: (at: Timestamp) => string;
  /** `06:25 +1`: the time of `at`, with the number of midnights since `startAt`. */
  formatShiftTime: (startAt: Timestamp, at: Timestamp) => string;
  /** `21:10 – 06:25 +1`, or `06:02 – now` when `endAt` is null. */
  formatTimeRange: (startAt: Timestamp, endAt: Timestamp | null) => string;
  /** `22 Jan 09:41` */
  formatDateTime: (at: Timestamp) => string;
  /** `22 Jan 2027 09:41` */
  formatFullDateTime: (at: Timestamp) => string;
  /** `Fri` */
  formatWeekday: (date: CalendarDate) => string;
  /** `22 Jan` */
  formatDate: (date: CalendarDate) => string;
  /** `22 Jan 2027` */
  formatFullDate: (date: CalendarDate) => string;
  /** `Fri, 22 Jan` */
  formatDay: (date: CalendarDate) => string;
  /** `Fri, 22 Jan 2027` */
  formatFullDay: (date: CalendarDate) => string;
  /** `1 – 31 Jan` */
  formatDateRange: (range: DateRange) => string;
  /** `1 Jan 2027 – 31 Jan 2027` */
  formatFullDateRange: (range: DateRange) => string;
  /** `Jan 2027` */
  formatMonth: (month: CalendarMonth) => string;
  /** `January` */
  formatMonthName: (month: CalendarMonth) => string;
  /** Sunday first. */
  weekdayInitials: string[];
}

interface QuantityFormatter {
  /** `1,286` */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `1,286.4 km` */
  formatDistance: (distanceKm: number) => string;
  /** `3:39` */
  formatClockDuration: (durationMinutes: number) => string;
  /** `3 h 39 min` */
  formatDuration: (durationMinutes: number) => string;
  /** `just now`, `14 min ago` */
  formatAge: (ageMs: number) => string;
}

export type Formatter = DateFormatter & QuantityFormatter;

function createDateFormatter(language: Language, timeZone: string): DateFormatter {
  const t = i18n.getFixedT(language, 'common', 'format');
  const styles = DATE_STYLES[language];
  const parseTimestamp = (at: Timestamp): DateTime => parseInZone(at, timeZone);
  const parseDate = (date: CalendarDate): DateTime => parseInZone(date, 'utc');
  const formatTime = (at: Timestamp): string => parseTimestamp(at).toFormat('HH:mm');

  function formatShiftTime(startAt: Timestamp, at: Timestamp): string {
    const dayCount = countDaysBetween(getCalendarDate(startAt, timeZone), getCalendarDate(at, timeZone));
    return dayCount > 0 ? `${formatTime(at)} +${dayCount}` : formatTime(at);
  }

  function formatFullDateRange({ startDate, endDate }: DateRange): string {
    const start = styles.fullDate(parseDate(startDate));
    return startDate === endDate ? start : t('range', { start, end: styles.fullDate(parseDate(endDate)) });
  }

  function formatDateRange(range: DateRange): string {
    const start = parseDate(range.startDate);
    const end = parseDate(range.endDate);
    if (start.year !== end.year) return formatFullDateRange(range);
    if (start.month !== end.month) return t('range', { start: styles.date(start), end: styles.date(end) });
    return start.day === end.day ? styles.date(start) : styles.rangeInMonth(start, end);
  }

  return {
    formatTime,
    formatShiftTime,
    formatTimeRange: (startAt, endAt) =>
      endAt
        ? t('range', { start: formatTime(startAt), end: formatShiftTime(startAt, endAt) })
        : t('openRange', { start: formatTime(startAt) }),
    formatDateTime: (at) => `${styles.date(parseTimestamp(at))} ${formatTime(at)}`,
    formatFullDateTime: (at) => `${styles.fullDate(parseTimestamp(at))} ${formatTime(at)}`,
    formatWeekday: (date) => styles.weekday(parseDate(date)),
    formatDate: (date) => styles.date(parseDate(date)),
    formatFullDate: (date) => styles.fullDate(parseDate(date)),
    formatDay: (date) => styles.day(parseDate(date)),
    formatFullDay: (date) => styles.fullDay(parseDate(date)),
    formatDateRange,
    formatFullDateRange,
    formatMonth: (month) => styles.month(parseDate(month)),
    formatMonthName: (month) => styles.monthName(parseDate(month)),
    weekdayInitials: WEEKDAY_INITIALS[language],
  };
}

function splitDuration(durationMinutes: number): { hours: number; minutes: number } {
  const wholeMinutes = Math.max(0, Math.floor(durationMinutes));
  return { hours: Math.floor(wholeMinutes / 60), minutes: wholeMinutes % 60 };
}

// Constructing an Intl.NumberFormat costs far more than using one, and lists format a figure per row.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${language}:${fractionDigits}`;
  const numberFormat =
    numberFormatCache.get(cacheKey) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormatCache.set(cacheKey, numberFormat);
  return numberFormat;
}

function createQuantityFormatter(language: Language): QuantityFormatter {
  const t = i18n.getFixedT(language, 'common', 'format');

  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(language, fractionDigits).format(value);
  }

  function formatClockDuration(durationMinutes: number): string {
    const { hours, minutes } = splitDuration(durationMinutes);
    return `${hours}:${String(minutes).padStart(2, '0')}`;
  }

  function formatDuration(durationMinutes: number): string {
    const { hours, minutes } = splitDuration(durationMinutes);
    if (hours === 0) return t('minutes', { minutes });
    return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
  }

  return {
    formatNumber,
    formatDistance: (distanceKm) => `${formatNumber(distanceKm, 1)} km`,
    formatClockDuration,
    formatDuration,
    formatAge: (ageMs) =>
      ageMs < MINUTE_MS ? t('justNow') : t('ago', { duration: formatDuration(ageMs / MINUTE_MS) }),
  };
}

export function createFormatter(language: Language, timeZone: string): Formatter {
  return { ...createDateFormatter(language, timeZone), ...createQuantityFormatter(language) };
}
