// A child process of render.ts. It renders each job that it receives and then replies.
import { getMediaPaths } from '../catalogue/publishedFiles.ts';
import type { ResolvedEntry } from '../catalogue/entryResolution.ts';
import { writeClip } from '../output/clip.ts';

process.on('message', async ({ exercise, movement }: ResolvedEntry) => {
  await writeClip(movement, ...getMediaPaths(exercise));
  process.send!(exercise.id);
});
