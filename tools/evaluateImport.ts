import { fstatSync, openSync, readSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { groupBy, mapKeys, mapValues, round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { readImportFiles } from '@/core/import/readImportFiles';
import type { PickedFile } from '@/core/services/filePicker';
import { listPeriodStarts } from '@/domain/cycle/periods';
import { toLocalDate } from '@/domain/dates';
import { MissingAnswerError } from '@/domain/import/errors';
import { listCycleEntries } from '@/domain/import/summary';
import type { RecordChange } from '@/domain/records';

const USAGE =
  'usage: npm run eval:import -- FILE... [--weight-unit kg|lb] [--date-order day-first|month-first] [--password TEXT]';

const OptionsSchema = z.object({
  'weight-unit': z.enum(['kg', 'lb']).optional(),
  'date-order': z.enum(['day-first', 'month-first']).optional(),
  password: z.string().optional(),
});

/** The descriptor stays open until the process exits. */
function openFile(path: string): PickedFile {
  const descriptor = openSync(path, 'r');
  return {
    name: path,
    size: fstatSync(descriptor).size,
    async readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
  };
}

function sumByDate(
  records: RecordChange[],
  getAmount: (record: RecordChange) => number | undefined,
): Record<string, number> {
  const logs = records.filter((record) => getAmount(record) !== undefined);
  return mapValues(
    groupBy(logs, ({ date }) => date!),
    (group) =>
      round(
        sumBy(group, (log) => getAmount(log)!),
        1,
      ),
  );
}

async function printEvaluation(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: {
      'weight-unit': { type: 'string' },
      'date-order': { type: 'string' },
      password: { type: 'string' },
    },
  });
  const options = OptionsSchema.safeParse(values).data;
  if (!options || paths.length === 0) throw new Error(USAGE);

  const { sources, records, skipCounts, invalidLocations } = await readImportFiles(
    paths.map(openFile),
    {
      today: toLocalDate(new Date()),
      answers: {
        weightUnit: options['weight-unit'],
        dateOrder: options['date-order'],
        password: options.password,
      },
      reportProgress: async () => {},
    },
  );
  records.sort((first, second) => (first.date ?? '').localeCompare(second.date ?? ''));

  console.table({
    sources: sources.join(', '),
    recordCount: records.length,
    ...mapKeys(skipCounts, (_, reason) => `skipped: ${reason}`),
    ...(invalidLocations.length > 0 && { firstInvalid: invalidLocations.join(', ') }),
  });
  console.log(
    JSON.stringify({
      periodStartDates: listPeriodStarts(listCycleEntries(records)),
      weights: records.flatMap(({ type, date, data }) =>
        type === 'weightEntry' ? [{ date, kg: data!.kg }] : [],
      ),
      waterMlByDate: sumByDate(records, ({ type, data }) =>
        type === 'waterLog' ? data!.ml : undefined,
      ),
      kcalByDate: sumByDate(records, ({ type, data }) =>
        type === 'foodLog' ? data!.kcal : undefined,
      ),
    }),
  );
}

function describeError(error: Error): string {
  if (!(error instanceof MissingAnswerError)) return error.message;
  const { question } = error;
  switch (question.kind) {
    case 'password':
      return 'password_protected: the ZIP is encrypted; pass its password with --password';
    case 'weightUnit':
      return `weight ${question.value} has no unit; pass --weight-unit kg or lb`;
    case 'dateOrder':
      return `date ${question.text} is ambiguous; pass --date-order day-first or month-first`;
  }
}

printEvaluation().catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
