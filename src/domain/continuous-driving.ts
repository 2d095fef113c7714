import type { WorkBounds } from './shift';
import type { ShiftEvent } from './shift-event';
import { findWorkEnd, listBreaks } from './shift-totals';
import { listStops } from './stops';
import {
  getDurationMs,
  getEarliest,
  getElapsedMs,
  getLatest,
  hasDuration,
  MINUTE_MS,
  roundToMinutes,
  type TimeInterval,
  type Timestamp,
} from './time';

interface ContinuousDriving {
  /** Travel time since interruptions last totalled 30 minutes. */
  currentMinutes: number;
  maxMinutes: number;
  /** How much longer the current interruption, or the next one, must last to reset `currentMinutes`. */
  minutesUntilReset: number;
}

const MIN_INTERRUPTION_MS = 10 * MINUTE_MS;
const RESET_INTERRUPTION_MS = 30 * MINUTE_MS;

/** Travel is time on duty that is neither a break nor at a stop. Unfinished work counts until `now`. */
export function listTravelIntervals(shift: WorkBounds, events: ShiftEvent[], now: Timestamp): TimeInterval[] {
  const workEnd = findWorkEnd(shift, events);
  const until = workEnd ?? now;
  const interruptions = [...listBreaks(events, until), ...listStops(events, workEnd === null ? now : null)];
  interruptions.sort((first, second) => getElapsedMs(second.startAt, first.startAt));

  const intervals: TimeInterval[] = [];
  let startAt = shift.startedAt;
  for (const interruption of interruptions) {
    intervals.push({ startAt, endAt: getEarliest(interruption.startAt, until) });
    startAt = getLatest(startAt, interruption.endAt);
  }
  intervals.push({ startAt, endAt: until });
  return intervals.filter(hasDuration);
}

/** Interruptions of 10 minutes or more accumulate, and reset the count when they total 30 minutes. */
export function computeContinuousDriving(
  shift: WorkBounds,
  events: ShiftEvent[],
  now: Timestamp,
): ContinuousDriving {
  const until = findWorkEnd(shift, events) ?? now;
  const intervals = listTravelIntervals(shift, events, now);
  let drivingMs = 0;
  let maxDrivingMs = 0;
  let totalInterruptionMs = 0;
  let untilResetMs = 0;

  for (const [index, interval] of intervals.entries()) {
    drivingMs += getDurationMs(interval);
    maxDrivingMs = Math.max(maxDrivingMs, drivingMs);

    const interruptionMs = getElapsedMs(interval.endAt, intervals[index + 1]?.startAt ?? until);
    const requiredMs = Math.max(MIN_INTERRUPTION_MS, RESET_INTERRUPTION_MS - totalInterruptionMs);
    untilResetMs = Math.max(0, requiredMs - interruptionMs);
    if (untilResetMs === 0) {
      drivingMs = 0;
      totalInterruptionMs = 0;
    } else if (interruptionMs >= MIN_INTERRUPTION_MS) {
      totalInterruptionMs += interruptionMs;
    }
  }
  return {
    currentMinutes: roundToMinutes(drivingMs),
    maxMinutes: roundToMinutes(maxDrivingMs),
    minutesUntilReset: Math.ceil(untilResetMs / MINUTE_MS),
  };
}
