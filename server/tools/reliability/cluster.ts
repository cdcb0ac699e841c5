import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

/** A PostgreSQL cluster in a temporary directory, which a check may crash and restore. */
export interface Cluster {
  /** The database `ritu`, whose owner is not a superuser. */
  databaseUrl: string;
  /** Stops without a checkpoint, as a crash does, and starts again. */
  crashAndRestart: () => Promise<void>;
  /** Takes a backup and returns the function that restores it. */
  createDump: () => Promise<() => Promise<void>>;
  createBaseBackup: () => Promise<() => Promise<void>>;
  remove: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function createCluster(): Promise<Cluster> {
  const binaryDirectory = (await runCommand('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(tmpdir(), 'ritu-cluster-'));
  const port = await findFreePort();
  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const databaseUrl = `postgres://ritu@127.0.0.1:${port}/ritu`;
  let dataDirectory = 'data';

  async function runTool(name: string, ...toolArguments: string[]): Promise<void> {
    await runCommand(path.join(binaryDirectory, name), toolArguments, { cwd: directory });
  }

  function startCluster(): Promise<void> {
    const options = `-p ${port} -h 127.0.0.1 -k ${directory} -c restore_command=false -c hot_standby=off`;
    return runTool('pg_ctl', 'start', '-D', dataDirectory, '-l', 'postgres.log', '-o', options);
  }

  function stopCluster(): Promise<void> {
    return runTool('pg_ctl', 'stop', '-D', dataDirectory, '-m', 'immediate');
  }

  await runTool('initdb', '-D', dataDirectory, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8');
  await startCluster();
  await runTool(
    'psql',
    adminUrl,
    '-c',
    'create role ritu login',
    '-c',
    'create database ritu owner ritu',
  );

  return {
    databaseUrl,

    async crashAndRestart() {
      await stopCluster();
      await startCluster();
    },

    async createDump() {
      await runTool('pg_dump', '--format=custom', '--file=ritu.dump', databaseUrl);
      return () =>
        runTool(
          'pg_restore',
          '--clean',
          '--if-exists',
          '--single-transaction',
          `--dbname=${databaseUrl}`,
          'ritu.dump',
        );
    },

    async createBaseBackup() {
      await runTool('pg_basebackup', '-d', adminUrl, '-D', 'backup', '--checkpoint=fast');
      return async () => {
        await stopCluster();
        dataDirectory = 'backup';
        await writeFile(path.join(directory, dataDirectory, 'recovery.signal'), '');
        await startCluster();
      };
    },

    async remove() {
      await stopCluster();
      await rm(directory, { recursive: true });
    },
  };
}
