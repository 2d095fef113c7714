import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { startTestServer } from '@testing/test-server';

import { runExpoCli } from '../../scripts/expo-cli';

const PREVIEW_DIRECTORY = 'dev/preview';

async function servePreviewExport() {
  runExpoCli(['export', '--platform', 'web', '--no-minify'], PREVIEW_DIRECTORY);
  const server = createServer(sirv(`${PREVIEW_DIRECTORY}/dist`))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts the preview and the server, unless `PREVIEW_URL` and `API_URL` name running ones. */
export default async function setUpServers() {
  process.env.PREVIEW_URL ??= await servePreviewExport();
  if (process.env.API_URL !== undefined) return;

  const server = await startTestServer({ hasDemoCompany: true });
  process.env.API_URL = server.apiUrl;
  return server.stop;
}
