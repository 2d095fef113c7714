import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { runExpoCli } from './expo-cli';

const PREVIEW_DIRECTORY = 'dev/preview';

/** Serves on a free loopback port until the process ends, and returns the URL. */
export async function serveLocally(handleRequest: RequestListener): Promise<string> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function servePreviewExport(): Promise<string> {
  runExpoCli(['export', '--platform', 'web', '--no-minify'], PREVIEW_DIRECTORY);
  return serveLocally(sirv(`${PREVIEW_DIRECTORY}/dist`));
}
