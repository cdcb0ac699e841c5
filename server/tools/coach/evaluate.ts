import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { percentile, round } from 'es-toolkit';

import { resolveArgumentPath } from '../../src/paths.ts';
import { createSampleContext } from './sampleContext.ts';
import { isCorrect, LabelledMessageSchema, measureOutcomes } from './scoring.ts';
import { runWithSeededCoach, TODAY } from './seededCoach.ts';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' }, 'no-context': { type: 'boolean' } },
});
const [file] = positionals;
if (!file) {
  console.error('Usage: npm run eval:coach -- FILE [--no-context] [--misses]');
  process.exit(2);
}

const messages = readFileSync(resolveArgumentPath(file), 'utf8')
  .split('\n')
  .filter((line) => line.trim())
  .map((line) => LabelledMessageSchema.parse(JSON.parse(line)));
const context = options['no-context'] ? undefined : createSampleContext(TODAY);

const outcomes = await runWithSeededCoach(async (askCoach) => {
  await askCoach('Load the model before the timed messages.');
  const results = [];
  for (const message of messages)
    results.push({ ...message, ...(await askCoach(message.text, context)) });
  return results;
});

if (options.misses) {
  for (const outcome of outcomes.filter((other) => !isCorrect(other)))
    console.log(JSON.stringify(outcome));
}

const measures = measureOutcomes(outcomes).map((measure) => ({
  ...measure,
  share: round(measure.count / measure.total, 4),
}));
const p95Ms = round(
  percentile(
    outcomes.map(({ durationMs }) => durationMs),
    95,
  ),
  1,
);
console.table(measures);
console.log(
  JSON.stringify({
    messageCount: outcomes.length,
    ...Object.fromEntries(measures.map(({ name, share }) => [name, share])),
    p95Ms,
  }),
);
