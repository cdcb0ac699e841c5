import { sumMicronutrient } from './nutrients';

test('a micronutrient total is null when no portion states a value', () => {
  expect(sumMicronutrient([{ fibre: null }, {}], 'fibre').value).toBeNull();
});

test('a micronutrient total is a lower bound when one portion states no value', () => {
  expect(sumMicronutrient([{ fibre: 3 }, {}], 'fibre')).toEqual({ value: 3, isPartial: true });
});
