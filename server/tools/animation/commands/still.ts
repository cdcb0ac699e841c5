// Writes the poster pose of one exercise as a transparent WebP, for use inside the app.
import { loadFamilies, selectFamilies } from '../catalogue/families.ts';
import { solveStillFrames } from '../motion/frames.ts';
import { openImage } from '../output/clip.ts';
import { selectKeyPoses } from '../output/keyPoses.ts';
import { createRenderer } from '../render/renderer.ts';

const STILL_OPTIONS = { sizePixels: 900, supersampling: 3, isTransparent: true };

const [id, outputPath] = process.argv.slice(2);
if (!id || !outputPath) throw new Error('Expected the arguments <exercise id> <output path>');
const { movement } = selectFamilies(await loadFamilies(), [id])[0]!.entries[0]!;
const frame = selectKeyPoses(solveStillFrames(movement), 2).at(-1)!;
const renderFrame = createRenderer(movement, [frame], STILL_OPTIONS);
await openImage(renderFrame(frame)).webp({ quality: 90 }).toFile(outputPath);
