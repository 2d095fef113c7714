/** UTC in the format of `Date.toISOString()`, so string order is time order. */
export type Timestamp = string;

export interface TimeInterval {
  startAt: Timestamp;
  endAt: Timestamp;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function addMs(at: Timestamp, durationMs: number): Timestamp {
  return toTimestamp(Date.parse(at) + durationMs);
}

export function getElapsedMs(startAt: Timestamp, endAt: Timestamp): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

export function getEarliest(first: Timestamp, second: Timestamp): Timestamp {
  return first < second ? first : second;
}

export function getLatest(first: Timestamp, second: Timestamp): Timestamp {
  return first > second ? first : second;
}

/** Returns 0 when `endAt` precedes `startAt`, which a clock set back can cause. */
export function getDurationMs({ startAt, endAt }: TimeInterval): number {
  return Math.max(0, getElapsedMs(startAt, endAt));
}

export function hasDuration(interval: TimeInterval): boolean {
  return getDurationMs(interval) > 0;
}

/** Rounds down, as a running timer does. */
export function countWholeMinutes(startAt: Timestamp, endAt: Timestamp): number {
  return Math.floor(getDurationMs({ startAt, endAt }) / MINUTE_MS);
}

/** Returns the parts of `intervals` that are within `window`. */
export function clipIntervals(window: TimeInterval, intervals: TimeInterval[]): TimeInterval[] {
  return intervals
    .map(({ startAt, endAt }) => ({
      startAt: getLatest(startAt, window.startAt),
      endAt: getEarliest(endAt, window.endAt),
    }))
    .filter(hasDuration);
}

/** Returns how much of `window` the non-overlapping `intervals` cover. */
export function sumOverlapMs(window: TimeInterval, intervals: TimeInterval[]): number {
  return clipIntervals(window, intervals).reduce((totalMs, overlap) => totalMs + getDurationMs(overlap), 0);
}

/** Stable: records with an equal `at` keep their order. */
export function sortByTime<T extends { at: Timestamp }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => getElapsedMs(second.at, first.at));
}
