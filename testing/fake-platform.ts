import type { AxiosAdapter } from 'axios';
import initSqlJs from 'sql.js';

import type { Timestamp } from '@/domain/time';
import type { PlatformServices } from '@/platform/platform-services';

import { buildTime, TEST_TIME_ZONE } from './factories';
import { createFakeWebView, FakeDateTimePicker, FakeViewfinder, SAMPLE_PHOTO_URI } from './fake-components';
import { rejectWithNetworkError } from '../dev/stand-ins/fake-transport';
import { exportDatabase, openInMemoryDatabase } from '../dev/stand-ins/in-memory-database';
import { createStandIns } from '../dev/stand-ins/stand-ins';

export interface FakePlatformOptions {
  /** The clock is frozen at this time until a test advances it. */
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
  const connection = new Database();
  const standIns = createStandIns(() => Date.parse(now), { httpAdapter, openWebSocket: rejectWebSocket });
  const postWebViewMessage = jest.fn();
  jest.spyOn(standIns.location, 'openSettings');

  const platform = {
    ...standIns,
    apiUrl,
    camera: { requestAccess: jest.fn(async () => true), Viewfinder: FakeViewfinder },
    crashReporter: { reportError: jest.fn() },
    database: openInMemoryDatabase(connection),
    device: {
      appVersion: '1.0.0',
      getLanguageCodes: jest.fn(() => ['en']),
      getTimeZone: jest.fn(() => TEST_TIME_ZONE),
      openAppSettings: jest.fn(async () => {}),
    },
    haptics: { playFeedback: jest.fn() },
    photoLibrary: {
      pickPhoto: jest.fn(async (): Promise<string | null> => SAMPLE_PHOTO_URI),
      recoverPickedPhoto: jest.fn(async (): Promise<string | null> => null),
    },
    DateTimePicker: FakeDateTimePicker,
    WebView: createFakeWebView(postWebViewMessage),
  } satisfies PlatformServices;

  return { ...platform, postWebViewMessage, exportDatabase: () => exportDatabase(connection) };
}

function rejectWebSocket(url: string): never {
  throw new Error(`Mock platform.transport.openWebSocket before the app connects to url=${url}`);
}
