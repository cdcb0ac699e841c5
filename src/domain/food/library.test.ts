import { createFood, createFoodLog } from '../../../test/fixtures/food';
import type { StoredRecord } from '../records';
import { createFoodLibrary, proposeChoice, toFood } from './library';
import type { FoodChoice } from './types';

const TODAY = '2027-05-04';
const DAL = createFood('Dal tadka', 112);
const POHA = createFood('Poha', 160);

const listNames = (choices: FoodChoice[]) => choices.map((choice) => choice.food.name);

function createCustomFood(servingGrams: number): StoredRecord<'food'> {
  const servingUnits = [{ label: 'serving', grams: servingGrams }];
  const per100g = { kcal: 140, protein: 8, carb: 20, fat: 3 };
  const data = { name: 'Rajma', region: 'indian', barcode: null, per100g, servingUnits } as const;
  return { type: 'food', id: 'rajma', date: null, updatedAt: TODAY, data };
}

test('a food that is eaten often ranks before one that was eaten once, later', () => {
  const logs = ['2027-05-01', '2027-05-02'].map((date) => createFoodLog(date, 'lunch', DAL));
  const { recent } = createFoodLibrary([...logs, createFoodLog(TODAY, 'lunch', POHA)], [], TODAY);
  expect(listNames(recent)).toEqual(['Dal tadka', 'Poha']);
});

test('the foods of the target meal rank first', () => {
  const logs = [createFoodLog('2027-05-02', 'breakfast', POHA), createFoodLog(TODAY, 'lunch', DAL)];
  expect(listNames(createFoodLibrary(logs, [], TODAY, 'breakfast').recent)[0]).toBe('Poha');
});

test('her last portion is proposed', () => {
  const logs = [
    createFoodLog('2027-05-02', 'lunch', DAL, 300),
    createFoodLog(TODAY, 'lunch', DAL, 75),
  ];
  expect(proposeChoice(DAL, createFoodLibrary(logs, [], TODAY)).amount.grams).toBe(75);
});

test('the energy that she typed for a product is remembered', () => {
  const library = createFoodLibrary(
    [createFoodLog(TODAY, 'snack', createFood('Puffs', 400))],
    [],
    TODAY,
  );
  expect(proposeChoice(createFood('Puffs', null), library).food.per100g.kcal).toBe(400);
});

test('a deleted custom food is not offered', () => {
  const log = createFoodLog(TODAY, 'snack', createFood('Laddoo', 410, { source: 'member' }));
  expect(createFoodLibrary([log], [], TODAY).recent).toEqual([]);
});

test('two servings of her own food stay two servings after their weight is edited', () => {
  const log = createFoodLog(TODAY, 'lunch', toFood(createCustomFood(200)), 400);
  const { recent } = createFoodLibrary([log], [createCustomFood(100)], TODAY);
  expect(recent[0]?.amount).toEqual({ grams: 200, unit: { label: 'serving', grams: 100 } });
});

test('her own katori is not replaced by the katori of the catalogue', () => {
  const unit = { label: 'katori', grams: 220 };
  const log = createFoodLog(TODAY, 'lunch', { ...DAL, servingUnits: [unit] }, 220);
  expect(proposeChoice(DAL, createFoodLibrary([log], [], TODAY)).amount.grams).toBe(220);
});
