import type { Coordinates } from '@/domain/geo';
import type { LocationAccess } from '@/platform/location';
import type { AppServices } from '@/services/app-services';
import { clear, keys } from 'idb-keyval';

import type { BrowserPlatform } from './browser/browser-platform';
import { driveRoute } from './gps-simulation';

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

/** Controls the simulated phone, for the panel and, as `window.preview`, for Playwright. */
export class PreviewHandle {
  constructor(
    readonly platform: BrowserPlatform,
    readonly services: AppServices,
  ) {}

  /** Access changes in the system settings, so the app also returns to the foreground. */
  setLocationAccess(access: LocationAccess, promptAnswer?: LocationAccess): void {
    this.platform.location.setAccess(access, promptAnswer);
    this.platform.lifecycle.reopenApp();
  }

  driveRoute(vertices: Coordinates[]): Promise<void> {
    return driveRoute(this.platform, vertices);
  }

  async waitForStorage(): Promise<void> {
    // IndexedDB starts a read only after every earlier write has committed.
    await keys();
  }

  async erasePhone(): Promise<void> {
    await clear();
    window.location.reload();
  }
}
