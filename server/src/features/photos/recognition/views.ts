import sharp, { type Region, type Sharp } from 'sharp';

/** The side of the training photos. Every view passes through it, so that sharpness matches. */
const BASE_SIZE = 224;
const DECODED_SIZE = 448;
const REGION_FRACTION = 0.55;

/** The backbone's food output needs the first view, which has its native resolution. */
const WHOLE_VIEWS = [
  { size: BASE_SIZE, isMirrored: false },
  { size: 352, isMirrored: true },
  { size: 448, isMirrored: false },
];

/** Interleaved 8-bit RGB. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Decodes an image upright, opaque and no larger than the regions need. */
export function decodeImage(file: Uint8Array): Promise<RgbImage> {
  return renderImage(
    sharp(file, { autoOrient: true, failOn: 'error' })
      .resize(DECODED_SIZE, DECODED_SIZE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  );
}

/** The central square of `image` at several scales. The model's outputs are averaged over them. */
export async function createWholeViews(image: RgbImage): Promise<RgbImage[]> {
  const base = await renderImage(openImage(image).resize(BASE_SIZE, BASE_SIZE));
  return Promise.all(
    WHOLE_VIEWS.map(({ size, isMirrored }) =>
      renderImage(openImage(base).resize(size, size).flop(isMirrored)),
    ),
  );
}

/** The four overlapping corners of `image`. */
export function createRegionViews(image: RgbImage): Promise<RgbImage[]> {
  const width = Math.ceil(image.width * REGION_FRACTION);
  const height = Math.ceil(image.height * REGION_FRACTION);
  const regions: Region[] = [0, image.height - height].flatMap((top) =>
    [0, image.width - width].map((left) => ({ left, top, width, height })),
  );
  return Promise.all(
    regions.map((region) =>
      renderImage(openImage(image).extract(region).resize(BASE_SIZE, BASE_SIZE)),
    ),
  );
}

function openImage({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
