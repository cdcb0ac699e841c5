import { z } from 'zod';

import { IdSchema, InstantSchema, LocalDateSchema } from '../../http/fields.ts';
import { ProblemSchema } from '../../http/problem.ts';
import { DATED_RECORD_SCHEMAS, UNDATED_RECORD_SCHEMAS } from './types/index.ts';

const MAX_BATCH_SIZE = 500;

export const RecordDataByTypeSchema = z
  .object({ ...UNDATED_RECORD_SCHEMAS, ...DATED_RECORD_SCHEMAS })
  .meta({ id: 'RecordDataByType' });

export const DatedRecordTypeSchema = z
  .keyof(z.object(DATED_RECORD_SCHEMAS))
  .meta({ id: 'DatedRecordType' });

export const RecordTypeSchema = z.keyof(RecordDataByTypeSchema).meta({ id: 'RecordType' });

export const RecordKeySchema = z.object({ type: RecordTypeSchema, id: IdSchema });

export const RecordContentSchema = z.object({
  date: LocalDateSchema.nullable(),
  updatedAt: InstantSchema.refine((instant) => Date.parse(instant) >= 0, {
    message: 'must not be before 1970',
    when: ({ issues }) => issues.length === 0,
  }),
  data: z
    .record(z.string(), z.unknown())
    .nullable()
    .meta({ description: 'The schema of `type` in RecordDataByType, or null for a tombstone.' }),
});

export const WireRecordSchema = z
  .object({ ...RecordKeySchema.shape, ...RecordContentSchema.shape })
  .meta({ id: 'WireRecord' });

export const BatchRequestSchema = z.object({
  // Each record is validated on its own, so that an invalid one does not fail the others.
  records: z
    .array(z.unknown().meta({ allOf: [{ $ref: '#/components/schemas/WireRecord' }] }))
    .max(MAX_BATCH_SIZE),
});

export const WriteResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('stored'), record: WireRecordSchema }),
    z.object({ status: z.literal('rejected'), problem: ProblemSchema }),
  ])
  .meta({ id: 'WriteResult' });

export const SyncQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  minDate: LocalDateSchema.optional(),
});

export const SyncPageSchema = z
  .object({
    records: z.array(WireRecordSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    generation: z.string().meta({ description: 'Changes when the database is restored.' }),
  })
  .meta({ id: 'SyncPage' });

export type RecordType = z.output<typeof RecordTypeSchema>;
export type RecordKey = z.output<typeof RecordKeySchema>;
export type WireRecord = z.output<typeof WireRecordSchema>;
export type SyncQuery = z.output<typeof SyncQuerySchema>;
export type SyncPage = z.output<typeof SyncPageSchema>;
