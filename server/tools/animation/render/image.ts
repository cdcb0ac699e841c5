import sharp, { type Sharp } from 'sharp';

/** A square RGBA image with premultiplied alpha. */
export interface Image {
  size: number;
  pixels: Uint8ClampedArray;
}

export const CHANNEL_COUNT = 4;
const MAX_CHANNEL_VALUE = 255;

export function createImage(size: number): Image {
  return { size, pixels: new Uint8ClampedArray(size * size * CHANNEL_COUNT) };
}

/** Source-over compositing. The color and `opacity` run from 0 to 1. */
export function blendPixel(
  { size, pixels }: Image,
  x: number,
  y: number,
  red: number,
  green: number,
  blue: number,
  opacity: number,
): void {
  const offset = (y * size + x) * CHANNEL_COUNT;
  const gain = opacity * MAX_CHANNEL_VALUE;
  const transparency = 1 - opacity;
  pixels[offset] = red * gain + pixels[offset]! * transparency;
  pixels[offset + 1] = green * gain + pixels[offset + 1]! * transparency;
  pixels[offset + 2] = blue * gain + pixels[offset + 2]! * transparency;
  pixels[offset + 3] = gain + pixels[offset + 3]! * transparency;
}

export function openImage({ size, pixels }: Image): Sharp {
  return sharp(pixels, {
    raw: { width: size, height: size, channels: CHANNEL_COUNT, premultiplied: true },
  });
}
