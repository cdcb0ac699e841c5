import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.ts';
import { runWithConnection } from '../src/db/connection.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { findOrCreateUser } from '../src/features/auth/users.ts';
import { resolveServerPath } from '../src/paths.ts';

export interface ServerProcess {
  url: string;
  port: number;
  /** Sends `signal` and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs `entry` in a process of its own, and waits until its first line of output gives its port. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  entry = 'src/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: resolveServerPath(),
    env: { ...DEVELOPMENT_ENVIRONMENT, PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  const closed = once(child, 'close');

  const lines = createInterface({ input: child.stdout });
  const [firstLine] = await Promise.race([once(lines, 'line'), closed]);
  if (typeof firstLine !== 'string') throw new Error(`${entry} exited at start:\n${errorOutput}`);
  lines.close();
  child.stdout.resume();

  const { port } = JSON.parse(firstLine) as { port: number };
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** Creates `memberCount` members directly in the database, and returns their session tokens. */
export function createSessionTokens(databaseUrl: string, memberCount: number): Promise<string[]> {
  return runWithConnection(databaseUrl, async (database) => {
    const tokens = [];
    while (tokens.length < memberCount) {
      const userId = await findOrCreateUser(database, null);
      tokens.push((await createSession(database, userId, new Date())).token);
    }
    return tokens;
  });
}
