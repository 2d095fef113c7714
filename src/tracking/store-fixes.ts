import { findLastTrackPoint, insertTrackPoints } from '@/database/track-points';
import { type LocationFix, shouldStoreFix, type TrackPoint } from '@/domain/sampling';
import { getElapsedMs, MINUTE_MS } from '@/domain/time';

import { markLocationRestricted, type TrackedShift } from './tracked-shift';

// Sampling accepts a fix that is up to a minute ahead of the clock.
const MAX_CLOCK_LAG_MS = 2 * MINUTE_MS;

/** Stores the fixes that pass sampling, and returns their count. It reads only the shift's last point. */
export function storeFixes(tracked: TrackedShift, fixes: LocationFix[]): number {
  const { db, shift } = tracked;
  const now = db.clock.now();
  const lastStoredPoint = findLastTrackPoint(db, shift.id);

  // After the clock is set back, sampling discards every fix until it catches up, which may be never.
  const clockLagMs = getElapsedMs(now, lastStoredPoint?.at ?? shift.startedAt);
  if (clockLagMs > MAX_CLOCK_LAG_MS && !shift.locationRestricted) markLocationRestricted(tracked);

  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    const lastPoint = points.at(-1) ?? lastStoredPoint;
    if (shouldStoreFix(fix, { startedAt: shift.startedAt, now, lastPoint })) points.push(fix);
  }
  // Not in `db.write`, which would run every mounted local query again for each point.
  insertTrackPoints(db, shift.id, points, { isEnqueued: false });
  return points.length;
}
