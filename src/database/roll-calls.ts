import { desc, eq, inArray, or, type SQL } from 'drizzle-orm';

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

function selectRollCalls(db: UserDatabase, condition: SQL | undefined): RollCall[] {
  const rows = db.sqlite
    .select({ record: rollCallsTable.record })
    .from(rollCallsTable)
    .where(condition)
    .all();
  return rows.map(({ record }) => record);
}

export function findRollCall(db: UserDatabase, rollCallId: string): RollCall | null {
  return selectRollCalls(db, eq(rollCallsTable.id, rollCallId))[0] ?? null;
}

/** When two phones started from one pre-duty roll-call, its `shiftId` names only one of the shifts. */
export function listShiftRollCalls(db: UserDatabase, shift: Shift): RollCall[] {
  const rollCallIds = [shift.preRollCallId, shift.postRollCallId].filter((id) => id !== null);
  const condition = or(inArray(rollCallsTable.id, rollCallIds), eq(rollCallsTable.shiftId, shift.id));
  return sortByTime(selectRollCalls(db, condition));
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
