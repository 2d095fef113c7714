// `npm run dev`: starts the dev server, Metro for a development client, and the browser preview.
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import demo from './demo.json';
import { DEV_SERVER_MODULE, probePort, PYTHON_PATH, waitForUrl } from './server-process';

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const LOOPBACK_ADDRESS = '127.0.0.1';
/** The address at which a phone reaches this computer. `localhost` keeps every port off the network. */
const DEV_HOST = process.env.DEV_HOST ?? findLanAddress() ?? 'localhost';
const IS_LOOPBACK_ONLY = DEV_HOST === 'localhost';
const LISTEN_ADDRESS = IS_LOOPBACK_ONLY ? LOOPBACK_ADDRESS : '0.0.0.0';
const API_URL = `http://${DEV_HOST}:${API_PORT}`;
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Loading a NativeWind Metro config empties the compiled styles, so both Metro processes start together.
const COMMANDS = [
  {
    name: 'server',
    command: `${PYTHON_PATH} -u -m ${DEV_SERVER_MODULE} --host ${LISTEN_ADDRESS} --port ${API_PORT}`,
  },
  {
    name: 'metro',
    command: `expo start --dev-client --host ${IS_LOOPBACK_ONLY ? 'localhost' : 'lan'} --port ${METRO_PORT}`,
    env: { ...EXPO_ENVIRONMENT, API_URL, REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
  },
  {
    name: 'preview',
    command: `expo start --host localhost --port ${PREVIEW_PORT}`,
    cwd: 'dev/preview',
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: API_PORT },
  },
];

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`${PYTHON_PATH} is missing. Install the server's packages: poetry -C server install`);
  }
  for (const [variableName, port] of Object.entries({ API_PORT, METRO_PORT, PREVIEW_PORT })) {
    await probePort(Number(port)).catch(() => {
      throw new Error(
        `Port ${port} is not available. Stop its process, or set ${variableName} to another port.`,
      );
    });
  }
}

function printSummary(): void {
  const logins = demo.accounts.map(({ email, description }) => `    ${email.padEnd(26)}${description}`);
  console.log(`
  Haulbook is running. Ctrl-C stops it.

    Browser preview           http://localhost:${PREVIEW_PORT}
    Development client        http://${DEV_HOST}:${METRO_PORT}
    API                       ${API_URL}
    Data                      ${process.env.DATABASE_URL ? 'PostgreSQL' : 'in memory; set DATABASE_URL to keep it'}

  Demo logins, with the password ${demo.password}

${logins.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();

  const { commands, result } = concurrently(COMMANDS, {
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: 'auto',
  });
  // concurrently has already printed which command failed.
  result.catch(() => (process.exitCode = 1));

  const isRunning = (): boolean => commands.every((command) => !command.exited);
  const healthPaths = [`${API_PORT}/health`, `${METRO_PORT}/status`, `${PREVIEW_PORT}/status`];
  await Promise.all(healthPaths.map((path) => waitForUrl(`http://${LOOPBACK_ADDRESS}:${path}`, isRunning)));
  printSummary();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
