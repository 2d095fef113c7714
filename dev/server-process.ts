import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const PYTHON_PATH = path.join(
  'server/.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);
export const DEV_SERVER_MODULE = 'dev.server';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 300_000;

/** Resolves to `port` if it is free, or to any free port if it is 0. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Polls `url` until it answers with a 2xx. Rejects on timeout, or as soon as `isProcessRunning` is false. */
export async function waitForUrl(url: string, isProcessRunning: () => boolean): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    if (!isProcessRunning()) throw new Error(`The process exited before url=${url} answered`);
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`url=${url} did not answer within ${START_TIMEOUT_MS} ms`);
}
