import '@expo/metro-runtime';
import { createAppServices } from '@/services/app-services';
import { registerRootComponent } from 'expo';

import { createBrowserPlatform } from './browser/browser-platform';
import { startParkedFixes } from './gps-simulation';
import { Preview } from './Preview';
import { PreviewHandle } from './preview-handle';

const DEFAULT_API_URL = `http://localhost:${process.env.EXPO_PUBLIC_API_PORT}`;

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(window.location.search);
  const platform = await createBrowserPlatform(
    query.get('apiUrl') ?? DEFAULT_API_URL,
    query.get('databaseUrl'),
  );
  // Benchmarks start here, because sql.js has just loaded its whole file, which a phone's SQLite does not.
  performance.mark('launch');
  const preview = new PreviewHandle(platform, createAppServices(platform));
  window.preview = preview;
  startParkedFixes(platform, preview.services.session);
  registerRootComponent(() => <Preview preview={preview} hasPanel={query.get('panel') !== 'off'} />);
}

void startPreview();
