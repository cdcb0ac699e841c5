import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const RENDERER_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const SERVER_DIRECTORY = join(RENDERER_DIRECTORY, '../..');

export const CATALOGUE_DIRECTORY = join(SERVER_DIRECTORY, 'data/exercises');
export const MANIFEST_DIRECTORY = join(CATALOGUE_DIRECTORY, 'generated');
export const MEDIA_DIRECTORY = join(SERVER_DIRECTORY, 'media/exercises');
export const CACHE_DIRECTORY = join(SERVER_DIRECTORY, '.cache/animation');
