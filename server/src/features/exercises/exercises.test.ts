import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { createTestServer } from '../../../test/testServer.ts';
import { mergeSeedRows } from '../../db/mergeSeedRows.ts';
import { applySeeds } from '../../db/seed.ts';
import { ExerciseSchema } from './schemas.ts';
import { exerciseSeed } from './seed.ts';
import { exercises } from './tables.ts';

const server = await createTestServer();
const { database } = server;
const member = await server.createMember();

await applySeeds(database, [exerciseSeed]);
const seededExercises = (await member.api.get('/exercises').expect(200)).body.exercises;
const [firstExercise, secondExercise] = seededExercises;

function renameExercise(id: string, name: string) {
  return database.update(exercises).set({ name }).where(eq(exercises.id, id));
}

describe('GET /exercises', () => {
  test('returns exercises in the published schema', () => {
    expect(ExerciseSchema.strict().array().min(2).safeParse(seededExercises).error).toBeUndefined();
  });

  test('answers 304 to the current ETag', async () => {
    const { headers } = await member.api.head('/exercises');

    await member.api.get('/exercises').set('If-None-Match', headers.etag).expect(304);
  });

  test('returns a console edit to a client with the earlier ETag', async () => {
    const { headers } = await member.api.head('/exercises');
    await renameExercise(firstExercise.id, 'Edited');

    const { body } = await member.api.get('/exercises').set('If-None-Match', headers.etag);

    expect(body.exercises[0].name).toBe('Edited');
  });
});

test('gives an edited exercise its new clip at the next seed and keeps the edit', async () => {
  const animationUrl = '/media/exercises/new.mp4';
  await renameExercise(secondExercise.id, 'Edited');

  await mergeSeedRows(
    database,
    exercises,
    seededExercises.with(1, { ...secondExercise, animationUrl }),
  );

  const { body } = await member.api.get('/exercises');
  expect(body.exercises[1]).toMatchObject({ name: 'Edited', animationUrl });
});

test.each([
  ["level = 'expert'", 'exercises_level_check'],
  ["equipment = '{dumbell}'", 'exercises_equipment_check'],
  ["steps = '{Squat}'", 'exercises_steps_check'],
  ['default_reps = null, default_seconds = null', 'exercises_default_amount_check'],
])('refuses the console edit %s', async (assignment, constraint) => {
  const edit = server.dependencies.pool.query(`update exercises set ${assignment}`);

  await expect(edit).rejects.toMatchObject({ constraint });
});

describe('media', () => {
  test('serves a poster without a token, cached as immutable', async () => {
    const { headers } = await server.api.get(firstExercise.posterUrl).expect(200);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  test('serves a byte range of a clip', async () => {
    const request = server.api.get(firstExercise.animationUrl).set('Range', 'bytes=0-99');

    await request.expect(206).expect('Content-Length', '100');
  });

  test('a refused range is not cached', async () => {
    const request = server.api.get(firstExercise.animationUrl).set('Range', 'bytes=99999999-');

    await request.expect(416).expect('Cache-Control', 'no-store');
  });

  test('answers 404 for a missing file', async () => {
    await server.api.get('/media/exercises/missing.mp4').expect(404);
  });
});
