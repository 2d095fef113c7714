import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Client } from 'pg';

import { DEV_SERVER_MODULE, probePort, PYTHON_PATH, waitForUrl } from '../dev/server-process';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgresql://postgres:postgres@localhost:5432/postgres';

export interface TestServer {
  apiUrl: string;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
}

async function runAdminQuery(query: string) {
  const client = new Client(ADMIN_DATABASE_URL);
  await client.connect();
  await client.query(query).finally(() => client.end());
}

/** Starts the server on a free port and on a new PostgreSQL database. */
export async function startTestServer({ hasDemoCompany }: { hasDemoCompany: boolean }): Promise<TestServer> {
  const databaseName = `haulbook_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`CREATE DATABASE ${databaseName}`);
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = databaseName;

  const port = await probePort(0);
  const options = [
    '--host',
    '127.0.0.1',
    '--port',
    `${port}`,
    ...(hasDemoCompany ? [] : ['--no-demo-company']),
  ];
  const serverProcess = spawn(PYTHON_PATH, ['-m', DEV_SERVER_MODULE, ...options], {
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');

  async function stop() {
    serverProcess.kill();
    await exitPromise.finally(() => runAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`));
  }

  const apiUrl = `http://127.0.0.1:${port}`;
  try {
    await waitForUrl(`${apiUrl}/health`, () => serverProcess.exitCode === null);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, stop };
}
