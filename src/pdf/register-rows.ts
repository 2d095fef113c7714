import keyBy from 'lodash/keyBy';

import type { CalendarDate } from '@/domain/calendar';
import type { ReportSummary } from '@/domain/report';
import type { RollCall } from '@/domain/roll-call';
import { sortByTime, type Timestamp } from '@/domain/time';

/** One duty, or one roll-call that led to no shift. */
export interface RegisterRow {
  date: CalendarDate;
  at: Timestamp;
  driverName: string;
  vehiclePlate: string;
  shift: ReportSummary | null;
  pre: RollCall | null;
  post: RollCall | null;
}

export function listRegisterRows(shifts: ReportSummary[], rollCalls: RollCall[]): RegisterRow[] {
  const rollCallsById = keyBy(rollCalls, 'id');
  const shiftRows = shifts.map((shift) => {
    const { date, driverName, vehiclePlate, preRollCallId, postRollCallId } = shift;
    const pre = rollCallsById[preRollCallId] ?? null;
    const post = postRollCallId === null ? null : (rollCallsById[postRollCallId] ?? null);
    return { date, at: pre?.at ?? shift.startedAt, driverName, vehiclePlate, shift, pre, post };
  });

  const linkedIds = new Set(
    shifts.flatMap(({ preRollCallId, postRollCallId }) => [preRollCallId, postRollCallId]),
  );
  const unlinkedRows = rollCalls
    .filter(({ id }) => !linkedIds.has(id))
    .map((rollCall) => {
      const { date, at, driverName, vehiclePlate, type } = rollCall;
      return { date, at, driverName, vehiclePlate, shift: null, pre: null, post: null, [type]: rollCall };
    });
  return sortByTime([...shiftRows, ...unlinkedRows]);
}
