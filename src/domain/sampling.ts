import { computeHaversineM, type Coordinates, hasValidCoordinates } from './geo';
import { getElapsedMs, SECOND_MS, type Timestamp } from './time';

/** A raw GPS reading. */
export interface LocationFix extends Coordinates {
  at: Timestamp;
  accuracyM: number;
  speedKmh: number | null;
}

/** A fix that passed `shouldStoreFix`. */
export type TrackPoint = LocationFix;

interface SamplingContext {
  startedAt: Timestamp;
  now: Timestamp;
  lastPoint: TrackPoint | null;
}

const MAX_ACCURACY_M = 50;
const MAX_CLOCK_LEAD_MS = 60 * SECOND_MS;
const SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const SAMPLE_DISTANCE_M = 100;

export function isAccurateFix(fix: LocationFix, maxAccuracyM: number): boolean {
  return hasValidCoordinates(fix) && fix.accuracyM >= 0 && fix.accuracyM <= maxAccuracyM;
}

/** Ignores `speedKmh`, because some phones report 0 for a whole drive. */
export function shouldStoreFix(fix: LocationFix, { startedAt, now, lastPoint }: SamplingContext): boolean {
  if (!isAccurateFix(fix, MAX_ACCURACY_M)) return false;
  if (fix.at < startedAt || getElapsedMs(now, fix.at) > MAX_CLOCK_LEAD_MS) return false;
  if (lastPoint === null) return true;
  if (fix.at <= lastPoint.at) return false;
  return (
    getElapsedMs(lastPoint.at, fix.at) >= SAMPLE_INTERVAL_MS ||
    computeHaversineM(lastPoint, fix) >= SAMPLE_DISTANCE_M
  );
}
