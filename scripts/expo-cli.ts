import { execFileSync } from 'node:child_process';

/** Runs an Expo CLI command without network access, and throws if it fails. */
export function runExpoCli(args: string[], workingDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
