import type { Transport } from '@/platform/transport';

import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeClock } from './fake-clock';
import { FakeConnectivity } from './fake-connectivity';
import { FakeDownloader } from './fake-downloader';
import { FakeLocationService } from './fake-location-service';
import { FakeNotificationScheduler } from './fake-notification-scheduler';
import { FakePrinter } from './fake-printer';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeTransport } from './fake-transport';
import { InMemoryPhotoStore } from './in-memory-photo-store';
import { InMemoryTokenStorage } from './in-memory-token-storage';

/** The platform services that are the same in the preview and in Jest. */
export interface StandIns {
  generateId: () => string;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  downloader: FakeDownloader;
  lifecycle: FakeAppLifecycle;
  location: FakeLocationService;
  notifications: FakeNotificationScheduler;
  photoStore: InMemoryPhotoStore;
  printer: FakePrinter;
  shareSheet: FakeShareSheet;
  tokenStorage: InMemoryTokenStorage;
  transport: FakeTransport;
}

export function createStandIns(getBaseTimeMs: () => number, onlineTransport: Transport): StandIns {
  const generateId = (): string => crypto.randomUUID();
  const clock = new FakeClock(getBaseTimeMs);
  const connectivity = new FakeConnectivity();
  const lifecycle = new FakeAppLifecycle();
  const transport = new FakeTransport(connectivity, onlineTransport);
  return {
    generateId,
    clock,
    connectivity,
    downloader: new FakeDownloader(transport),
    lifecycle,
    location: new FakeLocationService(clock, lifecycle),
    notifications: new FakeNotificationScheduler(),
    photoStore: new InMemoryPhotoStore(generateId),
    printer: new FakePrinter(),
    shareSheet: new FakeShareSheet(),
    tokenStorage: new InMemoryTokenStorage(),
    transport,
  };
}
