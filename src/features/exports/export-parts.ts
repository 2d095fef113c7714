import range from 'lodash/range';

import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  getDateRangeOfMonth,
  listMonths,
} from '@/domain/calendar';
import { getMonthRangeOfDate } from '@/features/reports/report-filter';
import { REGISTER_ROWS_PER_PAGE } from '@/pdf/roll-call-register';

import type { PdfFormat } from './export-formats';

/** One PDF file. When a single day or month exceeds the page limit, its records are divided into slices. */
export interface ExportPart {
  range: DateRange;
  sliceIndex: number;
  sliceCount: number;
}

export interface ExportVolume {
  range: DateRange;
  /** The dates that have a shift, oldest first. */
  days: { date: CalendarDate; shiftCount: number }[];
  vehicleCount: number;
}

/** The pages of the day or the month that begins on `date`. */
interface Section {
  date: CalendarDate;
  pageCount: number;
}

interface SizedRange extends DateRange {
  pageCount: number;
}

/** A phone lays out the whole document in one WebView, whose memory is limited. */
export const MAX_PDF_PAGE_COUNT = 100;

// A daily report or a monthly sheet takes one page, or two when it has many events or defects.
const PAGES_PER_SHEET = 2;

/** Two short days share a page. */
function estimateRegisterPageCount(shiftCount: number): number {
  return Math.ceil((2 * shiftCount) / REGISTER_ROWS_PER_PAGE) / 2;
}

/** The ranges leave no gap, because a day without a shift can still have a roll-call. */
function packSections(fullRange: DateRange, sections: Section[]): SizedRange[] {
  let currentRange = { ...fullRange, pageCount: 0 };
  const ranges = [currentRange];
  for (const { date, pageCount } of sections) {
    if (currentRange.pageCount > 0 && currentRange.pageCount + pageCount > MAX_PDF_PAGE_COUNT) {
      currentRange.endDate = addCalendarDays(date, -1);
      currentRange = { startDate: date, endDate: fullRange.endDate, pageCount: 0 };
      ranges.push(currentRange);
    }
    currentRange.pageCount += pageCount;
  }
  return ranges;
}

function packDays(volume: ExportVolume, estimatePageCount: (shiftCount: number) => number): SizedRange[] {
  const sections = volume.days.map(({ date, shiftCount }) => ({
    date,
    pageCount: estimatePageCount(shiftCount),
  }));
  return packSections(volume.range, sections);
}

/** The sheets cover whole months and all drivers, so the filter's shifts say nothing about their count. */
function packMonths({ range: dateRange, vehicleCount }: ExportVolume): SizedRange[] {
  const { startDate } = getMonthRangeOfDate(dateRange.startDate);
  const { endDate } = getMonthRangeOfDate(dateRange.endDate);
  const sections = listMonths(dateRange).map((month) => ({
    date: getDateRangeOfMonth(month).startDate,
    pageCount: PAGES_PER_SHEET * vehicleCount,
  }));
  return packSections({ startDate, endDate }, sections);
}

function listSizedRanges(format: PdfFormat, volume: ExportVolume): SizedRange[] {
  switch (format) {
    case 'dailyReports':
      return packDays(volume, (shiftCount) => PAGES_PER_SHEET * shiftCount);
    case 'rollCallRegister':
      return packDays(volume, estimateRegisterPageCount);
    case 'monthlyInspection':
      return packMonths(volume);
  }
}

/** Returns at least one part. */
export function planExportParts(format: PdfFormat, volume: ExportVolume): ExportPart[] {
  return listSizedRanges(format, volume).flatMap(({ startDate, endDate, pageCount }) => {
    const sliceCount = Math.max(1, Math.ceil(pageCount / MAX_PDF_PAGE_COUNT));
    return range(sliceCount).map((sliceIndex) => ({ range: { startDate, endDate }, sliceIndex, sliceCount }));
  });
}

export function takeSlice<Item>(items: Item[], { sliceIndex, sliceCount }: ExportPart): Item[] {
  const sliceLength = Math.ceil(items.length / sliceCount);
  return items.slice(sliceIndex * sliceLength, (sliceIndex + 1) * sliceLength);
}

/** `(2/3)` for a slice, and `null` for a part that covers its whole range. */
export function formatSliceLabel({ sliceIndex, sliceCount }: ExportPart): string | null {
  return sliceCount > 1 ? `(${sliceIndex + 1}/${sliceCount})` : null;
}
