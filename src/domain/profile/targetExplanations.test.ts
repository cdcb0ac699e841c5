import { createProfile } from '../../../test/createProfile';
import { explainTargets } from './targetExplanations';

const TODAY = '2027-05-04';

test('names the deficit of a member who is losing weight', () => {
  expect(explainTargets(createProfile(), TODAY).kcal).toContain('minus 400 kcal');
});

test.each([{ goal: 'tone' }, { lifeStage: 'pregnant' }] as const)(
  'names no deficit for %o',
  (overrides) => {
    expect(explainTargets(createProfile(overrides), TODAY).kcal).not.toContain('400');
  },
);

test('gives the rates per pound in imperial units', () => {
  expect(explainTargets(createProfile({ units: 'imperial' }), TODAY)).toMatchObject({
    macros: expect.stringContaining('for each lb'),
    water: expect.stringContaining('fl oz for each lb'),
  });
});
