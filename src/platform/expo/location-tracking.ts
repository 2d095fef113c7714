import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { SECOND_MS } from '@/domain/time';

import { canReadLocation, type FixHandler, type LocationService, type TrackingNotice } from '../location';
import { getAccess, hasBackgroundAccess } from './location-access';
import { FIX_OPTIONS, toLocationFix } from './location-fix';

// The system stores this name, so changing it stops the tracking of a shift that is open during an update.
const LOCATION_TASK_NAME = 'shift-tracking';
// Shorter than `FIX_OPTIONS.timeInterval`, so that Android defers no fix.
const MIN_BACKGROUND_TASK_INTERVAL_MS = 3 * SECOND_MS;

type LocationTracking = Pick<LocationService, 'setFixHandler' | 'startTracking' | 'stopTracking'>;

export function defineLocationTask(handleFixes: FixHandler): void {
  // An error, such as revoked access, has no fixes. The handler still runs, so it can stop or flush.
  defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, ({ data, error }) =>
    handleFixes(error ? [] : data.locations.map(toLocationFix)),
  );
}

// Starting a registered task again restarts its updates, which recovers a service that the system killed.
function startBackgroundUpdates({ title, body }: TrackingNotice): Promise<void> {
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...FIX_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS ignores `timeInterval`, and would otherwise run the task for every fix while the phone is locked.
    deferredUpdatesInterval: MIN_BACKGROUND_TASK_INTERVAL_MS,
    // iOS does not resume paused updates after a long stop.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
  });
}

async function stopBackgroundUpdates(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createLocationTracking(): LocationTracking {
  let fixHandler: FixHandler | null = null;
  let foregroundWatch: Location.LocationSubscription | null = null;

  function stopForegroundWatch(): void {
    foregroundWatch?.remove();
    foregroundWatch = null;
  }

  async function stopTracking(): Promise<void> {
    stopForegroundWatch();
    await stopBackgroundUpdates();
  }

  async function startTracking(notice: TrackingNotice): Promise<void> {
    // A registered task stays registered, so that it resumes by itself when location is switched on again.
    if (!canReadLocation(await getAccess())) return;

    // `startLocationUpdatesAsync` itself checks only the foreground permission.
    if (await hasBackgroundAccess()) {
      stopForegroundWatch();
      await startBackgroundUpdates(notice);
    } else {
      await stopTracking();
      foregroundWatch = await Location.watchPositionAsync(FIX_OPTIONS, (location) =>
        fixHandler?.([toLocationFix(location)]),
      );
    }
  }

  function setFixHandler(handler: FixHandler): void {
    fixHandler = handler;
  }

  return { setFixHandler, startTracking, stopTracking };
}
