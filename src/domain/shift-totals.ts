import type { Shift, WorkBounds } from './shift';
import { findEndEvent, listActiveEvents, type ShiftEvent } from './shift-event';
import { getDurationMs, roundToMinutes, sumOverlapMs, type TimeInterval, type Timestamp } from './time';

type ShiftProgress = Pick<Shift, 'state' | 'endedAt' | 'breakMinutes'>;

/** Returns when work ended, also while the shift still waits for its post-duty roll-call. */
export function findWorkEnd(shift: Pick<Shift, 'manualClose'>, events: ShiftEvent[]): Timestamp | null {
  return findEndEvent(events)?.at ?? shift.manualClose?.endedAt ?? null;
}

function listBreakEvents(events: ShiftEvent[]): ShiftEvent[] {
  return listActiveEvents(events).filter(({ type }) => type === 'breakStart' || type === 'breakEnd');
}

export function findUnfinishedBreak(events: ShiftEvent[]): ShiftEvent | null {
  const lastEvent = listBreakEvents(events).at(-1);
  return lastEvent?.type === 'breakStart' ? lastEvent : null;
}

/** An unfinished break lasts until `until`. */
export function listBreaks(events: ShiftEvent[], until: Timestamp): TimeInterval[] {
  return listBreakEvents(events).flatMap((event, index, breakEvents) =>
    event.type === 'breakStart' ? [{ startAt: event.at, endAt: breakEvents[index + 1]?.at ?? until }] : [],
  );
}

function computeBreakMinutes(work: TimeInterval, events: ShiftEvent[]): number {
  return roundToMinutes(sumOverlapMs(work, listBreaks(events, work.endAt)));
}

/** While work goes on, `breakMinutes` counts finished breaks only. */
export function deriveShiftProgress(
  shift: Pick<Shift, 'startedAt' | 'postRollCallId' | 'manualClose'>,
  events: ShiftEvent[],
): ShiftProgress {
  const workEnd = findWorkEnd(shift, events);
  const lastBreakEventAt = listBreakEvents(events).at(-1)?.at ?? shift.startedAt;
  const breakMinutes = computeBreakMinutes(
    { startAt: shift.startedAt, endAt: workEnd ?? lastBreakEventAt },
    events,
  );

  if (shift.postRollCallId !== null || shift.manualClose !== null) {
    return { state: 'closed', endedAt: workEnd, breakMinutes };
  }
  return { state: findUnfinishedBreak(events) ? 'onBreak' : 'open', endedAt: null, breakMinutes };
}

/** Time on duty less breaks, so it includes loading and waiting. Unfinished work counts until `now`. */
export function computeDrivingMinutes(shift: WorkBounds, events: ShiftEvent[], now: Timestamp): number {
  const work = { startAt: shift.startedAt, endAt: findWorkEnd(shift, events) ?? now };
  return roundToMinutes(getDurationMs(work)) - computeBreakMinutes(work, events);
}
