import { createProfile } from '../../../test/createProfile';
import { compareProposal } from './proposalComparison';

const DATE = '2027-05-06';
const STATE = {
  profile: createProfile(),
  findWorkout: () => ({ title: 'Legs', minutes: 30, lightMinutes: 22 }),
};

test.each([
  [{ type: 'set_water_goal', ml: 3000 }, '2,500 ml', '3,000 ml'],
  [{ type: 'set_kcal_target', kcal: 1600 }, '1,801 kcal', '1,600 kcal'],
  [
    { type: 'change_plan', change: { kind: 'lighten_day', date: DATE } },
    'Legs · 30 min',
    'Lighter · 22 min',
  ],
  [{ type: 'change_plan', change: { kind: 'skip_day', date: DATE } }, 'Legs · 30 min', 'Rest'],
])('%j replaces "%s" with "%s"', (proposal, before, after) => {
  expect(compareProposal(proposal, STATE)).toEqual({ before, after });
});

test('a log replaces nothing', () => {
  expect(compareProposal({ type: 'log_water', ml: 250, date: DATE }, STATE)).toBeUndefined();
});
