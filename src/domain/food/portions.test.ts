import { createFood } from '../../../test/fixtures/food';
import { formatAmount } from './labels';
import {
  createPortion,
  getTypicalAmount,
  restoreChoice,
  toAmount,
  validateAmount,
} from './portions';

const KATORI = { label: 'katori', grams: 150 };
const DAL = createFood('Dal', 120);

describe('createPortion', () => {
  test('one 25 g serving at 480 kcal per 100 g has 120 kcal', () => {
    const biscuits = createFood('Biscuits', 480, {
      servingUnits: [{ label: 'serving', grams: 25 }],
    });
    expect(createPortion(biscuits, getTypicalAmount(biscuits)).kcal).toBe(120);
  });

  test('a food with energy 0 gives 0 kcal', () => {
    expect(createPortion(createFood('Soda water', 0), { grams: 250 }).kcal).toBe(0);
  });

  test('a food without an energy value is refused', () => {
    expect(() => createPortion(createFood('Puffs', null), { grams: 30 })).toThrow('per100g.kcal');
  });

  test('an unknown micronutrient stays unknown while zero stays zero', () => {
    const food = { ...DAL, per100g: { ...DAL.per100g, fibre: 0 } };
    expect(createPortion(food, { grams: 50 })).toMatchObject({ fibre: 0, ironMg: null });
  });

  test('a 1 g portion restores the values per 100 g', () => {
    const portion = createPortion(createFood('Ghee', 876.54), { grams: 1 });
    expect(restoreChoice(portion)?.food.per100g.kcal).toBe(876.54);
  });
});

describe('amounts', () => {
  test.each(['', '0', '0.9', '3001', '-5', 'abc', '1e3'])('%j grams is refused', (text) => {
    expect(validateAmount(text).error).toBe('Enter a number from 1 to 3,000 g.');
  });

  test('a decimal comma is accepted in a serving count', () => {
    expect(validateAmount('1,5', KATORI).value).toEqual({ grams: 225, unit: KATORI });
  });

  test('servings that weigh over 3,000 g are refused', () => {
    expect(validateAmount('21', KATORI).error).toMatch('1 to 3,000 g');
  });

  test('a serving under 1 g is never proposed', () => {
    const saffron = createFood('Saffron', 310, { servingUnits: [{ label: 'pinch', grams: 0.1 }] });
    expect(getTypicalAmount(saffron)).toEqual({ grams: 100 });
  });

  test.each([
    [225, '1.5 katori'],
    [190, '190 g'],
    [2, '2 g'],
  ])('%d g is shown as %s', (grams, expectedText) => {
    expect(formatAmount(toAmount(DAL, grams))).toBe(expectedText);
  });
});
