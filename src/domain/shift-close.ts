import type { Shift } from './shift';
import { listActiveEvents, type ShiftEvent } from './shift-event';
import { getElapsedMs, HOUR_MS, MINUTE_MS, type Timestamp } from './time';

type ManualCloseError = 'time_in_future' | 'end_before_last_event';

const RESUME_WINDOW_MS = 60 * MINUTE_MS;
const LONG_SHIFT_MS = 13 * HOUR_MS;
const LONG_IDLE_MS = 6 * HOUR_MS;

export function canResumeWork(endEvent: ShiftEvent, now: Timestamp): boolean {
  return getElapsedMs(endEvent.at, now) <= RESUME_WINDOW_MS;
}

export function getEarliestEndTime(shift: Pick<Shift, 'startedAt'>, events: ShiftEvent[]): Timestamp {
  return listActiveEvents(events).at(-1)?.at ?? shift.startedAt;
}

export function findManualCloseError(
  shift: Pick<Shift, 'startedAt'>,
  events: ShiftEvent[],
  endedAt: Timestamp,
  now: Timestamp,
): ManualCloseError | null {
  if (endedAt > now) return 'time_in_future';
  return endedAt < getEarliestEndTime(shift, events) ? 'end_before_last_event' : null;
}

/** A long shift, or one without a recent event, suggests that the driver forgot End work. */
export function isEndOverdue(shift: Pick<Shift, 'startedAt'>, events: ShiftEvent[], now: Timestamp): boolean {
  return (
    getElapsedMs(shift.startedAt, now) >= LONG_SHIFT_MS ||
    getElapsedMs(getEarliestEndTime(shift, events), now) >= LONG_IDLE_MS
  );
}
