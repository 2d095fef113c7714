import { startTestServer } from '@testing/test-server';

import { servePreviewExport } from '../../scripts/preview-server';

/** Starts the preview and the server, unless `PREVIEW_URL` and `API_URL` name running ones. */
export default async function setUpServers() {
  process.env.PREVIEW_URL ??= await servePreviewExport();
  if (process.env.API_URL !== undefined) return;

  const server = await startTestServer({ hasDemoCompany: true });
  process.env.API_URL = server.apiUrl;
  return server.stop;
}
