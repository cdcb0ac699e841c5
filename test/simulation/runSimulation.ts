import { parseArgs } from 'node:util';

import { range } from 'es-toolkit';

import { startServer } from '../startServer';
import { runSchedule } from './runSchedule';

const CONCURRENCY = 4;

function parseWholeNumber(option: string, text: string) {
  if (!/^\d+$/.test(text)) throw new Error(`${option} must be a whole number, not ${text}`);
  return Number(text);
}

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      schedules: { type: 'string', default: '100' },
      seed: { type: 'string', default: '1' },
    },
  });
  const firstSeed = parseWholeNumber('--seed', values.seed);
  const seeds = range(firstSeed, firstSeed + parseWholeNumber('--schedules', values.schedules));
  const remainingSeeds = seeds.values();
  const server = await startServer('e2e');
  let failureCount = 0;

  async function runWorker() {
    for (const seed of remainingSeeds) {
      await runSchedule(server.apiUrl, seed).catch((error) => {
        failureCount += 1;
        console.error(`Seed ${seed}: ${error.message}`);
      });
    }
  }
  await Promise.all(range(CONCURRENCY).map(runWorker));

  server.stop();
  console.log(`sync: ${seeds.length - failureCount} passed, ${failureCount} failed`);
  process.exit(failureCount > 0 ? 1 : 0);
}

void runSimulation();
