import sharp, { type OverlayOptions } from 'sharp';

import type { ResolvedEntry } from '../catalogue/entryResolution.ts';
import { solveStillFrames } from '../motion/frames.ts';
import { CHANNEL_COUNT } from '../render/image.ts';
import { createRenderer } from '../render/renderer.ts';
import { writeFileAtomically } from './atomicWrite.ts';
import { selectKeyPoses } from './keyPoses.ts';

interface SheetLayout {
  cellPixels: number;
  posesPerExercise: number;
  columnCount: number;
  rowCount: number;
}

export const COMPACT_LAYOUT: SheetLayout = {
  cellPixels: 240,
  posesPerExercise: 2,
  columnCount: 4,
  rowCount: 5,
};
export const DETAILED_LAYOUT: SheetLayout = {
  cellPixels: 320,
  posesPerExercise: 5,
  columnCount: 1,
  rowCount: 4,
};

/** Writes a PNG with the key poses of each entry, labelled with its id. */
export async function writeContactSheet(
  entries: ResolvedEntry[],
  layout: SheetLayout,
  outputPath: string,
): Promise<void> {
  const { cellPixels, posesPerExercise, columnCount } = layout;
  const width = cellPixels * posesPerExercise * columnCount;
  const height = cellPixels * Math.ceil(entries.length / columnCount);
  const cells: OverlayOptions[] = [];
  const labels: string[] = [];
  for (const [i, { exercise, movement }] of entries.entries()) {
    const left = (i % columnCount) * posesPerExercise * cellPixels;
    const top = Math.floor(i / columnCount) * cellPixels;
    const frames = solveStillFrames(movement);
    const renderFrame = createRenderer(movement, frames, {
      sizePixels: cellPixels,
      supersampling: 1,
    });
    for (const [j, frame] of selectKeyPoses(frames, posesPerExercise).entries()) {
      const input = Buffer.from(renderFrame(frame).pixels.buffer);
      cells.push({
        input,
        raw: { width: cellPixels, height: cellPixels, channels: CHANNEL_COUNT },
        left: left + j * cellPixels,
        top,
      });
    }
    labels.push(
      `<rect x="${left}" y="${top}" width="${cellPixels * posesPerExercise}" height="${cellPixels}" fill="none" stroke="#999"/>`,
      `<text x="${left + 5}" y="${top + 15}" font-family="sans-serif" font-size="15">${exercise.id}</text>`,
    );
  }
  const overlay = Buffer.from(`<svg width="${width}" height="${height}">${labels.join('')}</svg>`);
  const sheet = sharp({ create: { width, height, channels: 3, background: 'white' } }).composite([
    ...cells,
    { input: overlay },
  ]);
  writeFileAtomically(outputPath, await sheet.png({ compressionLevel: 2 }).toBuffer());
}
