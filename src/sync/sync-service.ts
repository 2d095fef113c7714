import type { StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/api-error';
import { listUnsentPhotos, updatePhoto } from '@/database/photos';

import { listAddressLookups, lookUpAddress } from './address-lookup';
import { uploadPhoto } from './photo-upload';
import { createRecordLoop, type SyncStatus } from './record-loop';
import { createRetryLoop } from './retry-loop';
import type { SyncDependencies } from './sync-dependencies';

/** A failed request rejects none of these promises: the work stays queued, and `status` has the cause. */
export interface SyncService {
  status: StoreApi<SyncStatus>;
  uploadRecords: () => Promise<void>;
  /** Looks up pending addresses and uploads photos, and uploads the queue items that result. */
  uploadAttachments: () => Promise<void>;
  /** `uploadRecords` and `uploadAttachments`, in parallel. */
  flush: () => Promise<void>;
  /** Flushes, and downloads the account, the company's lists and changed shifts. It waits for no attachment. */
  synchronize: () => Promise<void>;
  retryFailedItems: () => Promise<void>;
  /** Off in a headless launch, where timers may not run and the location task flushes every minute instead. */
  setRetryEnabled: (isEnabled: boolean) => void;
}

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { api, session, crashReporter, photoStore } = dependencies;
  const recordLoop = createRecordLoop(dependencies);
  const addressLoop = createRetryLoop(lookUpAddresses, crashReporter);
  const photoLoop = createRetryLoop(uploadPhotos, crashReporter);

  async function lookUpAddresses(): Promise<void> {
    const db = session.findSignedInDatabase();
    if (!db) return;
    for (const lookup of listAddressLookups(db)) {
      if (!session.isSignedIn(db.userId)) return;
      await lookUpAddress(api, db, lookup);
      void recordLoop.run();
    }
    // A refused lookup is repeated with backoff until it succeeds or counts as failed.
    if (listAddressLookups(db).some(({ refusalCount }) => refusalCount > 0))
      throw new ApiError('address_not_found');
  }

  async function uploadPhotos(): Promise<void> {
    const db = session.findSignedInDatabase();
    if (!db) return;
    for (const photo of listUnsentPhotos(db).filter(({ errorCode }) => errorCode === null)) {
      if (!session.isSignedIn(db.userId)) return;
      await uploadPhoto(api, photoStore, db, photo);
      void recordLoop.run();
    }
  }

  async function uploadAttachments(): Promise<void> {
    await Promise.all([addressLoop.run(), photoLoop.run()]);
    await recordLoop.waitUntilIdle();
  }

  async function flush(): Promise<void> {
    await Promise.all([recordLoop.run(), uploadAttachments()]);
  }

  function synchronize(): Promise<void> {
    recordLoop.requestDownload();
    void uploadAttachments();
    return recordLoop.run();
  }

  async function retryFailedItems(): Promise<void> {
    const db = session.getUserDatabase();
    db.write(() => {
      for (const photo of listUnsentPhotos(db)) updatePhoto(db, photo, { errorCode: null });
    });
    recordLoop.requestRequeue();
    recordLoop.requestDownload();
    await flush();
  }

  function setRetryEnabled(isEnabled: boolean): void {
    for (const loop of [recordLoop, addressLoop, photoLoop]) loop.setRetryEnabled(isEnabled);
  }

  return {
    status: recordLoop.status,
    uploadRecords: recordLoop.run,
    uploadAttachments,
    flush,
    synchronize,
    retryFailedItems,
    setRetryEnabled,
  };
}
