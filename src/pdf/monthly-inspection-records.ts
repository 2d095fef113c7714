import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { type CalendarMonth, getCalendarDate, getCalendarMonth } from '@/domain/calendar';
import type { Defect, Inspection } from '@/domain/inspection';
import type { Shift } from '@/domain/shift';
import { sortByTime, type Timestamp } from '@/domain/time';

export interface InspectionRecords {
  inspections: Inspection[];
  shifts: Shift[];
  defects: Defect[];
}

/** The records of one sheet: one vehicle's, or none for a month in which no vehicle was inspected. */
export interface MonthlyInspectionRecords extends InspectionRecords {
  month: CalendarMonth;
}

function wasOpenInMonth({ openedAt, closedAt }: Defect, month: CalendarMonth, timeZone: string): boolean {
  const getMonth = (at: Timestamp): CalendarMonth => getCalendarMonth(getCalendarDate(at, timeZone));
  return getMonth(openedAt) <= month && (closedAt === null || getMonth(closedAt) >= month);
}

/** In plate order. An empty month gets an entry too, so that a file of several months has no gap. */
export function listMonthlyInspectionRecords(
  { inspections, shifts, defects }: InspectionRecords,
  month: CalendarMonth,
  timeZone: string,
): MonthlyInspectionRecords[] {
  const monthInspections = sortBy(
    inspections.filter(({ date }) => getCalendarMonth(date) === month),
    'vehiclePlate',
  );
  if (monthInspections.length === 0) return [{ month, inspections: [], shifts: [], defects: [] }];

  return Object.entries(groupBy(monthInspections, 'vehicleId')).map(([vehicleId, vehicleInspections]) => ({
    month,
    inspections: sortByTime(vehicleInspections),
    shifts: shifts.filter((shift) => shift.vehicleId === vehicleId),
    defects: defects.filter(
      (defect) => defect.vehicleId === vehicleId && wasOpenInMonth(defect, month, timeZone),
    ),
  }));
}
