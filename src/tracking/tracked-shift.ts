import type { UserDatabase } from '@/database/local-store';
import { enqueueOperation } from '@/database/queue';
import { findShiftInProgress, saveShift } from '@/database/shifts';
import type { Shift } from '@/domain/shift';
import type { SessionStore } from '@/session/session-store';

export interface TrackedShift {
  db: UserDatabase;
  shift: Shift;
}

/** The one rule for when location is tracked. Call it again after each `await`: the result goes stale. */
export function findTrackedShift(session: SessionStore): TrackedShift | null {
  const state = session.state.getState();
  const canRecord = state.status === 'member' || (state.status === 'signedOut' && state.isShiftRecording);
  if (!canRecord) return null;

  const db = session.getUserDatabase();
  const shift = findShiftInProgress(db);
  return shift && { db, shift };
}

/** Records that the phone could not track part of the shift, so that its report says "route incomplete". */
export function markLocationRestricted({ db, shift }: TrackedShift): void {
  const payload = { shiftId: shift.id, locationRestricted: true } as const;
  db.write(() => {
    saveShift(db, { ...shift, locationRestricted: true, routeIncomplete: true });
    enqueueOperation(db, shift.id, { kind: 'shift.update', payload });
  });
}
