import { createProfile } from '../../../test/createProfile';
import { UNITS } from '../units';
import { validateHeight, validateTargetWeight, validateWeight } from './measurements';
import { validateKcalTarget, validateWaterTarget } from './profileChanges';

const { weight, volume } = UNITS.metric;

test.each(['64,5', '64.5', ' 64.5 '])('the weight %j is 64.5 kg', (text) => {
  expect(validateWeight(text, weight).value).toBe(64.5);
});

test('a weight of 0 is a field error', () => {
  expect(validateWeight('0', weight).error).toBe('Enter a number from 25 to 350 kg.');
});

test('the water goal "3,000" is 3000 ml', () => {
  expect(validateWaterTarget(createProfile(), '3,000', volume).value?.waterTargetMl).toBe(3000);
});

test('a target weight under BMI 18.5 is refused', () => {
  expect(validateTargetWeight('50', 165, weight).error).toContain('50.5 kg or more');
});

test('a calorie target under 1,200 is refused', () => {
  expect(validateKcalTarget(createProfile(), '1199').error).toContain('1,200');
});

test('5 ft 5 in is 165.1 cm', () => {
  expect(validateHeight({ centimetres: '', feet: '5', inches: '5' }, 'imperial').value).toBe(165.1);
});

test('saving the water goal unchanged in fl oz keeps its millilitres', () => {
  const result = validateWaterTarget(createProfile(), '84.5', UNITS.imperial.volume);

  expect(result.value?.waterTargetMl).toBe(2500);
});
