import type { LocationService } from '../location';
import { getAccess, openSettings, requestBackgroundAccess, requestForegroundAccess } from './location-access';
import { getCurrentFix } from './location-fix';
import { createLocationTracking } from './location-tracking';

export function createLocationService(): LocationService {
  return {
    getAccess,
    requestForegroundAccess,
    requestBackgroundAccess,
    openSettings,
    getCurrentFix,
    ...createLocationTracking(),
  };
}
