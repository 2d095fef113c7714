import { and, desc, eq, gte, inArray, or, type SQL } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import type { RollCall } from '@/domain/roll-call';
import type { Shift } from '@/domain/shift';
import { MAX_CHECK_AGE_MS } from '@/domain/start-checks';
import { addMs, sortByTime } from '@/domain/time';

import type { UserDatabase } from './local-store';
import { rollCallsTable } from './schema';

const SEARCHED_ROLL_CALL_COUNT = 20;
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

/** Returns the roll-calls that are recent enough to serve or block a start. */
export function listRecentRollCalls(db: UserDatabase): RollCall[] {
  const earliestAt = addMs(db.clock.now(), -MAX_CHECK_AGE_MS);
  return selectRollCalls(db, and(eq(rollCallsTable.userId, db.userId), gte(rollCallsTable.at, earliestAt)));
}

/** Most recent first. */
export function listRecentCheckerNames(db: UserDatabase): string[] {
  const rows = db.sqlite
    .select({ record: rollCallsTable.record })
    .from(rollCallsTable)
    .where(eq(rollCallsTable.userId, db.userId))
    .orderBy(desc(rollCallsTable.at))
    .limit(SEARCHED_ROLL_CALL_COUNT)
    .all();
  return uniq(rows.map(({ record }) => record.checkerName)).slice(0, RECENT_CHECKER_COUNT);
}
