import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

import { getDatabaseUrl } from '../e2e/support/environment';

/** Starts the server's dev entry on a free loopback port and waits until it is healthy. */
export async function startServer(databaseSuffix: string) {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseSuffix),
      LOG_LEVEL: 'error',
    },
    stdio: 'inherit',
  });
  while (!(await fetch(`${apiUrl}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    await sleep(200);
  }
  return { apiUrl, stop: () => child.kill() };
}
