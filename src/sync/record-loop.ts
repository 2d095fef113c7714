import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserDatabase } from '@/database/local-store';
import { writeAndDeleteUnusedPhotos } from '@/database/photos';
import { deleteExpiredRecords } from '@/database/pruning';
import { hasWaitingItems, requeueFailedItems } from '@/database/queue';
import type { SyncKind } from '@/database/sync-operation';
import { enqueueTrackPoints, listShiftIdsWithPointsToEnqueue } from '@/database/track-points';
import { type AppErrorCode, getErrorCode } from '@/errors';

import { downloadChanges } from './download';
import { createRetryLoop, type RetryLoop } from './retry-loop';
import type { SyncDependencies } from './sync-dependencies';
import { selectNextBatch, uploadBatch } from './upload';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last attempt failed. */
  errorCode: AppErrorCode | null;
}

/** Uploads the queue, and then downloads if that was requested. One loop does both, so they never overlap. */
interface RecordLoop extends RetryLoop {
  status: StoreApi<SyncStatus>;
  requestDownload: () => void;
  /** Takes effect at the start of the next run, so that no rejection is still in flight. */
  requestRequeue: () => void;
}

const REPORT_LIST_KINDS: SyncKind[] = [
  'shift.start',
  'shift.update',
  'shift.close',
  'shift.closeManually',
  'correction.create',
  'event.delete',
];

export function createRecordLoop(dependencies: SyncDependencies): RecordLoop {
  const { api, session, crashReporter, photoStore, onReportsChanged } = dependencies;
  const status = createStore<SyncStatus>(() => ({ isSyncing: false, errorCode: null }));
  let downloadRequestCount = 0;
  let completedDownloadRequestCount = 0;
  let isRequeueRequested = false;

  async function uploadQueue(db: UserDatabase): Promise<void> {
    if (isRequeueRequested) db.write(() => requeueFailedItems(db));
    isRequeueRequested = false;

    while (session.isSignedIn(db.userId) && hasWaitingItems(db)) {
      const batch = selectNextBatch(db);
      await uploadBatch(api, db, batch);
      if (batch.some(({ operation }) => REPORT_LIST_KINDS.includes(operation.kind))) onReportsChanged();
    }
  }

  async function download(db: UserDatabase): Promise<void> {
    const requestCount = downloadRequestCount;
    await session.refreshAccount();
    if (session.isSignedIn(db.userId) && session.state.getState().status === 'member')
      await downloadChanges(api, db);
    await session.renewTokenIfDue();
    if (!hasWaitingItems(db)) completedDownloadRequestCount = requestCount;
  }

  // Tracking enqueues points every minute. The last ones remain when the server or a sign-in stops it.
  function enqueueRemainingPoints(db: UserDatabase): void {
    for (const shiftId of listShiftIdsWithPointsToEnqueue(db))
      db.write(() => enqueueTrackPoints(db, shiftId));
  }

  async function exchangeRecords(db: UserDatabase): Promise<void> {
    await uploadQueue(db);
    while (session.isSignedIn(db.userId) && completedDownloadRequestCount < downloadRequestCount) {
      enqueueRemainingPoints(db);
      writeAndDeleteUnusedPhotos(db, photoStore, () => deleteExpiredRecords(db));
      await uploadQueue(db);
      await download(db);
    }
  }

  const loop = createRetryLoop(async () => {
    const db = session.findSignedInDatabase();
    if (!db) return;
    status.setState({ isSyncing: true });
    try {
      await exchangeRecords(db);
      status.setState({ isSyncing: false, errorCode: null });
    } catch (error) {
      status.setState({ isSyncing: false, errorCode: getErrorCode(error) });
      throw error;
    }
  }, crashReporter);

  return {
    ...loop,
    status,
    requestDownload: () => {
      downloadRequestCount += 1;
    },
    requestRequeue: () => {
      isRequeueRequested = true;
    },
  };
}
