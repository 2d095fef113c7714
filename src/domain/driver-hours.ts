import type { HourLimits } from './company';
import { computeContinuousDriving } from './continuous-driving';
import type { Shift } from './shift';
import { findEndEvent, listActiveEvents, type ShiftEvent } from './shift-event';
import { findUnfinishedBreak } from './shift-totals';
import { listStops } from './stops';
import { addMs, MINUTE_MS, type Timestamp } from './time';

export type HourReminderKind = 'continuousDriving' | 'dutySpan';

/** `null` means that the reminder does not apply now. */
export type HourReminderTimes = Record<HourReminderKind, Timestamp | null>;

interface NextStartTimes {
  earliestAt: Timestamp | null;
  recommendedAt: Timestamp | null;
}

export const BREAK_REMINDER_LEAD_MINUTES = 30;
export const NO_HOUR_REMINDERS: HourReminderTimes = { continuousDriving: null, dutySpan: null };

function addLimit(at: Timestamp, limitMinutes: number | null): Timestamp | null {
  return limitMinutes === null ? null : addMs(at, limitMinutes * MINUTE_MS);
}

function getBreakReminderTime(
  shift: Shift,
  events: ShiftEvent[],
  limitMinutes: number | null,
): Timestamp | null {
  const lastEventAt = listActiveEvents(events).at(-1)?.at ?? shift.startedAt;
  const isAtStop = listStops(events, lastEventAt).some((stop) => stop.isCurrent);
  if (limitMinutes === null || isAtStop || findUnfinishedBreak(events)) return null;

  const { currentMinutes } = computeContinuousDriving(shift, events, lastEventAt);
  return addLimit(lastEventAt, limitMinutes - currentMinutes - BREAK_REMINDER_LEAD_MINUTES);
}

/** The times depend only on the records, so they stay valid until the next event. */
export function getHourReminderTimes(
  shift: Shift,
  events: ShiftEvent[],
  dutyStartAt: Timestamp,
  limits: HourLimits,
): HourReminderTimes {
  if (findEndEvent(events)) return NO_HOUR_REMINDERS;
  return {
    continuousDriving: getBreakReminderTime(shift, events, limits.continuousDrivingMinutes),
    dutySpan: addLimit(dutyStartAt, getDutySpanLimitMinutes(limits)),
  };
}

export function getDutySpanLimitMinutes(limits: HourLimits): number | null {
  return limits.dutySpanMinutes ?? limits.maxDutySpanMinutes;
}

export function getNextStartTimes(dutyEndAt: Timestamp, limits: HourLimits): NextStartTimes {
  return {
    earliestAt: addLimit(dutyEndAt, limits.minRestMinutes),
    recommendedAt: addLimit(dutyEndAt, limits.targetRestMinutes),
  };
}
