import { and, eq, gte } from 'drizzle-orm';

import type { Inspection } from '@/domain/inspection';
import { MAX_CHECK_AGE_MS } from '@/domain/start-checks';
import { addMs } from '@/domain/time';

import type { UserDatabase } from './local-store';
import { inspectionsTable } from './schema';

export function upsertInspection(db: UserDatabase, record: Inspection): void {
  db.sqlite
    .insert(inspectionsTable)
    .values({ id: record.id, userId: db.userId, record })
    .onConflictDoUpdate({ target: inspectionsTable.id, set: { record } })
    .run();
}

export function getInspection(db: UserDatabase, inspectionId: string): Inspection {
  const row = db.sqlite
    .select({ record: inspectionsTable.record })
    .from(inspectionsTable)
    .where(and(eq(inspectionsTable.userId, db.userId), eq(inspectionsTable.id, inspectionId)))
    .get();
  if (!row) throw new Error(`inspectionId=${inspectionId} is not in the local database`);
  return row.record;
}

/** Returns the inspections that are recent enough to serve a start. */
export function listRecentInspections(db: UserDatabase): Inspection[] {
  const earliestAt = addMs(db.clock.now(), -MAX_CHECK_AGE_MS);
  return db.sqlite
    .select({ record: inspectionsTable.record })
    .from(inspectionsTable)
    .where(and(eq(inspectionsTable.userId, db.userId), gte(inspectionsTable.at, earliestAt)))
    .all()
    .map(({ record }) => record);
}
