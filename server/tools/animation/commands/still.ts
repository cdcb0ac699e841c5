// Writes the poster pose of one exercise as a transparent WebP, for use inside the app.
import { resolveArgumentPath } from '../../../src/paths.ts';
import { loadFamilies } from '../catalogue/families.ts';
import { solveStillFrames } from '../motion/frames.ts';
import { selectPosterFrame } from '../output/keyPoses.ts';
import { openImage } from '../render/image.ts';
import { createRenderer } from '../render/renderer.ts';

const STILL_OPTIONS = { sizePixels: 900, supersampling: 3, isTransparent: true };

const [id, outputPath] = process.argv.slice(2);
if (!id || !outputPath) throw new Error('Expected the arguments <exercise id> <output path>');
const entries = (await loadFamilies()).flatMap((family) => family.entries);
const movement = entries.find(({ exercise }) => exercise.id === id)?.movement;
if (!movement) throw new Error(`No valid exercise has the id ${id}`);
const frame = selectPosterFrame(solveStillFrames(movement));
const renderFrame = createRenderer(movement, [frame], STILL_OPTIONS);
await openImage(renderFrame(frame)).webp({ quality: 90 }).toFile(resolveArgumentPath(outputPath));
