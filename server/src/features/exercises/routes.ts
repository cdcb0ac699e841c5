import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { getCatalogueVersion, listExercises } from './repository.ts';
import { ExerciseSchema } from './schemas.ts';

export const exerciseRoutes = [
  defineRoute({
    operationId: 'listExercises',
    summary: 'List the exercise catalogue',
    method: 'get',
    path: '/exercises',
    access: 'member',
    response: z.object({ exercises: z.array(ExerciseSchema) }),
    getEtag: ({ database }) => getCatalogueVersion(database),
    handle: async (_input, { database }) => ({ exercises: await listExercises(database) }),
  }),
];
