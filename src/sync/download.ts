import type { ApiClient } from '@/api/api-client';
import { getReport, getSyncState, type GetSyncStateResponse as SyncState } from '@/api/generated';
import { getVerifiedBody } from '@/api/verified-body';
import { upsertInspection } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { hasWaitingItems } from '@/database/queue';
import { upsertReport } from '@/database/reports';
import { findRollCall, upsertRollCall } from '@/database/roll-calls';
import {
  findShift,
  findUnclosedShift,
  getShiftRevisions,
  markShiftClosedOnServer,
  saveShiftWithRoute,
  setShiftRevision,
} from '@/database/shifts';
import { isRecordSent } from '@/database/unsent-items';
import { updateUserState } from '@/database/users';
import type { Shift } from '@/domain/shift';

type ShiftReference = Pick<Shift, 'id' | 'state'>;

function storeSyncState(db: UserDatabase, state: SyncState): void {
  const { vehicles, inspectionItems, openDefects } = state;
  updateUserState(db, { vehicles, inspectionItems, openDefects });

  for (const rollCall of state.rollCalls) {
    // If the server rejected a start, only the phone knows that its roll-call is used.
    upsertRollCall(db, { ...rollCall, shiftId: findRollCall(db, rollCall.id)?.shiftId ?? rollCall.shiftId });
  }
  for (const inspection of state.inspections) {
    if (isRecordSent(db, inspection.id)) upsertInspection(db, inspection);
  }

  const unclosedShiftId = findUnclosedShift(db)?.shift.id;
  const serverCopy = state.shifts.find(({ id }) => id === unclosedShiftId);
  if (serverCopy?.state === 'closed') markShiftClosedOnServer(db, serverCopy.id);
}

/** Today needs a shift that the phone lacks if it is unclosed, is the last one, or counts toward today's hours. */
function listOutdatedShifts(db: UserDatabase, { shifts, rollCalls }: SyncState): SyncState['shifts'] {
  const localRevisions = getShiftRevisions(db);
  const recentShiftIds = [shifts.at(-1)?.id, ...rollCalls.map(({ shiftId }) => shiftId)];
  const outdatedShifts = shifts.filter(({ id, state, revision }) =>
    localRevisions.has(id)
      ? localRevisions.get(id) !== revision
      : state !== 'closed' || recentShiftIds.includes(id),
  );
  // Closed shifts come first, because the phone adopts an unclosed shift only while it has none.
  return outdatedShifts.sort(
    (first, second) => Number(second.state === 'closed') - Number(first.state === 'closed'),
  );
}

function canStoreServerCopy(db: UserDatabase, { id, state }: ShiftReference): boolean {
  const unclosedShiftId = findUnclosedShift(db)?.shift.id ?? id;
  return isRecordSent(db, id) && (state === 'closed' || unclosedShiftId === id);
}

async function downloadShift(api: ApiClient, db: UserDatabase, { id, state }: ShiftReference): Promise<void> {
  // The phone that records a shift already has its points. They are fetched once more after the close.
  const includeTrackPoints = state === 'closed' || findShift(db, id) === null;
  const response = await getReport({
    client: api,
    path: { shift_id: id },
    query: { includeTrackPoints },
  });
  const report = getVerifiedBody(response, 'shift');
  // The driver can have tapped, or started a shift, during the request.
  if (!canStoreServerCopy(db, report.shift)) return;

  db.write(() => {
    upsertReport(db, report);
    setShiftRevision(db, id, report.revision);
    // The running distance includes the points that the server does not have yet.
    if (report.shift.state !== 'closed') saveShiftWithRoute(db, report.shift);
  });
}

/**
 * Call it only between uploads: an item acknowledged during a download could be missing from the response,
 * which would then replace the newer local record. Repeat it if an item is waiting afterwards.
 */
export async function downloadChanges(api: ApiClient, db: UserDatabase): Promise<void> {
  const state = getVerifiedBody(await getSyncState({ client: api }), 'shifts');
  if (hasWaitingItems(db)) return;

  db.write(() => storeSyncState(db, state));
  for (const shift of listOutdatedShifts(db, state)) {
    if (canStoreServerCopy(db, shift)) await downloadShift(api, db, shift);
  }
}
