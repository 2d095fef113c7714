import { listTravelIntervals } from './continuous-driving';
import type { WorkBounds } from './shift';
import type { ShiftEvent } from './shift-event';
import { findWorkEnd, listBreaks } from './shift-totals';
import { getWaitingStart, listStops, type Stop } from './stops';
import { getEarliest, getLatest, hasDuration, type TimeInterval, type Timestamp } from './time';

/** `atStop` is time at a stop that is recorded as neither waiting nor handling. */
export const ACTIVITY_KINDS = ['travel', 'handling', 'waiting', 'atStop', 'break'] as const;

type ActivityKind = (typeof ACTIVITY_KINDS)[number];
export type Activities = Record<ActivityKind, TimeInterval[]>;

function subtractInterval(intervals: TimeInterval[], removed: TimeInterval): TimeInterval[] {
  return intervals
    .flatMap(({ startAt, endAt }) => [
      { startAt, endAt: getEarliest(endAt, removed.startAt) },
      { startAt: getLatest(startAt, removed.endAt), endAt },
    ])
    .filter(hasDuration);
}

function subtractIntervals(intervals: TimeInterval[], removed: TimeInterval[]): TimeInterval[] {
  return removed.filter(hasDuration).reduce(subtractInterval, intervals.filter(hasDuration));
}

function getWaitingIntervals({ arrival, handlingStart }: Stop): TimeInterval[] {
  return handlingStart ? [{ startAt: getWaitingStart(arrival), endAt: handlingStart.at }] : [];
}

function getHandlingIntervals({ handlingStart, handlingEnd, endAt }: Stop): TimeInterval[] {
  return handlingStart ? [{ startAt: handlingStart.at, endAt: handlingEnd?.at ?? endAt }] : [];
}

/** While work goes on, the last stop without a departure lasts until `now`. */
export function listShiftStops(shift: WorkBounds, events: ShiftEvent[], now: Timestamp): Stop[] {
  return listStops(events, findWorkEnd(shift, events) === null ? now : null);
}

/** Partitions the time on duty: every instant belongs to exactly one activity. */
export function listActivities(shift: WorkBounds, events: ShiftEvent[], now: Timestamp): Activities {
  const stops = listShiftStops(shift, events, now);
  const breaks = listBreaks(events, findWorkEnd(shift, events) ?? now);
  const waiting = stops.flatMap(getWaitingIntervals);
  const handling = stops.flatMap(getHandlingIntervals);
  const stopIntervals = stops.map(({ startAt, endAt }) => ({ startAt, endAt }));
  return {
    travel: listTravelIntervals(shift, events, now),
    handling: subtractIntervals(handling, breaks),
    waiting: subtractIntervals(waiting, breaks),
    atStop: subtractIntervals(stopIntervals, [...breaks, ...waiting, ...handling]),
    break: breaks,
  };
}
