import { createFood, createFoodLog } from '../../../test/fixtures/food';
import { createEditChanges, createFoodLogChanges, listMealLogs, toPortion } from './foodLogs';

const DAL = createFood('Dal', 120);
const log = createFoodLog('2027-05-03', 'lunch', DAL);
const createId = () => 'new-id';

test.each(['2027-06-11T12:00:00Z', '2027-06-13T11:00:00Z'])(
  'an entry has the chosen date when it is logged at %s',
  (instant) => {
    const target = { date: '2027-06-12', meal: 'lunch', method: 'search' } as const;
    const [change] = createFoodLogChanges([toPortion(log)], target, {
      now: new Date(instant),
      createId,
    });
    expect(change?.date).toBe('2027-06-12');
  },
);

test('a meal lists its entries in the order of logging', () => {
  const laterLog = createFoodLog('2027-05-03', 'lunch', DAL);
  expect(listMealLogs([laterLog, log], 'lunch')).toEqual([log, laterLog]);
});

test('moving to another meal keeps the record', () => {
  const changes = createEditChanges(
    log,
    toPortion(log),
    { date: log.date, meal: 'dinner' },
    createId,
  );
  expect(changes).toMatchObject([{ id: log.id, data: { meal: 'dinner', kcal: 180 } }]);
});

test('moving to another day creates the new record before it deletes the old one', () => {
  const changes = createEditChanges(
    log,
    toPortion(log),
    { date: '2027-04-30', meal: 'lunch' },
    createId,
  );
  expect(changes).toMatchObject([
    { id: 'new-id', date: '2027-04-30', data: { kcal: 180 } },
    { id: log.id, data: null },
  ]);
});
