import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createCatalogueFood } from '../../../test/foods.ts';
import { confirmMeal, postPhoto, putItems } from '../../../test/photos.ts';
import { pushRecords } from '../../../test/records.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { deleteExpiredRows } from '../../db/expiry.ts';
import { seedFoods } from '../foods/seed.ts';
import { records } from '../records/tables.ts';
import { MAX_CONFIRMED_COUNT, MAX_UNCONFIRMED_COUNT, saveScan } from './embeddingRepository.ts';
import type { PhotoAnalysis } from './recognition/photoModel.ts';
import { photoEmbeddings } from './tables.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const PROBABILITIES = {
  butter_chicken: 0.5,
  dal_tadka: 0.3,
  idli: 0.08,
  poha: 0.06,
  naan: 0.04,
  samosa: 0.02,
};
const ANALYSIS: PhotoAnalysis = {
  isFood: true,
  predictions: Object.entries(PROBABILITIES).map(([label, probability]) => ({
    label,
    probability,
  })),
  regionLabels: [],
  embedding: Int8Array.of(127, -64, 0),
  modelVersion: 'first',
};
const MEAL = [{ foodId: 'poha', grams: 180 }];

const recognizePhoto = vi.fn();
const server = await createTestServer({ overrides: { recognizePhoto } });
await seedFoods(server.database, [
  createCatalogueFood({ name: 'Butter chicken', dietTag: 'non_veg' }),
  ...['Dal tadka', 'Idli', 'Poha', 'Naan', 'Samosa'].map((name) => createCatalogueFood({ name })),
]);

function createImage(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

function createRecord(type: string, date: string | null, data: object) {
  return { type, id: randomUUID(), date, updatedAt: '2026-06-01T08:00:00.000Z', data };
}

function createFoodLog(date: string, grams: number) {
  const nutrients = { kcal: 300, protein: 20, carb: 10, fat: 20 };
  const food = { foodId: 'butter-chicken', name: 'Butter chicken', grams };
  return createRecord('foodLog', date, { ...food, ...nutrients, meal: 'lunch', method: 'search' });
}

function findStoredScans(userId: string) {
  return server.database.select().from(photoEmbeddings).where(eq(photoEmbeddings.userId, userId));
}

const photo = await createImage().jpeg().toBuffer();
let member: Awaited<ReturnType<typeof server.createMember>>;

beforeEach(async () => {
  recognizePhoto.mockReset().mockResolvedValue(ANALYSIS);
  server.clock.set('2026-06-12T10:00:00Z');
  member = await server.createMember();
});

describe('a scan', () => {
  test('returns five candidates, best first', async () => {
    const { body } = await postPhoto(member, photo).expect(200);
    expect(body.candidates).toMatchObject([
      { label: 'butter_chicken', name: 'Butter chicken', confidence: 0.5, role: 'item' },
      ...['dal-tadka', 'idli', 'poha', 'naan'].map((id) => ({ foodId: id, food: { id } })),
    ]);
  });

  test('starts from the typical serving', async () => {
    const { body } = await postPhoto(member, photo);
    expect(body.candidates[0]).toMatchObject({ grams: 150, portionSource: 'typical' });
  });

  test('starts from the median of the five latest logs', async () => {
    const gramsByDay = [900, 900, 900, 200, 210, 220, 500, 90];
    await pushRecords(
      member,
      gramsByDay.map((grams, index) => createFoodLog(`2026-06-0${index + 1}`, grams)),
    );
    const { body } = await postPhoto(member, photo);
    expect(body.candidates[0]).toMatchObject({ grams: 210, portionSource: 'usual' });
  });

  test('reads the diet from the stored profile', async () => {
    await server.database.insert(records).values({
      userId: member.userId,
      type: 'profile',
      id: 'profile',
      updatedAt: new Date(),
      version: 1,
      data: { diet: 'veg' },
    });
    expect((await postPhoto(member, photo)).body.candidates[0].foodId).toBe('dal-tadka');
  });
});

describe('the quota', () => {
  test('allows a free member three scans a day', async () => {
    for (const remainingScans of [2, 1, 0]) {
      expect((await postPhoto(member, photo)).body).toMatchObject({ remainingScans });
    }
    expect((await postPhoto(member, photo).expect(402)).body.code).toBe('quota_exceeded');
  });

  test('counts a retry once', async () => {
    await postPhoto(member, photo, 'scan');
    expect((await postPhoto(member, photo, 'scan')).body.remainingScans).toBe(2);
  });

  test('does not count a photo with no food', async () => {
    recognizePhoto.mockResolvedValue({ ...ANALYSIS, isFood: false });
    expect((await postPhoto(member, photo)).body).toMatchObject({
      candidates: [],
      remainingScans: 3,
    });
  });

  test('does not apply to a Premium member', async () => {
    const premiumMember = await server.createMember({ isPremium: true });
    expect((await postPhoto(premiumMember, photo)).body.remainingScans).toBeNull();
  });
});

describe('an upload', () => {
  test.each(['png', 'webp'] as const)('may be %s', async (format) => {
    const { status } = await postPhoto(member, await createImage().toFormat(format).toBuffer());
    expect(status).toBe(200);
  });

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
  test.each([
    ['text', 415, 'unsupported_image', () => Buffer.from('not an image')],
    ['an empty file', 415, 'unsupported_image', () => Buffer.alloc(0)],
    ['SVG', 415, 'unsupported_image', () => Buffer.from(svg)],
    ['a truncated header', 422, 'unreadable_image', () => photo.subarray(0, 30)],
    ['over 10 MB', 413, 'body_too_large', () => Buffer.concat([photo], 10_000_001)],
    [
      'over 50 megapixels',
      413,
      'image_too_large',
      () => createImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])('of %s gets %i before recognition', async (_name, status, code, createFile) => {
    expect((await postPhoto(member, await createFile())).body).toMatchObject({ status, code });
    expect(recognizePhoto).not.toHaveBeenCalled();
  });
});

describe('a confirmed meal', () => {
  async function isRemembered(scanningMember = member) {
    return (await postPhoto(scanningMember, photo).expect(200)).body.isRemembered;
  }

  test('is offered first for a similar photo, with its grams', async () => {
    await confirmMeal(member, photo, MEAL);
    const { body } = await postPhoto(member, photo);
    expect(body.candidates[0]).toMatchObject({
      ...MEAL[0],
      role: 'item',
      portionSource: 'remembered',
    });
  });

  test('may contain a custom food', async () => {
    const per100g = { kcal: 140, protein: 4, carb: 20, fat: 5 };
    const customFood = createRecord('food', null, {
      name: 'Family pulao',
      region: 'indian',
      barcode: null,
      per100g,
      servingUnits: [],
    });
    await pushRecords(member, [customFood]);
    await confirmMeal(member, photo, [{ foodId: customFood.id, grams: 250 }]);
    const { body } = await postPhoto(member, photo);
    expect(body.candidates[0].food).toMatchObject({ name: 'Family pulao', ownerId: member.userId });
  });

  test('is not offered to another member', async () => {
    await confirmMeal(member, photo, MEAL);
    expect(await isRemembered(await server.createMember())).toBe(false);
  });

  test('is not compared across model versions', async () => {
    await confirmMeal(member, photo, MEAL);
    recognizePhoto.mockResolvedValue({ ...ANALYSIS, modelVersion: 'second' });
    expect(await isRemembered()).toBe(false);
  });

  test('survives a retry of its scan', async () => {
    await postPhoto(member, photo, await confirmMeal(member, photo, MEAL));
    expect(await isRemembered()).toBe(true);
  });

  test('is deleted by an empty list of items', async () => {
    await putItems(member, await confirmMeal(member, photo, MEAL), []).expect(204);
    expect(await findStoredScans(member.userId)).toEqual([]);
  });

  test("cannot be written to another member's scan", async () => {
    await postPhoto(member, photo, 'scan');
    expect((await putItems(await server.createMember(), 'scan', MEAL)).status).toBe(404);
  });

  test('is exported', async () => {
    const id = await confirmMeal(member, photo, MEAL);
    const { body } = await member.api.get('/export');
    expect(body.photoEmbeddings).toMatchObject([{ id, embedding: [127, -64, 0], items: MEAL }]);
  });

  test('is deleted with the account', async () => {
    await confirmMeal(member, photo, MEAL);
    await member.api.delete('/account').expect(204);
    expect(await findStoredScans(member.userId)).toEqual([]);
  });

  test('evicts the oldest one at the limit', async () => {
    await server.database.insert(photoEmbeddings).values(
      Array.from({ length: MAX_CONFIRMED_COUNT }, (_, index) => ({
        ...ANALYSIS,
        userId: member.userId,
        id: `meal-${index}`,
        items: MEAL,
        updatedAt: new Date(index),
      })),
    );
    await confirmMeal(member, photo, MEAL);
    const ids = (await findStoredScans(member.userId)).map(({ id }) => id);
    expect(ids).toHaveLength(MAX_CONFIRMED_COUNT);
    expect(ids).not.toContain('meal-0');
  });
});

describe('unconfirmed scans', () => {
  test('are limited in number', async () => {
    for (let index = 0; index <= MAX_UNCONFIRMED_COUNT; index++) {
      await saveScan(
        server.database,
        { userId: member.userId, id: `scan-${index}` },
        ANALYSIS,
        new Date(index),
      );
    }
    expect(await findStoredScans(member.userId)).toHaveLength(MAX_UNCONFIRMED_COUNT);
  });

  test('are deleted after a day, unlike confirmed ones', async () => {
    const id = await confirmMeal(member, photo, MEAL);
    await postPhoto(member, photo);
    server.clock.advance(DAY_MS + 1);
    await deleteExpiredRows(server.database, server.clock.getNow());
    expect(await findStoredScans(member.userId)).toMatchObject([{ id }]);
  });
});
