import type { PlatformServices } from '@/platform/platform-services';
import axios from 'axios';

import { fetchDatabase, openSavedDatabase } from './browser-database';
import { browserPhotoLibrary } from './browser-photo-library';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserViewfinder } from './BrowserViewfinder';
import { BrowserWebView } from './BrowserWebView';
import { persistStore } from './persist-store';
import { version } from '../../../package.json';
import { createStandIns, type StandIns } from '../../stand-ins/stand-ins';

export type BrowserPlatform = PlatformServices & StandIns;

export async function createBrowserPlatform(
  apiUrl: string,
  databaseUrl: string | null,
): Promise<BrowserPlatform> {
  const standIns = createStandIns(Date.now, {
    httpAdapter: axios.getAdapter('xhr'),
    openWebSocket: (url) => new WebSocket(url),
  });
  const [database] = await Promise.all([
    databaseUrl === null ? openSavedDatabase() : fetchDatabase(databaseUrl),
    persistStore('clock', standIns.clock.store),
    persistStore('connectivity', standIns.connectivity.store),
    persistStore('location', standIns.location.store),
    persistStore('notifications', standIns.notifications.store),
    persistStore('photos', standIns.photoStore.store),
    persistStore('token', standIns.tokenStorage.store),
  ]);
  document.addEventListener('visibilitychange', () => standIns.lifecycle.setForeground(!document.hidden));

  return {
    ...standIns,
    apiUrl,
    camera: { requestAccess: async () => true, Viewfinder: BrowserViewfinder },
    crashReporter: { reportError: console.error },
    database,
    device: {
      appVersion: version,
      getLanguageCodes: () => navigator.languages.map((languageTag) => languageTag.replace(/-.*/, '')),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      openAppSettings: async () => window.alert('A phone opens its settings for Haulbook here.'),
    },
    haptics: { playFeedback: () => undefined },
    photoLibrary: browserPhotoLibrary,
    DateTimePicker: BrowserDateTimePicker,
    WebView: BrowserWebView,
  };
}
