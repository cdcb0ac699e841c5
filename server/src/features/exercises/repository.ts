import type { Database } from '../../db/connection.ts';
import type { Exercise } from './schemas.ts';
import { exerciseCatalogueVersion, exercises } from './tables.ts';

export async function listExercises(database: Database): Promise<Exercise[]> {
  return database.select().from(exercises).orderBy(exercises.id);
}

export async function getCatalogueVersion(database: Database): Promise<string> {
  const [row] = await database.select().from(exerciseCatalogueVersion);
  if (!row) throw new Error('The table exercise_catalogue_version must have one row.');
  return row.version;
}
