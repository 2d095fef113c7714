import type { UserDatabase } from '@/database/local-store';
import { getDutyTimes, listRecentDutyTimes } from '@/database/reports';
import { findUnclosedShift } from '@/database/shifts';
import { type Duty, listDuties } from '@/domain/duty-span';

/** Returns the duty of the unclosed shift, which ends at that shift's start, or else the last finished duty. */
export function findLatestDuty(db: UserDatabase): Duty | null {
  const shift = findUnclosedShift(db)?.shift;
  const unclosedTimes = shift ? [getDutyTimes(db, shift, shift.startedAt)] : [];
  return listDuties([...listRecentDutyTimes(db), ...unclosedTimes]).at(-1) ?? null;
}
