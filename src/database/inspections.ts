import { and, desc, eq } from 'drizzle-orm';

import type { Inspection } from '@/domain/inspection';

import type { UserDatabase } from './local-store';
import { inspectionsTable } from './schema';

const RECENT_INSPECTION_COUNT = 10;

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

/** Newest first. */
export function listRecentInspections(db: UserDatabase): Inspection[] {
  return db.sqlite
    .select({ record: inspectionsTable.record })
    .from(inspectionsTable)
    .where(eq(inspectionsTable.userId, db.userId))
    .orderBy(desc(inspectionsTable.at))
    .limit(RECENT_INSPECTION_COUNT)
    .all()
    .map(({ record }) => record);
}
