import { z } from 'zod';

import { Problem } from '../../http/problem.ts';
import { defineRoute } from '../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    problems: [503],
    async handle(_input, { pool }) {
      await pool.query('select 1').catch(() => {
        throw new Problem(503, 'database_unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' as const };
    },
  }),
];
