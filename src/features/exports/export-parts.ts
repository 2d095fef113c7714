import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  getCalendarMonth,
  getDateRangeOfMonth,
} from '@/domain/calendar';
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
function packDays(
  { range: fullRange, days }: ExportVolume,
  estimatePageCount: (shiftCount: number) => number,
): SizedRange[] {
  let currentRange = { ...fullRange, pageCount: 0 };
  const ranges = [currentRange];
  for (const { date, shiftCount } of days) {
    const pageCount = estimatePageCount(shiftCount);
    if (currentRange.pageCount > 0 && currentRange.pageCount + pageCount > MAX_PDF_PAGE_COUNT) {
      currentRange.endDate = addCalendarDays(date, -1);
      currentRange = { startDate: date, endDate: fullRange.endDate, pageCount: 0 };
      ranges.push(currentRange);
    }
    currentRange.pageCount += pageCount;
  }
  return ranges;
}

function listMonths({ range: fullRange, days, vehicleCount }: ExportVolume): SizedRange[] {
  if (days.length === 0)
    return [{ ...getDateRangeOfMonth(getCalendarMonth(fullRange.startDate)), pageCount: 0 }];

  const daysByMonth = groupBy(days, ({ date }) => getCalendarMonth(date));
  return Object.entries(daysByMonth).map(([month, monthDays]) => ({
    ...getDateRangeOfMonth(month),
    pageCount: PAGES_PER_SHEET * Math.min(vehicleCount, sumBy(monthDays, 'shiftCount')),
  }));
}

function listSizedRanges(format: PdfFormat, volume: ExportVolume): SizedRange[] {
  switch (format) {
    case 'dailyReports':
      return packDays(volume, (shiftCount) => PAGES_PER_SHEET * shiftCount);
    case 'rollCallRegister':
      return packDays(volume, estimateRegisterPageCount);
    case 'monthlyInspection':
      return listMonths(volume);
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
