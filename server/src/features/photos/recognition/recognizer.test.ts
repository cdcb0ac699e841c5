import sharp from 'sharp';
import { expect, test } from 'vitest';

import { drawDocument, drawPlate } from '../../../../tools/photos/syntheticPhotos.ts';
import { createLogger } from '../../../logger.ts';
import { findSimilarMeal } from '../findSimilarMeal.ts';
import { createPhotoRecognizer, MAX_PENDING_COUNT } from './recognizer.ts';
import { computeCosineSimilarity } from './vectors.ts';

const recognizePhoto = createPhotoRecognizer(createLogger('error'));
const platePhoto = await drawPlate().jpeg().toBuffer();
const corruptPhoto = platePhoto.subarray(0, 100);
const plate = await recognizePhoto(platePhoto);
const document = await recognizePhoto(await drawDocument().jpeg().toBuffer());
const meals = [{ embedding: plate.embedding, items: [{ foodId: 'poha', grams: 180 }] }];

test('a plate of food is accepted', () => {
  expect(plate.isFood).toBe(true);
});

test('a document is rejected', () => {
  expect(document.isFood).toBe(false);
});

test('a darker, cropped photo of the same plate matches its meal', async () => {
  const retaken = sharp(platePhoto)
    .extract({ left: 30, top: 10, width: 400, height: 400 })
    .modulate({ brightness: 0.85 });
  const { embedding } = await recognizePhoto(await retaken.toBuffer());
  expect(findSimilarMeal(embedding, meals)).toBeDefined();
});

test('an unrelated photo matches no meal', () => {
  expect(findSimilarMeal(document.embedding, meals)).toBeUndefined();
});

test('the EXIF orientation is applied', async () => {
  const sideways = await sharp(platePhoto).rotate(270).png().toBuffer();
  const tagged = await sharp(sideways).withMetadata({ orientation: 6 }).toBuffer();
  const { embedding } = await recognizePhoto(tagged);
  expect(computeCosineSimilarity(embedding, plate.embedding)).toBeGreaterThan(0.99);
});

test.each([
  [
    '16-bit greyscale with transparency',
    () => sharp(platePhoto).ensureAlpha(0.5).toColourspace('grey16').png(),
  ],
  ['CMYK', () => sharp(platePhoto).toColourspace('cmyk')],
  ['one pixel high', () => sharp(platePhoto).resize(3000, 1)],
])('a photo that is %s gets predictions', async (_name, createImage) => {
  const { predictions } = await recognizePhoto(await createImage().toBuffer());
  expect(predictions[0].probability).toBeGreaterThan(0);
});

test('truncated pixel data is refused', async () => {
  const truncatedPhoto = platePhoto.subarray(0, platePhoto.length / 2);
  await expect(recognizePhoto(truncatedPhoto)).rejects.toMatchObject({
    details: { status: 422, code: 'unreadable_image' },
  });
});

test('a photo is refused while the queue is full', async () => {
  const queued = Promise.allSettled(
    Array.from({ length: MAX_PENDING_COUNT }, () => recognizePhoto(corruptPhoto)),
  );
  await expect(recognizePhoto(platePhoto)).rejects.toMatchObject({
    details: { status: 503, code: 'recognizer_busy' },
  });
  await queued;
});
