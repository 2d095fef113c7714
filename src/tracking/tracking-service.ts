import { deleteLivePosition } from '@/api/generated';
import { markShiftClosedOnServer, saveShiftWithRoute } from '@/database/shifts';
import { enqueueTrackPoints, findLastTrackPoint } from '@/database/track-points';
import type { LocationFix } from '@/domain/sampling';
import { getElapsedMs, SECOND_MS, type Timestamp } from '@/domain/time';
import { createSerialTask } from '@/sync/serial-task';

import { isNearInTime, isUsablePosition, locatePendingEvents } from './event-location';
import { sendLivePosition } from './live-position';
import { createLocationControl, type LocationControl } from './location-control';
import { storeFixes } from './store-fixes';
import { findTrackedShift } from './tracked-shift';
import type { TrackingDependencies } from './tracking-dependencies';

/** No promise here rejects, except that of `requestAccess`. */
export interface TrackingService extends LocationControl {
  /** The location task's handler. It needs no React tree and no timer, so it works in a headless launch. */
  handleFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Call it on an interval while the app is open. It updates the distance, and runs a checkpoint if due. */
  handleTick: () => Promise<void>;
  /** Attaches a fix to each event that waits for one, and then flushes. */
  locateEvents: () => Promise<void>;
  clearLivePosition: () => Promise<void>;
}

interface Checkpoint {
  shiftId: string;
  at: Timestamp;
  hadFix: boolean;
}

const CHECKPOINT_INTERVAL_MS = 60 * SECOND_MS;

export function createTrackingService(dependencies: TrackingDependencies): TrackingService {
  const { api, session, sync, clock, location, crashReporter } = dependencies;
  const control = createLocationControl(dependencies);
  let latestFix: { shiftId: string; fix: LocationFix } | null = null;
  let lastCheckpoint: Checkpoint | null = null;
  let isDistanceStale = false;

  function findLatestFix(shiftId: string): LocationFix | null {
    return latestFix?.shiftId === shiftId ? latestFix.fix : null;
  }

  async function pushLivePosition(): Promise<void> {
    const tracked = findTrackedShift(session);
    if (!tracked || !session.isSignedIn(tracked.db.userId)) return;
    const { db, shift } = tracked;
    const fix = findLatestFix(shift.id) ?? findLastTrackPoint(db, shift.id);

    if (fix && (await sendLivePosition(api, tracked, fix)) === 'shiftClosed') {
      db.write(() => markShiftClosedOnServer(db, shift.id));
      await sync.synchronize();
    }
  }

  // The first fix makes a checkpoint due, so that the manager sees a marker at once.
  function isCheckpointDue({ shiftId, at, hadFix }: Checkpoint): boolean {
    if (lastCheckpoint?.shiftId !== shiftId || lastCheckpoint.hadFix !== hadFix) return true;
    // The elapsed time is negative after the clock was set back.
    return Math.abs(getElapsedMs(lastCheckpoint.at, at)) >= CHECKPOINT_INTERVAL_MS;
  }

  /** A checkpoint recomputes the distance, enqueues the new points, flushes, and sends the live position. */
  async function runCheckpointIfDue(): Promise<void> {
    const tracked = findTrackedShift(session);
    if (!tracked) return;
    const { db, shift } = tracked;
    const checkpoint = { shiftId: shift.id, at: clock.now(), hadFix: findLatestFix(shift.id) !== null };
    if (!isCheckpointDue(checkpoint)) return;
    lastCheckpoint = checkpoint;

    db.write(() => {
      saveShiftWithRoute(db, shift);
      enqueueTrackPoints(db, shift.id);
    });
    await control.checkAccess();
    // The server ignores a position until it has the shift.
    await sync.uploadRecords();
    await Promise.all([pushLivePosition(), sync.uploadAttachments()]);
  }

  async function handleFixes(fixes: LocationFix[]): Promise<void> {
    const tracked = findTrackedShift(session);
    if (!tracked) return control.reconcile();

    const fix = fixes
      .filter((candidate) => isUsablePosition(candidate) && isNearInTime(candidate.at, clock.now()))
      .at(-1);
    if (fix) latestFix = { shiftId: tracked.shift.id, fix };
    if (storeFixes(tracked, fixes) > 0) isDistanceStale = true;
    await runCheckpointIfDue();
  }

  async function handleTick(): Promise<void> {
    const tracked = findTrackedShift(session);
    if (tracked && isDistanceStale) tracked.db.write(() => saveShiftWithRoute(tracked.db, tracked.shift));
    isDistanceStale = false;
    await runCheckpointIfDue();
  }

  const eventLocator = createSerialTask(async () => {
    const db = session.findSignedInDatabase();
    if (db) await locatePendingEvents(db, location, findLatestFix);
  }, crashReporter.reportError);

  return {
    ...control,
    handleFixes: (fixes) => handleFixes(fixes).catch(crashReporter.reportError),
    handleTick: () => handleTick().catch(crashReporter.reportError),
    locateEvents: () => eventLocator.run().then(sync.flush),
    // A failure is harmless, because the server also deletes the position when it receives the close.
    clearLivePosition: async () => {
      await deleteLivePosition({ client: api, throwOnError: false });
    },
  };
}
