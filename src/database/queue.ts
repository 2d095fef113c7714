import { and, asc, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { AppErrorCode } from '@/errors';

import type { UserDatabase } from './local-store';
import { queueItemsTable } from './schema';
import type { SyncOperation } from './sync-operation';

export type QueueItem = typeof queueItemsTable.$inferSelect;

function findGroupKey({ kind, payload }: SyncOperation): string | null {
  if (kind === 'trackPoints.append') return payload.shiftId;
  return kind === 'event.create' || kind === 'event.update' ? payload.id : null;
}

/** Call it in the transaction that writes the record. Within a shift, `recordId` is the shift's id. */
export function enqueueOperation(db: UserDatabase, recordId: string, operation: SyncOperation): void {
  const clientId = db.generateId();
  db.sqlite
    .insert(queueItemsTable)
    .values({
      clientId,
      userId: db.userId,
      recordId,
      operation,
      groupKey: findGroupKey(operation) ?? clientId,
      pointCount: operation.kind === 'trackPoints.append' ? operation.payload.points.length : 0,
      createdAt: db.clock.now(),
    })
    .run();
}

/** Returns the oldest items that have not failed. */
export function listWaitingItems(db: UserDatabase, maxCount: number): QueueItem[] {
  return db.sqlite
    .select()
    .from(queueItemsTable)
    .where(and(eq(queueItemsTable.userId, db.userId), isNull(queueItemsTable.errorCode)))
    .orderBy(asc(queueItemsTable.sequence))
    .limit(maxCount)
    .all();
}

export function hasWaitingItems(db: UserDatabase): boolean {
  return listWaitingItems(db, 1).length > 0;
}

export function dequeueItems(db: UserDatabase, clientIds: string[]): void {
  db.sqlite.delete(queueItemsTable).where(inArray(queueItemsTable.clientId, clientIds)).run();
}

export function markItemFailed(db: UserDatabase, clientId: string, errorCode: AppErrorCode): void {
  db.sqlite.update(queueItemsTable).set({ errorCode }).where(eq(queueItemsTable.clientId, clientId)).run();
}

/** The items keep their sequence numbers, so they are sent in their original order. */
export function requeueFailedItems(db: UserDatabase): void {
  db.sqlite
    .update(queueItemsTable)
    .set({ errorCode: null })
    .where(and(eq(queueItemsTable.userId, db.userId), isNotNull(queueItemsTable.errorCode)))
    .run();
}
