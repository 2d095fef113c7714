import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '../platform-services';
import { appLifecycle } from './app-lifecycle';
import { readBuildSettings } from './build-settings';
import { camera } from './camera';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { device, registerDefaultTimeZone } from './device';
import { downloader } from './export-files';
import { haptics } from './haptics';
import { createLocationService } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebView } from './NativeWebView';
import { createNotificationScheduler } from './notifications';
import { photoLibrary } from './photo-library';
import { photoStore } from './photo-store';
import { printer } from './printer';
import { shareSheet } from './share-sheet';
import { openDatabase } from './sqlite';
import { tokenStorage } from './token-storage';

export function createExpoPlatform(): PlatformServices {
  const { apiUrl, sentryDsn } = readBuildSettings();
  // Created first, so that a failure to open the database is reported.
  const crashReporter = createCrashReporter(sentryDsn);
  registerDefaultTimeZone();

  return {
    apiUrl,
    generateId: randomUUID,
    camera,
    clock,
    connectivity: createConnectivity(),
    crashReporter,
    database: openDatabase(),
    device,
    downloader,
    haptics,
    lifecycle: appLifecycle,
    location: createLocationService(),
    notifications: createNotificationScheduler(),
    photoLibrary,
    photoStore,
    printer,
    shareSheet,
    tokenStorage,
    // Only XMLHttpRequest can upload the `{ uri, name, type }` part of `buildUploadForm`.
    transport: { httpAdapter: axios.getAdapter('xhr'), openWebSocket: (url) => new WebSocket(url) },
    DateTimePicker: NativeDateTimePicker,
    WebView: NativeWebView,
  };
}
