import { pipeline } from 'node:stream/promises';

import { defineRoute } from '../../http/route.ts';
import { generateExportChunks } from './export.ts';
import { AccountSchema, ExportSchema } from './schemas.ts';
import { deleteAccount, getAccount } from './service.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: "Read the member's address, Premium status and remaining quotas",
    method: 'get',
    path: '/account',
    access: 'member',
    response: AccountSchema,
    handle: ({ userId }, dependencies) => getAccount(dependencies, userId),
  }),

  defineRoute({
    operationId: 'exportAccount',
    summary: "Stream all of the member's data as one JSON document",
    method: 'get',
    path: '/export',
    access: 'member',
    response: { contentType: 'application/json', schema: ExportSchema },
    async handle({ userId, response }, dependencies) {
      const { database, getNow } = dependencies;
      const account = await getAccount(dependencies, userId);
      response.attachment('ritu-export.json');
      await pipeline(generateExportChunks(database, account, getNow()), response);
    },
  }),

  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account and all of its data',
    method: 'delete',
    path: '/account',
    access: 'member',
    response: null,
    handle: ({ userId }, dependencies) => deleteAccount(dependencies, userId),
  }),
];
