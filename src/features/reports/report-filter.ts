import { type CalendarDate, type DateRange, getCalendarMonth, getDateRangeOfMonth } from '@/domain/calendar';
import type { Shift } from '@/domain/shift';

/** An absent id matches every driver or vehicle. */
export interface ReportFilter extends DateRange {
  driverId?: string;
  vehicleId?: string;
}

export interface ReportFilterProps {
  filter: ReportFilter;
  onFilterChange: (filter: ReportFilter) => void;
}

export function matchesFilter({ date, driverId, vehicleId }: Shift, filter: ReportFilter): boolean {
  return (
    date >= filter.startDate &&
    date <= filter.endDate &&
    driverId === (filter.driverId ?? driverId) &&
    vehicleId === (filter.vehicleId ?? vehicleId)
  );
}

export function getMonthRangeOfDate(date: CalendarDate): DateRange {
  return getDateRangeOfMonth(getCalendarMonth(date));
}

export function getSingleDateRange(date: CalendarDate): DateRange {
  return { startDate: date, endDate: date };
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}
