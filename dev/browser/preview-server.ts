import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;
const PROJECT_ROOT = resolve(__dirname, '../..');

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the server of `npm run dev` on a free port. */
export async function startPreviewServer(extraArguments: string[] = []): Promise<PreviewServer> {
  const port = await getPort();
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(port), ...extraArguments],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', BROWSER: 'none' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(server, 'exit');
  async function stop(): Promise<void> {
    server.kill();
    await exit;
  }

  const url = `http://localhost:${port}`;
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (server.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`The preview server did not respond at ${url}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );
}
