import { and, desc, eq, inArray } from 'drizzle-orm';

import type { RollCall } from '@/domain/roll-call';
import type { Shift } from '@/domain/shift';
import { sortByTime } from '@/domain/time';

import type { UserDatabase } from './local-store';
import { rollCallsTable } from './schema';

const RECENT_ROLL_CALL_COUNT = 20;
const RECENT_CHECKER_COUNT = 4;

export function upsertRollCall(db: UserDatabase, record: RollCall): void {
  db.sqlite
    .insert(rollCallsTable)
    .values({ id: record.id, userId: db.userId, record })
    .onConflictDoUpdate({ target: rollCallsTable.id, set: { record } })
    .run();
}

export function listRollCallsByIds(db: UserDatabase, rollCallIds: string[]): RollCall[] {
  const rows = db.sqlite
    .select({ record: rollCallsTable.record })
    .from(rollCallsTable)
    .where(and(eq(rollCallsTable.userId, db.userId), inArray(rollCallsTable.id, rollCallIds)))
    .all();
  return sortByTime(rows.map(({ record }) => record));
}

export function listShiftRollCalls(db: UserDatabase, { preRollCallId, postRollCallId }: Shift): RollCall[] {
  return listRollCallsByIds(db, postRollCallId === null ? [preRollCallId] : [preRollCallId, postRollCallId]);
}

/** Newest first. */
export function listRecentRollCalls(db: UserDatabase): RollCall[] {
  return db.sqlite
    .select({ record: rollCallsTable.record })
    .from(rollCallsTable)
    .where(eq(rollCallsTable.userId, db.userId))
    .orderBy(desc(rollCallsTable.at))
    .limit(RECENT_ROLL_CALL_COUNT)
    .all()
    .map(({ record }) => record);
}

export function listRecentCheckerNames(db: UserDatabase): string[] {
  const checkerNames = new Set(listRecentRollCalls(db).map(({ checkerName }) => checkerName));
  return [...checkerNames].slice(0, RECENT_CHECKER_COUNT);
}
