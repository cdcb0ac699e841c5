import { z } from 'zod';

import { LocalDateSchema } from '../../http/fields.ts';
import { parseInput, Problem } from '../../http/problem.ts';
import {
  RecordDataByTypeSchema,
  RecordKeySchema,
  type RecordType,
  RecordTypeSchema,
  type WireRecord,
  WireRecordSchema,
} from './schemas.ts';
import { DATED_RECORD_SCHEMAS } from './types/index.ts';

const MAX_CLOCK_SKEW_MS = 60_000;

/** Returns the only valid id of a record that two phones must both reach, else undefined. */
function getRequiredId({ type, id, date, data }: WireRecord): string | undefined {
  switch (type) {
    case 'profile':
      return 'profile';
    case 'cycleDay':
    case 'weightEntry':
    case 'recoveryCheckIn':
      return String(date);
    case 'habitCheck':
      return `${String(data?.habitId ?? id.slice(0, id.lastIndexOf(':')))}:${date}`;
    default:
      return undefined;
  }
}

function createRecordSchema(type: RecordType): z.ZodType<WireRecord> {
  return WireRecordSchema.extend({
    date: type in DATED_RECORD_SCHEMAS ? LocalDateSchema : z.null(),
    data: z.nullable(RecordDataByTypeSchema.shape[type]),
  }).superRefine((record, context) => {
    const requiredId = getRequiredId(record);
    if (requiredId !== undefined && record.id !== requiredId) {
      context.addIssue({ code: 'custom', path: ['id'], message: `must be ${requiredId}` });
    }
  });
}

const RECORD_SCHEMAS = Object.fromEntries(
  RecordTypeSchema.options.map((type) => [type, createRecordSchema(type)]),
) as Record<RecordType, z.ZodType<WireRecord>>;

/** Validates `input` against the schema of its type and normalizes `updatedAt` to UTC. */
export function parseRecord(input: unknown, now: Date): WireRecord {
  const { type } = parseInput(RecordKeySchema, input);
  const record = parseInput(RECORD_SCHEMAS[type], input);
  const updatedAt = new Date(record.updatedAt);
  if (updatedAt.getTime() - now.getTime() > MAX_CLOCK_SKEW_MS) {
    const detail = `updatedAt is more than ${MAX_CLOCK_SKEW_MS} ms ahead of the server's clock.`;
    throw new Problem(400, 'clock_skew', detail, { serverTime: now.toISOString() });
  }
  return { ...record, updatedAt: updatedAt.toISOString() };
}
