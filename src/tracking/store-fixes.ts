import { findLastTrackPoint, insertTrackPoints } from '@/database/track-points';
import { type LocationFix, shouldStoreFix, type TrackPoint } from '@/domain/sampling';

import type { TrackedShift } from './tracked-shift';

/** Stores the fixes that pass sampling, and returns their count. It reads only the shift's last point. */
export function storeFixes({ db, shift }: TrackedShift, fixes: LocationFix[]): number {
  const now = db.clock.now();
  const lastStoredPoint = findLastTrackPoint(db, shift.id);
  const points: TrackPoint[] = [];
  for (const fix of fixes) {
    const lastPoint = points.at(-1) ?? lastStoredPoint;
    if (shouldStoreFix(fix, { startedAt: shift.startedAt, now, lastPoint })) points.push(fix);
  }
  // Not in `db.write`, which would run every mounted local query again for each point.
  insertTrackPoints(db, shift.id, points, { isEnqueued: false });
  return points.length;
}
