import { createFood } from '../../../test/fixtures/food';
import { toFood } from './library';
import { createPortion, getTypicalAmount } from './portions';
import { type RecipeForm, validateRecipe } from './recipes';

const LENTILS = createFood('Lentils', 350, {
  per100g: { kcal: 350, protein: 24, carb: 60, fat: 1, fibre: 11, ironMg: 7 },
});
const ONION = createFood('Onion', 40, {
  per100g: { kcal: 40, protein: 1, carb: 9, fat: 0, fibre: 2 },
});

function validateFields(fields: Partial<RecipeForm> = {}) {
  return validateRecipe({
    name: 'Dal',
    ingredients: [createPortion(LENTILS, { grams: 200 }), createPortion(ONION, { grams: 100 })],
    oilTeaspoons: '4',
    servingCount: '4',
    cookedGrams: '',
    ...fields,
  });
}

function createServing(fields?: Partial<RecipeForm>) {
  const food = toFood({ id: 'dal', data: validateFields(fields).value! });
  return createPortion(food, getTypicalAmount(food));
}

test('a serving is its share of the ingredients and the oil', () => {
  expect(createServing().kcal).toBeCloseTo((700 + 40 + 18 * 8.84) / 4);
});

test('the cooked weight changes the weight of a serving but not its energy', () => {
  expect(createServing({ cookedGrams: '1000' })).toMatchObject({
    grams: 250,
    kcal: expect.closeTo(createServing().kcal),
  });
});

test('a micronutrient is known only if every ingredient states it', () => {
  expect(createServing()).toMatchObject({ fibre: expect.closeTo(6), ironMg: null });
});

test.each<[string, Partial<RecipeForm>]>([
  ['name', { name: '' }],
  ['ingredients', { ingredients: [] }],
  ['servingCount', { servingCount: '0' }],
  ['servingCount', { servingCount: '1', cookedGrams: '4000' }],
  ['cookedGrams', { cookedGrams: '50' }],
])('%s is refused for %j', (field, fields) => {
  expect(validateFields(fields).errors).toHaveProperty(field, expect.any(String));
});
