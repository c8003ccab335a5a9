// Runs Expo's development server on the dev entry.
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

type ExpoProcess = ChildProcessByStdio<null, Readable, null>;

export function startExpo(port: number, serverUrl: string, onNetwork: boolean): ExpoProcess {
  const reach = onNetwork ? '--lan' : '--localhost';
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', reach, '--port', String(port)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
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
  expo.stdout.pipe(process.stdout);
  return expo;
}

/**
 * Resolves once `expo` prints its URL. Polling `port` instead would also accept a response from
 * another process that bound it first.
 */
export function waitUntilListening(expo: ExpoProcess, port: number): Promise<void> {
  const urlPattern = new RegExp(`http://\\S+:${port}`);
  return new Promise((resolve) => {
    createInterface({ input: expo.stdout }).on('line', (line) => {
      if (urlPattern.test(line)) resolve();
    });
  });
}
