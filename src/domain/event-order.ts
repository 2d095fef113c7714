import { listActiveEvents, type ShiftEvent, type ShiftEventType } from './shift-event';
import { addMs, getLatest, MINUTE_MS, type Timestamp, toTimestamp } from './time';

export type EventOrderError =
  'event_outside_shift' | 'overlapping_breaks' | 'break_not_started' | 'event_during_break';

const TYPES_ALLOWED_ON_BREAK: ShiftEventType[] = ['breakEnd', 'refuel', 'incident'];

function findTransitionError(type: ShiftEventType, isOnBreak: boolean): EventOrderError | null {
  if (!isOnBreak) return type === 'breakEnd' ? 'break_not_started' : null;
  if (type === 'breakStart') return 'overlapping_breaks';
  return TYPES_ALLOWED_ON_BREAK.includes(type) ? null : 'event_during_break';
}

export function canRecordEvent(type: ShiftEventType, isOnBreak: boolean): boolean {
  return findTransitionError(type, isOnBreak) === null;
}

/** Returns the first rule that the undeleted events violate in time order. */
export function findEventOrderError(startedAt: Timestamp, events: ShiftEvent[]): EventOrderError | null {
  let isOnBreak = false;
  let previousType: ShiftEventType | null = null;

  for (const { type, at } of listActiveEvents(events)) {
    const isLateStart = type === 'start' && previousType !== null;
    if (at < startedAt || isLateStart || previousType === 'end') return 'event_outside_shift';

    const transitionError = findTransitionError(type, isOnBreak);
    if (transitionError) return transitionError;

    if (type === 'breakStart') isOnBreak = true;
    if (type === 'breakEnd') isOnBreak = false;
    previousType = type;
  }
  return null;
}

/** Dates a tap after every existing event, even when the phone's clock was set back. */
export function getNextEventTime(events: ShiftEvent[], now: Timestamp): Timestamp {
  return events.reduce((at, event) => getLatest(at, addMs(event.at, 1)), now);
}

/** A picker gives whole minutes while taps have seconds, so `pickedAt` moves after the taps of its minute. */
export function orderAfterSameMinute(pickedAt: Timestamp, precedingEvents: ShiftEvent[]): Timestamp {
  const nextMinuteAt = toTimestamp((Math.floor(Date.parse(pickedAt) / MINUTE_MS) + 1) * MINUTE_MS);
  return getNextEventTime(
    precedingEvents.filter(({ at }) => at < nextMinuteAt),
    pickedAt,
  );
}
