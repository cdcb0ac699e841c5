import { spawnSync } from 'node:child_process';

import { memoize } from 'es-toolkit';

import { FRAME_RATE_HZ, getFrameKey, solveFrames } from '../motion/frames.ts';
import type { Movement } from '../motion/movement.ts';
import { type Image, openImage } from '../render/image.ts';
import { createRenderer } from '../render/renderer.ts';
import { dependsOnPhase } from '../scene/propParts.ts';
import { createTemporaryPath, moveFile, writeFileAtomically } from './atomicWrite.ts';
import { selectPosterFrame } from './keyPoses.ts';

const CLIP_SIZE_PIXELS = 480;
const POSTER = { sizePixels: 360, quality: 78 };

const FFMPEG_ARGUMENTS = [
  ['-loglevel', 'error'],
  ['-filter_threads', '1'],

  // Input: raw frames on stdin.
  ['-f', 'rawvideo'],
  ['-pixel_format', 'rgba'],
  ['-video_size', `${CLIP_SIZE_PIXELS}x${CLIP_SIZE_PIXELS}`],
  ['-framerate', `${FRAME_RATE_HZ}`],
  ['-i', '-'],

  // Explicit BT.709 and sRGB tags let players reproduce the background color.
  ['-vf', 'scale=out_color_matrix=bt709:flags=bilinear,format=yuv420p'],
  ['-colorspace', 'bt709'],
  ['-color_primaries', 'bt709'],
  ['-color_trc', 'iec61966-2-1'],

  ['-c:v', 'libx264'],
  ['-profile:v', 'high'],
  ['-preset', 'faster'],
  ['-crf', '26'],
  ['-g', '300'], // Longer than any loop, so one I-frame suffices.
  ['-threads', '1'], // The encoded bytes depend on the thread count.
  ['-movflags', '+faststart'],
  ['-f', 'mp4'],
].flat();

function encodeClip(images: Image[], outputPath: string): void {
  const temporaryPath = createTemporaryPath();
  const result = spawnSync('ffmpeg', [...FFMPEG_ARGUMENTS, temporaryPath], {
    input: Buffer.concat(images.map(({ pixels }) => new Uint8Array(pixels.buffer))),
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  if (result.status !== 0) {
    const reason = result.error?.message ?? `exit status ${result.status}`;
    throw new Error(`ffmpeg (resolved from PATH) failed to write ${outputPath}: ${reason}`);
  }
  moveFile(temporaryPath, outputPath);
}

/** Writes one loop as an H.264 MP4, and its poster as a WebP. */
export async function writeClip(
  movement: Movement,
  clipPath: string,
  posterPath: string,
): Promise<void> {
  const frames = solveFrames(movement);
  const options = { sizePixels: CLIP_SIZE_PIXELS, supersampling: 2 };
  const isPhaseDependent = dependsOnPhase(movement.props);
  const renderFrame = memoize(createRenderer(movement, frames, options), {
    getCacheKey: (frame) => (isPhaseDependent ? frame.phase : getFrameKey(frame)),
  });
  encodeClip(
    frames.map((frame) => renderFrame(frame)),
    clipPath,
  );

  const poster = openImage(renderFrame(selectPosterFrame(frames)))
    .removeAlpha()
    .resize(POSTER.sizePixels)
    .webp({ quality: POSTER.quality });
  writeFileAtomically(posterPath, await poster.toBuffer());
}
