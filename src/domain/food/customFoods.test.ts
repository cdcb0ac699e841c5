import { createCustomFoodForm, type CustomFoodForm, validateCustomFood } from './customFoods';

function validateFields(fields: Partial<CustomFoodForm>) {
  return validateCustomFood({ ...createCustomFoodForm({ name: 'Bar' }), kcal: '120', ...fields });
}

test('values per serving are stored per 100 g', () => {
  const { value } = validateFields({ basis: 'perServing', servingGrams: '25', protein: '2,5' });
  expect(value?.per100g).toMatchObject({ kcal: 480, protein: 10 });
});

test('an empty micronutrient is unknown', () => {
  expect(validateFields({ fibre: '0' }).value?.per100g).toMatchObject({ fibre: 0, ironMg: null });
});

test('energy 0 is accepted', () => {
  expect(validateFields({ kcal: '0' }).value?.per100g.kcal).toBe(0);
});

test('editing without a change keeps the food', () => {
  const food = validateFields({ servingLabel: 'bar', servingGrams: '40', ironMg: '1.25' }).value!;
  expect(validateCustomFood(createCustomFoodForm(food)).value).toEqual(food);
});

test.each<[string, Partial<CustomFoodForm>]>([
  ['name', { name: '  ' }],
  ['kcal', { kcal: '' }],
  ['kcal', { basis: 'perServing', servingGrams: '10', kcal: '120' }],
  ['servingGrams', { basis: 'perServing' }],
  ['servingGrams', { servingLabel: 'bar' }],
  ['fat', { protein: '60', carb: '60' }],
  ['barcode', { barcode: '123' }],
])('%s is refused for %j', (field, fields) => {
  expect(validateFields(fields).errors).toHaveProperty(field, expect.any(String));
});
