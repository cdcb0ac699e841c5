import { createFood, createPhotoCandidate, createPhotoScan } from '../../../test/fixtures/food';
import { describePhotoItem, listProposedItems, listSuggestions } from './photoDraft';
import type { FoodPortion } from './types';

const SCAN = createPhotoScan([
  createPhotoCandidate(createFood('Veg biryani', 150), {
    role: 'item',
    portionSource: 'usual',
    variants: [createFood('Egg biryani', 165)],
  }),
  createPhotoCandidate(createFood('Pulao', 140)),
]);

const listNames = (portions: FoodPortion[]) => portions.map((portion) => portion.name);

test('only items start on the plate', () => {
  expect(listNames(listProposedItems(SCAN))).toEqual(['Veg biryani']);
});

test('an unsure scan starts with an empty plate', () => {
  expect(listProposedItems({ ...SCAN, isUnsure: true })).toEqual([]);
});

test('other recipes of a dish are suggested before other dishes', () => {
  expect(listNames(listSuggestions(SCAN, listProposedItems(SCAN)))).toEqual([
    'Egg biryani',
    'Pulao',
  ]);
});

test('a weight is labelled as an estimate until she changes it', () => {
  const item = listProposedItems(SCAN)[0]!;
  expect(describePhotoItem(SCAN, item)).toMatch('Estimate: your usual');
  expect(describePhotoItem(SCAN, { ...item, grams: 300 })).not.toMatch('Estimate');
});
