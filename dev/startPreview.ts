import { spawn } from 'node:child_process';

import { startPackServer } from './packServer';

const PREVIEW_PORT = 8081;

async function startPreview(): Promise<void> {
  const packServer = await startPackServer();
  console.log(`ClearTurn preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`French pack:       ${packServer.manifestUrl}`);

  const expoArguments = ['start', 'dev', '--web', '--port', String(PREVIEW_PORT)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    // The preview needs no Expo account and no network.
    env: { BROWSER: 'none', ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => expo.kill());
}

void startPreview();
