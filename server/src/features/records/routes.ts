import { z } from 'zod';

import { Problem } from '../../http/problem.ts';
import { defineRoute } from '../../http/route.ts';
import {
  BatchRequestSchema,
  RecordContentSchema,
  RecordKeySchema,
  SyncPageSchema,
  SyncQuerySchema,
  WireRecordSchema,
  WriteResultSchema,
} from './schemas.ts';
import { getRecord, getSyncPage, writeRecords } from './service.ts';
import { parseRecord } from './validation.ts';

/** Fits a full batch of the longest chat messages. */
const MAX_BATCH_BYTES = 16 * 1024 * 1024;

export const recordRoutes = [
  defineRoute({
    operationId: 'putRecord',
    summary:
      'Write one record and return the winner: the newer `updatedAt`, or the stored on a tie',
    method: 'put',
    path: '/records/{type}/{id}',
    access: 'member',
    params: RecordKeySchema,
    body: RecordContentSchema,
    response: WireRecordSchema,
    problems: [409],
    handle: ({ params, body, userId }, { getNow, recordWriter }) =>
      recordWriter.writeRecord({ userId, ...parseRecord({ ...params, ...body }, getNow()) }),
  }),

  defineRoute({
    operationId: 'putRecordBatch',
    summary: 'Write up to 500 records and return one result for each, in request order',
    method: 'post',
    path: '/records/batch',
    access: 'member',
    body: BatchRequestSchema,
    maxBodyBytes: MAX_BATCH_BYTES,
    response: z.object({ results: z.array(WriteResultSchema) }),
    async handle({ body, userId }, dependencies) {
      const outcomes = await writeRecords(dependencies, userId, body.records);
      const results = outcomes.map((outcome) =>
        outcome instanceof Problem
          ? { status: 'rejected' as const, problem: outcome.details }
          : { status: 'stored' as const, record: outcome },
      );
      return { results };
    },
  }),

  defineRoute({
    operationId: 'getRecord',
    summary: 'Read one record or its tombstone',
    method: 'get',
    path: '/records/{type}/{id}',
    access: 'member',
    params: RecordKeySchema,
    response: WireRecordSchema,
    problems: [404],
    handle: ({ params, userId }, { database }) => getRecord(database, { userId, ...params }),
  }),

  defineRoute({
    operationId: 'getSyncPage',
    summary: 'List the records written after a cursor; `minDate` leaves out older logs',
    method: 'get',
    path: '/sync',
    access: 'member',
    query: SyncQuerySchema,
    response: SyncPageSchema,
    handle: ({ query, userId }, { database }) => getSyncPage(database, userId, query),
  }),
];
