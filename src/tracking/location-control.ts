import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/i18n/i18n';
import type { LocationAccess } from '@/platform/location';
import { createSerialTask } from '@/sync/serial-task';

import { findTrackedShift, markLocationRestricted } from './tracked-shift';
import type { TrackingDependencies } from './tracking-dependencies';

export interface LocationControl {
  /** `null` until the first check. */
  access: StoreApi<LocationAccess | null>;
  /** Reads the access, and records on the tracked shift if it is restricted. */
  checkAccess: () => Promise<void>;
  /** Checks the access, and starts or stops the system's location updates to match the tracked shift. */
  reconcile: () => Promise<void>;
  /** Shows the system's prompts for foreground and then background access. */
  requestAccess: () => Promise<LocationAccess>;
}

export function createLocationControl(dependencies: TrackingDependencies): LocationControl {
  const { store, session, sync, location, lifecycle, crashReporter } = dependencies;
  const access = createStore<LocationAccess | null>(() => null);

  const { run: checkAccess } = createSerialTask(async () => {
    access.setState(await location.getAccess());
    const tracked = findTrackedShift(session);
    if (!tracked || tracked.shift.locationRestricted || access.getState() === 'granted') return;
    markLocationRestricted(tracked);
    void sync.uploadRecords();
  }, crashReporter.reportError);

  const { run: reconcile } = createSerialTask(async () => {
    await checkAccess();
    if (!findTrackedShift(session)) {
      await location.stopTracking();
    } else if (lifecycle.isForeground()) {
      // Android refuses to start a foreground service from the background.
      await location.startTracking({
        title: i18n.t('trackingNotice.title'),
        body: i18n.t('trackingNotice.body'),
      });
    }
  }, crashReporter.reportError);

  async function requestAccess(): Promise<LocationAccess> {
    const foregroundAccess = await location.requestForegroundAccess();
    const result =
      foregroundAccess === 'foregroundOnly' ? await location.requestBackgroundAccess() : foregroundAccess;
    await reconcile();
    return result;
  }

  // Every start and end of tracking is a write: a command, a download, a sign-in or a refusal by the server.
  let trackedShiftId = findTrackedShift(session)?.shift.id;
  store.subscribe(() => {
    const previousShiftId = trackedShiftId;
    trackedShiftId = findTrackedShift(session)?.shift.id;
    if (trackedShiftId !== previousShiftId) void reconcile();
  });

  return { access, checkAccess, reconcile, requestAccess };
}
