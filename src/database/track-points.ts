import { and, asc, between, desc, eq, not, type SQL } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { TrackPoint } from '@/domain/sampling';
import type { TimeInterval } from '@/domain/time';

import type { UserDatabase } from './local-store';
import { enqueueOperation } from './queue';
import { shiftsTable, trackPointsTable } from './schema';

export const MAX_POINTS_PER_BATCH = 500;

const POINT_COLUMNS = {
  at: trackPointsTable.at,
  lat: trackPointsTable.lat,
  lon: trackPointsTable.lon,
  accuracyM: trackPointsTable.accuracyM,
  speedKmh: trackPointsTable.speedKmh,
};
const IS_NOT_ENQUEUED = not(trackPointsTable.isEnqueued);

// `.all()` would inspect each column's type again for each of a shift's thousands of points.
function selectPoints(db: UserDatabase, shiftId: string, condition?: SQL): TrackPoint[] {
  return db.sqlite
    .select(POINT_COLUMNS)
    .from(trackPointsTable)
    .where(and(eq(trackPointsTable.shiftId, shiftId), condition))
    .orderBy(asc(trackPointsTable.at))
    .values()
    .map(([at, lat, lon, accuracyM, speedKmh]) => ({ at, lat, lon, accuracyM, speedKmh }));
}

export function listTrackPoints(db: UserDatabase, shiftId: string, interval?: TimeInterval): TrackPoint[] {
  return selectPoints(
    db,
    shiftId,
    interval && between(trackPointsTable.at, interval.startAt, interval.endAt),
  );
}

export function findLastTrackPoint(db: UserDatabase, shiftId: string): TrackPoint | null {
  const point = db.sqlite
    .select(POINT_COLUMNS)
    .from(trackPointsTable)
    .where(eq(trackPointsTable.shiftId, shiftId))
    .orderBy(desc(trackPointsTable.at))
    .limit(1)
    .get();
  return point ?? null;
}

/** Ignores a point whose time the shift already has. */
export function insertTrackPoints(
  db: UserDatabase,
  shiftId: string,
  points: TrackPoint[],
  { isEnqueued }: { isEnqueued: boolean },
): void {
  for (const batch of chunk(points, MAX_POINTS_PER_BATCH)) {
    const rows = batch.map((point) => ({ ...point, shiftId, isEnqueued }));
    db.sqlite.insert(trackPointsTable).values(rows).onConflictDoNothing().run();
  }
}

export function listShiftIdsWithPointsToEnqueue(db: UserDatabase): string[] {
  return db.sqlite
    .selectDistinct({ shiftId: trackPointsTable.shiftId })
    .from(trackPointsTable)
    .innerJoin(shiftsTable, eq(shiftsTable.id, trackPointsTable.shiftId))
    .where(and(IS_NOT_ENQUEUED, eq(shiftsTable.userId, db.userId)))
    .all()
    .map(({ shiftId }) => shiftId);
}

export function enqueueTrackPoints(db: UserDatabase, shiftId: string): void {
  for (const points of chunk(selectPoints(db, shiftId, IS_NOT_ENQUEUED), MAX_POINTS_PER_BATCH)) {
    enqueueOperation(db, shiftId, { kind: 'trackPoints.append', payload: { shiftId, points } });
  }
  db.sqlite
    .update(trackPointsTable)
    .set({ isEnqueued: true })
    .where(and(eq(trackPointsTable.shiftId, shiftId), IS_NOT_ENQUEUED))
    .run();
}
