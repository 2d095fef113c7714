import type { ComponentType } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { Device } from './device';
import type { Downloader } from './export-files';
import type { Haptics } from './haptics';
import type { LocationService } from './location';
import type { NotificationScheduler } from './notifications';
import type { PhotoLibrary } from './photo-library';
import type { PhotoStore } from './photo-store';
import type { Printer } from './printer';
import type { ShareSheet } from './share-sheet';
import type { SqliteDatabase } from './sqlite';
import type { TokenStorage } from './token-storage';
import type { Transport } from './transport';
import type { WebViewComponent } from './web-view';

/** Everything that the app takes from the device. The entry point supplies the implementations. */
export interface PlatformServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Returns a random UUID. */
  generateId: () => string;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  database: SqliteDatabase;
  device: Device;
  downloader: Downloader;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  location: LocationService;
  notifications: NotificationScheduler;
  photoLibrary: PhotoLibrary;
  photoStore: PhotoStore;
  printer: Printer;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
  transport: Transport;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebView: WebViewComponent;
}
