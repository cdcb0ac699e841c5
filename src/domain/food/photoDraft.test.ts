import { createFood, createPhotoCandidate, createPhotoScan } from '../../../test/fixtures/food';
import {
  createPhotoConfirmation,
  describePhotoItem,
  listProposedItems,
  listSuggestions,
} from './photoDraft';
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

test('a proposed weight is labelled as an estimate', () => {
  expect(describePhotoItem(SCAN, listProposedItems(SCAN)[0])).toMatch('Estimate: your usual');
});

test('a weight that she has changed is not an estimate', () => {
  const item = { ...listProposedItems(SCAN)[0], grams: 300 };
  expect(describePhotoItem(SCAN, item)).not.toMatch('Estimate');
});

test('a confirmation omits a portion that refers to no food', () => {
  const [item] = listProposedItems(SCAN);
  expect(createPhotoConfirmation([item, { ...item, foodId: null }])).toEqual({
    items: [{ foodId: 'veg-biryani', grams: 150 }],
  });
});
