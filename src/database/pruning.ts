import { and, eq, lt, notInArray } from 'drizzle-orm';

import { addMs, DAY_MS } from '@/domain/time';

import type { UserDatabase } from './local-store';
import { listUnsentPhotos } from './photos';
import { listLocalSummaries } from './reports';
import { inspectionsTable, queueItemsTable, rollCallsTable, shiftsTable } from './schema';

const RETENTION_MS = 90 * DAY_MS;

/** Deletes the synced records that are older than 90 days. A remaining shift keeps its checks. */
export function deleteExpiredRecords(db: UserDatabase): void {
  const expiredBefore = addMs(db.clock.now(), -RETENTION_MS);
  const unsentRecordIds = db.sqlite.select({ id: queueItemsTable.recordId }).from(queueItemsTable);

  db.sqlite
    .delete(shiftsTable)
    .where(
      and(
        eq(shiftsTable.userId, db.userId),
        lt(shiftsTable.endedAt, expiredBefore),
        notInArray(shiftsTable.id, unsentRecordIds),
      ),
    )
    .run();

  const referencedIds = [
    ...listLocalSummaries(db).flatMap((shift) => [
      shift.preRollCallId,
      shift.postRollCallId,
      shift.inspectionId,
    ]),
    ...listUnsentPhotos(db).map(({ inspectionId }) => inspectionId),
  ].filter((id) => id !== null);

  for (const table of [rollCallsTable, inspectionsTable]) {
    db.sqlite
      .delete(table)
      .where(
        and(
          eq(table.userId, db.userId),
          lt(table.at, expiredBefore),
          notInArray(table.id, unsentRecordIds),
          notInArray(table.id, referencedIds),
        ),
      )
      .run();
  }
}
