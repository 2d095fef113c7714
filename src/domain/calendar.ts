import { DateTime } from 'luxon';

import { DAY_MS, type Timestamp, toTimestamp } from './time';

/** `YYYY-MM-DD` in a company's time zone. */
export type CalendarDate = string;
/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const DATE_FORMAT = 'yyyy-MM-dd';
const MONTH_FORMAT = 'yyyy-MM';

// Hermes on iOS rejects the current name of this zone. Every engine accepts its former name.
const TIME_ZONE_ALIASES: Record<string, string> = { 'Asia/Kolkata': 'Asia/Calcutta' };

/** The fixed locale keeps Latin digits and the Gregorian calendar, whatever the phone's settings are. */
export function parseInZone(value: Timestamp | CalendarDate, timeZone: string): DateTime {
  return DateTime.fromISO(value, { zone: TIME_ZONE_ALIASES[timeZone] ?? timeZone, locale: 'en-US' });
}

function parseCalendarValue(value: CalendarDate | CalendarMonth): DateTime {
  return parseInZone(value, 'utc');
}

export function getCalendarDate(at: Timestamp, timeZone: string): CalendarDate {
  return parseInZone(at, timeZone).toFormat(DATE_FORMAT);
}

export function getStartOfDate(date: CalendarDate, timeZone: string): Timestamp {
  return toTimestamp(parseInZone(date, timeZone).toMillis());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarValue(date).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(startDate, dayIndex));
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return parseCalendarValue(month).plus({ months: monthCount }).toFormat(MONTH_FORMAT);
}

export function listMonths({ startDate, endDate }: DateRange): CalendarMonth[] {
  const months = [];
  for (
    let month = getCalendarMonth(startDate);
    month <= getCalendarMonth(endDate);
    month = addCalendarMonths(month, 1)
  ) {
    months.push(month);
  }
  return months;
}

export function getDateRangeOfMonth(month: CalendarMonth): DateRange {
  const firstDay = parseCalendarValue(month);
  return {
    startDate: firstDay.toFormat(DATE_FORMAT),
    endDate: firstDay.endOf('month').toFormat(DATE_FORMAT),
  };
}
