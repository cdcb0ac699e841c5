import sharp from 'sharp';

import { Problem } from '../../http/problem.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const SIGNATURE_BYTES = 12;

/** JPEG, PNG and WebP, in hexadecimal. No other format reaches a decoder. */
const IMAGE_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** Throws a 4xx problem unless the header of `file` is that of an acceptable image. */
export async function validatePhoto(file: Buffer): Promise<void> {
  if (!IMAGE_SIGNATURE.test(file.toString('hex', 0, SIGNATURE_BYTES))) {
    throw new Problem(415, 'unsupported_image', 'photo must be a JPEG, PNG or WebP image.');
  }
  const { width, height } = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => {
      throw new Problem(422, 'unreadable_image', 'photo has a corrupt header.');
    });
  if (width * height > MAX_PIXEL_COUNT) {
    const detail = `photo is ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT} pixels.`;
    throw new Problem(413, 'image_too_large', detail);
  }
}
