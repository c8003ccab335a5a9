// Runs Expo's development server on the dev entry.
import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';

export function startExpo(port: number, serverUrl: string, onNetwork: boolean): ChildProcess {
  const reach = onNetwork ? '--lan' : '--localhost';
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', reach, '--port', String(port)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        // These keep it from going online, or rewriting tsconfig.json.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
}

export async function untilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await pause(200);
}
