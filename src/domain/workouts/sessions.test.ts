import {
  createPlanDay,
  createSessionRecord,
  createSquatSession,
} from '../../../test/fixtures/workouts';
import { createExerciseHistory, listPersonalBests } from './exerciseHistory';
import { deleteSession } from './planEdits';
import { correctSession } from './sessions';

test('the kcal estimate scales with a corrected duration', () => {
  const correction = { minutes: 60, effort: 5, exercises: [] };
  expect(correctSession(createSquatSession('2027-05-03', 10), correction).data.kcalEstimate).toBe(
    300,
  );
});

test('deleting a session makes its day pending again', () => {
  const day = createPlanDay('2027-05-03', { status: 'done' });
  const session = createSessionRecord('2027-05-03', { planDayId: day.id });
  expect(deleteSession(session, [day])[1]).toMatchObject({ data: { status: 'pending' } });
});

describe('personal bests after 10 kg × 10', () => {
  function listBests(session) {
    const history = createExerciseHistory([createSquatSession('2027-05-03', 10), session]);
    return listPersonalBests(history, session.id);
  }

  test.each([
    [12, [8], 1],
    [10, [11], 1],
    [10, [10], 0],
    [8, [20], 0],
  ])('%i kg × %j gives %i', (kg, repCounts, expectedCount) => {
    expect(listBests(createSquatSession('2027-05-05', kg, repCounts))).toHaveLength(expectedCount);
  });

  test('an exercise that occurs twice in a session counts with its heavier entry', () => {
    const exercises = [8, 12].flatMap((kg) => createSquatSession('2027-05-05', kg).data.exercises);
    expect(listBests(createSessionRecord('2027-05-05', { exercises }))).toMatchObject([
      { bestSet: { kg: 12 } },
    ]);
  });
});
