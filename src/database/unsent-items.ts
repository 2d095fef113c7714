import { and, asc, countDistinct, eq, getTableColumns, isNotNull, isNull, min, sum } from 'drizzle-orm';

import type { Shift } from '@/domain/shift';
import type { AppErrorCode } from '@/errors';

import type { UserDatabase } from './local-store';
import { type LabelledPhoto, listUnsentPhotos } from './photos';
import type { QueueItem } from './queue';
import { queueItemsTable } from './schema';
import { findShift } from './shifts';

export interface FailedGroup {
  /** `null` for a roll-call or an inspection outside a shift. */
  shift: Shift | null;
  /** The first item's code. The later items usually failed as its consequence. */
  errorCode: AppErrorCode;
  items: QueueItem[];
}

/** The items of one `groupKey` are merged into the first, whose `pointCount` is their total. */
export interface UnsentItems {
  waiting: QueueItem[];
  failedGroups: FailedGroup[];
  photos: LabelledPhoto[];
}

function groupFailedItems(db: UserDatabase, items: QueueItem[]): FailedGroup[] {
  const groupsByRecordId = new Map<string, FailedGroup>();
  for (const item of items) {
    const { recordId, errorCode } = item;
    if (errorCode === null) continue;
    const group = groupsByRecordId.get(recordId) ?? { shift: findShift(db, recordId), errorCode, items: [] };
    group.items.push(item);
    groupsByRecordId.set(recordId, group);
  }
  return [...groupsByRecordId.values()];
}

// The subquery keeps the operations, which are large, out of the grouping.
function listMergedItems(db: UserDatabase): QueueItem[] {
  const groups = db.sqlite
    .select({
      firstSequence: min(queueItemsTable.sequence).as('first_sequence'),
      pointCount: sum(queueItemsTable.pointCount).mapWith(Number).as('total_point_count'),
    })
    .from(queueItemsTable)
    .where(eq(queueItemsTable.userId, db.userId))
    .groupBy(queueItemsTable.groupKey, isNull(queueItemsTable.errorCode))
    .as('item_groups');
  return db.sqlite
    .select({ ...getTableColumns(queueItemsTable), pointCount: groups.pointCount })
    .from(groups)
    .innerJoin(queueItemsTable, eq(queueItemsTable.sequence, groups.firstSequence))
    .orderBy(asc(queueItemsTable.sequence))
    .all();
}

export function getUnsentItems(db: UserDatabase): UnsentItems {
  const items = listMergedItems(db);
  return {
    waiting: items.filter(({ errorCode }) => errorCode === null),
    failedGroups: groupFailedItems(db, items),
    photos: listUnsentPhotos(db),
  };
}

export function countUnsentItems(db: UserDatabase): number {
  const row = db.sqlite
    .select({ itemCount: countDistinct(queueItemsTable.groupKey) })
    .from(queueItemsTable)
    .where(eq(queueItemsTable.userId, db.userId))
    .get();
  return (row?.itemCount ?? 0) + listUnsentPhotos(db).length;
}

/** Returns the code of the shift's first failed item. */
export function findShiftRejection(db: UserDatabase, shiftId: string): AppErrorCode | null {
  const row = db.sqlite
    .select({ errorCode: queueItemsTable.errorCode })
    .from(queueItemsTable)
    .where(and(eq(queueItemsTable.recordId, shiftId), isNotNull(queueItemsTable.errorCode)))
    .orderBy(asc(queueItemsTable.sequence))
    .limit(1)
    .get();
  return row?.errorCode ?? null;
}

/** `recordId` is the id of a shift, a pre-duty roll-call or an inspection. */
export function isRecordSent(db: UserDatabase, recordId: string): boolean {
  const row = db.sqlite
    .select({ sequence: queueItemsTable.sequence })
    .from(queueItemsTable)
    .where(eq(queueItemsTable.recordId, recordId))
    .limit(1)
    .get();
  return row === undefined;
}

/** The ids of the shifts, roll-calls and inspections that have an unsent item or photo. */
export function getUnsentRecordIds(db: UserDatabase): Set<string> {
  const rows = db.sqlite.selectDistinct({ recordId: queueItemsTable.recordId }).from(queueItemsTable).all();
  return new Set([
    ...rows.map(({ recordId }) => recordId),
    ...listUnsentPhotos(db).map(({ inspectionId }) => inspectionId),
  ]);
}

export function isReportSynced(shift: Shift, unsentRecordIds: Set<string>): boolean {
  return !unsentRecordIds.has(shift.id) && !unsentRecordIds.has(shift.inspectionId);
}

export function listUnsentStartShiftIds(db: UserDatabase): string[] {
  return db.sqlite
    .select({ recordId: queueItemsTable.recordId })
    .from(queueItemsTable)
    .where(eq(queueItemsTable.kind, 'shift.start'))
    .all()
    .map(({ recordId }) => recordId);
}
