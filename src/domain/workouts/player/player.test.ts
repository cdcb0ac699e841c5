import {
  CATALOGUE,
  createPlan,
  createPlanDay,
  createSquatSession,
  createTimedItem,
  SQUAT_ITEM,
} from '../../../../test/fixtures/workouts';
import { UNITS } from '../../units';
import { createExerciseHistory } from '../exerciseHistory';
import type { PlanItem } from '../items';
import type { Session } from '../sessions';
import {
  countDoneSets,
  createWorkout,
  findCurrentSet,
  getElapsedSeconds,
  getRemainingSeconds,
} from './activeWorkout';
import { getCue } from './cues';
import { bringForward, replaceEntries, undoPreviousSet } from './entryEdits';
import { createSession, finishPlanDay } from './finishWorkout';
import {
  advanceWorkout,
  completeSet,
  extendRest,
  pauseWorkout,
  resumeWorkout,
  returnToWorkout,
  skipExercise,
  startSet,
} from './transitions';

const SECOND = 1000;
const MINUTE = 60_000;

/** A workout whose first set starts at time 0. */
function startWorkout(items: PlanItem[], sessions: Session[] = [], units = UNITS.metric) {
  const details = { id: 'workout', title: 'Legs', date: '2027-05-05', planDay: null };
  const context = {
    catalogue: CATALOGUE,
    history: createExerciseHistory(sessions),
    units,
    suggestsLoad: true,
  };
  return startSet(createWorkout(details, { warmUp: [], items, coolDown: [] }, context, 0), 0);
}

describe('timers', () => {
  test('a completed set starts its rest', () => {
    const workout = completeSet(startWorkout([SQUAT_ITEM]), 30 * SECOND);
    expect([workout.phase, getRemainingSeconds(workout, 40 * SECOND)]).toEqual(['rest', 50]);
  });

  test('a rest can be extended', () => {
    expect(getRemainingSeconds(extendRest(completeSet(startWorkout([SQUAT_ITEM]), 0), 0), 0)).toBe(
      75,
    );
  });

  test('a set of reps waits for her', () => {
    const workout = startWorkout([SQUAT_ITEM]);
    expect(advanceWorkout(workout, 5 * MINUTE)).toBe(workout);
  });

  test('timed sets and rests go on while the phone is locked', () => {
    const workout = advanceWorkout(startWorkout([createTimedItem('march', 3)]), 110 * SECOND);
    expect([
      countDoneSets(workout.entries),
      workout.phase,
      getRemainingSeconds(workout, 110 * SECOND),
    ]).toEqual([2, 'work', 20]);
  });

  test('a one-sided timed set runs on both sides', () => {
    const workout = startWorkout([createTimedItem('side-plank')]);
    const cues = [0, 30, 35, 65].map((seconds) =>
      getCue(advanceWorkout(workout, seconds * SECOND)),
    );
    expect(cues).toEqual([
      'Go. 30 seconds each side.',
      'Switch sides.',
      'Go.',
      'Workout complete. Well done.',
    ]);
  });

  test('a pause stops the countdown and the clock', () => {
    const workout = resumeWorkout(
      pauseWorkout(startWorkout([createTimedItem('march')]), 10 * SECOND),
      5 * MINUTE,
    );
    expect([
      getRemainingSeconds(workout, 5 * MINUTE),
      getElapsedSeconds(workout, 5 * MINUTE),
    ]).toEqual([20, 10]);
  });

  test('a forgotten workout logs neither sets nor hours', () => {
    const workout = advanceWorkout(startWorkout([createTimedItem('march', 3)]), 600 * MINUTE);
    expect([countDoneSets(workout.entries), getElapsedSeconds(workout, 600 * MINUTE)]).toEqual([
      0, 0,
    ]);
  });
});

test('a skipped exercise can be brought back', () => {
  const workout = skipExercise(startWorkout([SQUAT_ITEM, createTimedItem('march')]), 0);
  expect(
    findCurrentSet(replaceEntries(workout, bringForward(workout.entries, 0), 0))!.entry.exercise
      .name,
  ).toBe('Goblet squat');
});

describe('returning two days later', () => {
  const now = new Date('2027-05-07T09:00:00').getTime();

  test('moves a workout without a done set to that day', () => {
    expect(returnToWorkout(startWorkout([SQUAT_ITEM]), now)).toMatchObject({
      date: '2027-05-07',
      startedAt: now,
    });
  });

  test('keeps the date of a workout with a done set', () => {
    const workout = completeSet(startWorkout([SQUAT_ITEM]), MINUTE);
    expect(returnToWorkout(workout, now).date).toBe('2027-05-05');
  });
});

describe('undo', () => {
  test('returns to a set of reps without a countdown', () => {
    const workout = undoPreviousSet(completeSet(startWorkout([SQUAT_ITEM]), 0), 0);
    expect([findCurrentSet(workout)!.setIndex, workout.phase]).toEqual([0, 'work']);
  });

  test('restores the full time of a set that ended early', () => {
    const workout = completeSet(startWorkout([createTimedItem('march')]), SECOND);
    expect(findCurrentSet(undoPreviousSet(workout, SECOND))!.set.seconds).toBe(30);
  });

  test('reopens every set of a skipped exercise', () => {
    const workout = skipExercise(startWorkout([SQUAT_ITEM, createTimedItem('march')]), 0);
    expect(undoPreviousSet(workout, 0).entries[0]!.sets).toMatchObject([
      { status: 'pending' },
      { status: 'pending' },
    ]);
  });
});

describe('prefill', () => {
  test('the load and reps come from last time', () => {
    const { entries } = startWorkout(
      [SQUAT_ITEM],
      [createSquatSession('2027-05-01', 8), createSquatSession('2027-05-03', 10, [10, 7])],
    );
    expect(entries[0]!.sets).toMatchObject([
      { kg: 10, reps: 10 },
      { kg: 10, reps: 7 },
    ]);
  });

  test.each([
    [[10, 10], 12],
    [[10, 9], null],
    [[10], null],
  ])('after reps of %j with 10 kg the suggestion is %s', (repCounts, expectedKg) => {
    expect(
      startWorkout([SQUAT_ITEM], [createSquatSession('2027-05-03', 10, repCounts)]).entries[0]!
        .suggestedKg,
    ).toBe(expectedKg);
  });

  test('25 lb is followed by 30 lb', () => {
    expect(
      startWorkout([SQUAT_ITEM], [createSquatSession('2027-05-03', 11.34)], UNITS.imperial)
        .entries[0]!.suggestedKg,
    ).toBe(13.61);
  });
});

describe('the session', () => {
  test('has MET × kg × hours as its kcal estimate', () => {
    const workout = advanceWorkout(
      startWorkout([{ ...createTimedItem('jumping-jack'), seconds: 900 }]),
      15 * MINUTE,
    );
    expect(createSession(workout, 7, 70, 20 * MINUTE).data.kcalEstimate).toBe(140);
  });

  test('logs a timed set that ended early with the time that it ran', () => {
    const workout = completeSet(startWorkout([createTimedItem('march')]), 12 * SECOND);
    expect(createSession(workout, 7, 70, MINUTE).data.exercises![0]!.sets).toEqual([
      { reps: null, seconds: 12, kg: null },
    ]);
  });

  test('leaves out a skipped exercise', () => {
    const workout = advanceWorkout(
      skipExercise(startWorkout([SQUAT_ITEM, createTimedItem('march')]), 0),
      MINUTE,
    );
    expect(createSession(workout, 7, 70, MINUTE).data).toMatchObject({
      completedItems: 1,
      exercises: [{ name: 'March' }],
    });
  });
});

describe('finishing a missed day', () => {
  const missedDay = createPlanDay('2027-05-04');
  const workout = completeSet(startWorkout([SQUAT_ITEM]), MINUTE);
  const session = createSession(workout, 7, 70, MINUTE);

  test('on a free date moves the day to that date', () => {
    const activePlan = { plan: createPlan(), days: [missedDay] };
    const movedDayId = 'workout:2027-05-05';

    expect(finishPlanDay(activePlan, missedDay, workout, session)).toMatchObject([
      { type: 'workoutSession', data: { planDayId: movedDayId } },
      { id: movedDayId, date: '2027-05-05', data: { status: 'done' } },
      { id: missedDay.id, data: null },
    ]);
  });

  test('on the date of another workout keeps both dates', () => {
    const activePlan = { plan: createPlan(), days: [missedDay, createPlanDay('2027-05-05')] };

    expect(finishPlanDay(activePlan, missedDay, workout, session)).toMatchObject([
      session,
      { id: missedDay.id, date: '2027-05-04', data: { status: 'done' } },
    ]);
  });
});
