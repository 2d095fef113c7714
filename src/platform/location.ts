import type { LocationFix } from '@/domain/sampling';

/** When several restrictions apply, the first in this list is reported. */
export type LocationAccess =
  'servicesOff' | 'undetermined' | 'denied' | 'approximate' | 'foregroundOnly' | 'granted';

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

/** Text of the notification that Android shows while tracking runs in the background. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundAccess: () => Promise<LocationAccess>;
  /** Opens the system settings on Android 11 and later, so explain the request first. */
  requestBackgroundAccess: () => Promise<LocationAccess>;
  /** Opens the settings page on which the current restriction is lifted. */
  openSettings: () => Promise<void>;
  /** Resolves to `null` without access, or when no fix arrives within `timeoutMs`. The fix can be stale. */
  getCurrentFix: (timeoutMs: number) => Promise<LocationFix | null>;
  /** Sets the one receiver of tracked fixes. The system keeps the process awake until it resolves. */
  setFixHandler: (handler: FixHandler) => void;
  /**
   * Idempotent. Tracks in the background if that is permitted, otherwise only while the app is open, and not
   * at all without access. Call it again on foreground, because access can have changed.
   */
  startTracking: (notice: TrackingNotice) => Promise<void>;
  /** Idempotent. Also stops tracking that an earlier process started. */
  stopTracking: () => Promise<void>;
}

export function canReadLocation(access: LocationAccess): boolean {
  return access === 'granted' || access === 'foregroundOnly' || access === 'approximate';
}
