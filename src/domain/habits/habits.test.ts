import type { StoredRecord } from '../records';
import { createHabitCheck, listHabitStatuses, validateHabit } from './habits';

const TODAY = '2028-03-01';
const WALK = {
  id: 'walk',
  data: { name: 'Walk', target: 'daily', createdAt: '2027-01-01T00:00:00Z' },
} as StoredRecord<'habit'>;

test.each([
  ['counts back from today', ['2028-02-28', '2028-02-29', '2028-03-01'], 3],
  ['survives an unticked today', ['2028-02-28', '2028-02-29'], 2],
  ['ends at a missed day', ['2028-02-27', '2028-02-28', '2028-03-01'], 1],
  ['is zero after two unticked days', ['2028-02-28'], 0],
])('a streak %s', (_, dates, expected) => {
  const checks = dates.map(
    (date) => createHabitCheck('walk', date, true) as StoredRecord<'habitCheck'>,
  );

  expect(listHabitStatuses([WALK], checks, TODAY)[0].streakDays).toBe(expected);
});

test.each([' ', 'x'.repeat(61), 'walk'])('the name %j is refused', (name) => {
  expect(validateHabit('new', name, [WALK], new Date()).error).toEqual(expect.any(String));
});

test('renaming keeps the creation time', () => {
  expect(validateHabit('walk', ' Long walk ', [WALK], new Date()).value?.data).toEqual({
    ...WALK.data,
    name: 'Long walk',
  });
});
