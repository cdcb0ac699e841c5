import { EMPTY_CYCLE_DAY } from '../cycle/cycleDay';
import { createCheckInChanges } from './history';

const DATE = '2027-05-03';
const CYCLE_DAYS = new Map([[DATE, { ...EMPTY_CYCLE_DAY, flow: 'light', energy: 3 }]]);

test('a check-in with a new energy keeps the day’s flow', () => {
  const changes = createCheckInChanges(CYCLE_DAYS, DATE, { sleepHours: 7, soreness: 2, energy: 4 });

  expect(changes.at(-1)).toMatchObject({ type: 'cycleDay', data: { flow: 'light', energy: 4 } });
});

test('a check-in with the logged energy does not rewrite the cycle day', () => {
  const changes = createCheckInChanges(CYCLE_DAYS, DATE, { sleepHours: 7, soreness: 2, energy: 3 });

  expect(changes.map(({ type }) => type)).toEqual(['recoveryCheckIn']);
});
