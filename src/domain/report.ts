import type { Correction } from './correction';
import { type Inspection, listNgResults } from './inspection';
import { listRollCallFlags, type RollCall } from './roll-call';
import type { TrackPoint } from './sampling';
import type { Shift } from './shift';
import { listActiveEvents, type ShiftEvent } from './shift-event';
import { isArrival } from './stops';

/** A shift with all its records. */
export interface Report {
  shift: Shift;
  /** In time order, deleted events included. */
  events: ShiftEvent[];
  rollCalls: RollCall[];
  inspection: Inspection;
  corrections: Correction[];
  trackPoints: TrackPoint[];
}

/** One row of the report list. */
export interface ReportSummary extends Shift {
  /** A roll-call is flagged, or the shift was closed without its post-duty roll-call. */
  flagged: boolean;
  ngCount: number;
  stopCount: number;
}

export function isPostRollCallMissing(shift: Shift): boolean {
  return shift.state === 'closed' && shift.postRollCallId === null;
}

export function summarizeReport({
  shift,
  events,
  rollCalls,
  inspection,
}: Pick<Report, 'shift' | 'events' | 'rollCalls' | 'inspection'>): ReportSummary {
  return {
    ...shift,
    flagged: isPostRollCallMissing(shift) || rollCalls.flatMap(listRollCallFlags).length > 0,
    ngCount: listNgResults(inspection).length,
    stopCount: listActiveEvents(events).filter(isArrival).length,
  };
}
