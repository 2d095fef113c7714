import type { CalendarDate } from './calendar';
import {
  getDurationMs,
  getEarliest,
  getElapsedMs,
  getLatest,
  HOUR_MS,
  roundToMinutes,
  type TimeInterval,
  type Timestamp,
} from './time';

/** The times of one shift that bound its duty. For an unclosed shift, `endedAt` is the current time. */
export interface DutyTimes {
  date: CalendarDate;
  startedAt: Timestamp;
  endedAt: Timestamp;
  preRollCallAt: Timestamp;
  inspectionAt: Timestamp;
  postRollCallAt: Timestamp | null;
}

interface DutyInterval extends TimeInterval {
  date: CalendarDate;
}

/** One working day, from the first check to the post-duty roll-call. */
export interface Duty extends DutyInterval {
  spanMinutes: number;
}

// A shorter interval between two shifts of one date is part of the working day, not a rest period.
const MIN_DUTY_SEPARATION_MS = 9 * HOUR_MS;
// A later roll-call was saved after the driver went home, and its time cannot be corrected.
const MAX_POST_ROLL_CALL_DELAY_MS = 3 * HOUR_MS;

export function isPostRollCallLate(endedAt: Timestamp, rollCallAt: Timestamp): boolean {
  return getElapsedMs(endedAt, rollCallAt) > MAX_POST_ROLL_CALL_DELAY_MS;
}

function getDutyEnd({ endedAt, postRollCallAt }: DutyTimes): Timestamp {
  if (postRollCallAt === null || isPostRollCallLate(endedAt, postRollCallAt)) return endedAt;
  return getLatest(endedAt, postRollCallAt);
}

function getDutyInterval(times: DutyTimes, previousEndAt: Timestamp | null): DutyInterval {
  // An inspection serves all day, so one made for an earlier duty does not start this one.
  const checkTimes = [times.preRollCallAt, times.inspectionAt].filter(
    (at) => previousEndAt === null || at >= previousEndAt,
  );
  return {
    date: times.date,
    startAt: checkTimes.reduce(getEarliest, times.startedAt),
    endAt: getDutyEnd(times),
  };
}

function listDutyIntervals(shiftTimes: DutyTimes[]): DutyInterval[] {
  const intervals: DutyInterval[] = [];
  for (const times of shiftTimes) {
    const previous = intervals.at(-1);
    const interval = getDutyInterval(times, previous?.endAt ?? null);
    if (
      previous?.date === interval.date &&
      getElapsedMs(previous.endAt, interval.startAt) < MIN_DUTY_SEPARATION_MS
    ) {
      previous.endAt = getLatest(previous.endAt, interval.endAt);
    } else {
      intervals.push(interval);
    }
  }
  return intervals;
}

/** `shiftTimes` are one driver's shifts in start order. */
export function listDuties(shiftTimes: DutyTimes[]): Duty[] {
  return listDutyIntervals(shiftTimes).map((interval) => ({
    ...interval,
    spanMinutes: roundToMinutes(getDurationMs(interval)),
  }));
}
