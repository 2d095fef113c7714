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

function parseCalendarValue(value: CalendarDate | CalendarMonth): DateTime {
  return DateTime.fromISO(value, { zone: 'utc' });
}

export function getCalendarDate(at: Timestamp, timeZone: string): CalendarDate {
  return DateTime.fromISO(at, { zone: timeZone }).toFormat(DATE_FORMAT);
}

export function getStartOfDate(date: CalendarDate, timeZone: string): Timestamp {
  return toTimestamp(DateTime.fromISO(date, { zone: timeZone }).toMillis());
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
  return parseCalendarValue(date).toFormat(MONTH_FORMAT);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return parseCalendarValue(month).plus({ months: monthCount }).toFormat(MONTH_FORMAT);
}

export function getDateRangeOfMonth(month: CalendarMonth): DateRange {
  const firstDay = parseCalendarValue(month);
  return {
    startDate: firstDay.toFormat(DATE_FORMAT),
    endDate: firstDay.endOf('month').toFormat(DATE_FORMAT),
  };
}
