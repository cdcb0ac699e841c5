import { resolveServerPath } from '../../src/paths.ts';

export const RENDERER_DIRECTORY = resolveServerPath('tools/animation');
export const CATALOGUE_DIRECTORY = resolveServerPath('data/exercises');
export const MANIFEST_DIRECTORY = resolveServerPath('data/exercises/generated');
export const MEDIA_DIRECTORY = resolveServerPath('media/exercises');
export const CACHE_DIRECTORY = resolveServerPath('.cache/animation');
