import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';

import type { Timestamp } from '@/domain/time';
import type { PlatformServices } from '@/platform/platform-services';

import { buildTime, TEST_TIME_ZONE } from './factories';
import { createFakeWebView, FakeDateTimePicker, FakeViewfinder, SAMPLE_PHOTO_URI } from './fake-components';
import { FakeAppLifecycle } from '../dev/stand-ins/fake-app-lifecycle';
import { FakeClock } from '../dev/stand-ins/fake-clock';
import { FakeConnectivity } from '../dev/stand-ins/fake-connectivity';
import { FakeDownloader } from '../dev/stand-ins/fake-downloader';
import { FakeLocationService } from '../dev/stand-ins/fake-location-service';
import { FakeNotificationScheduler } from '../dev/stand-ins/fake-notification-scheduler';
import { FakePrinter } from '../dev/stand-ins/fake-printer';
import { FakeShareSheet } from '../dev/stand-ins/fake-share-sheet';
import { FakeTransport, rejectWithNetworkError } from '../dev/stand-ins/fake-transport';
import { openInMemoryDatabase } from '../dev/stand-ins/in-memory-database';
import { InMemoryPhotoStore } from '../dev/stand-ins/in-memory-photo-store';
import { InMemoryTokenStorage } from '../dev/stand-ins/in-memory-token-storage';

export interface FakePlatformOptions {
  /** The clock stands still at this time until a test moves it. */
  now?: Timestamp;
  apiUrl?: string;
  /** Answers requests while the phone is online. By default the server is unreachable. */
  httpAdapter?: AxiosAdapter;
}

export type FakePlatform = Awaited<ReturnType<typeof createFakePlatform>>;

/** Creates one phone. Its state outlives the app's services, so reusing it simulates a restart. */
export async function createFakePlatform({
  now = buildTime('06:00'),
  apiUrl = 'http://localhost',
  httpAdapter = rejectWithNetworkError,
}: FakePlatformOptions = {}) {
  const { Database } = await initSqlJs();
  const clock = new FakeClock(() => Date.parse(now));
  const connectivity = new FakeConnectivity();
  const transport = new FakeTransport(connectivity, { httpAdapter, openWebSocket: rejectWebSocket });
  const postWebViewMessage = jest.fn();

  const platform = {
    apiUrl,
    generateId: (): string => randomUUID(),
    camera: { requestAccess: jest.fn(async () => true), Viewfinder: FakeViewfinder },
    clock,
    connectivity,
    crashReporter: { reportError: jest.fn() },
    database: openInMemoryDatabase(new Database()),
    device: {
      appVersion: '1.0.0',
      getLanguageCodes: jest.fn(() => ['en']),
      getTimeZone: jest.fn(() => TEST_TIME_ZONE),
      openAppSettings: jest.fn(async () => {}),
    },
    downloader: new FakeDownloader(transport),
    haptics: { playFeedback: jest.fn() },
    lifecycle: new FakeAppLifecycle(),
    location: new FakeLocationService(
      clock,
      jest.fn(async () => {}),
    ),
    notifications: new FakeNotificationScheduler(),
    photoLibrary: {
      pickPhoto: jest.fn(async (): Promise<string | null> => SAMPLE_PHOTO_URI),
      recoverPickedPhoto: jest.fn(async (): Promise<string | null> => null),
    },
    photoStore: new InMemoryPhotoStore(randomUUID),
    printer: new FakePrinter(),
    shareSheet: new FakeShareSheet(),
    tokenStorage: new InMemoryTokenStorage(),
    transport,
    DateTimePicker: FakeDateTimePicker,
    WebView: createFakeWebView(postWebViewMessage),
  } satisfies PlatformServices;

  return { ...platform, postWebViewMessage };
}

function rejectWebSocket(url: string): never {
  throw new Error(`Mock platform.transport.openWebSocket before the app connects to url=${url}`);
}
