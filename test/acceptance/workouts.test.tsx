import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createPlan,
  createPlanDay,
  createSessionRecord,
  createSquatSession,
  createTimedItem,
  EXERCISES,
  SQUAT_ITEM,
} from '../fixtures/workouts';
import { openTab, press, renderMemberApp, restartApp, setOnline, typeText } from '../renderApp';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));

const TODAY = '2027-05-04';

function renderWorkoutsApp(options: Parameters<typeof renderMemberApp>[0]) {
  return renderMemberApp({
    ...options,
    prepare: ({ server }) => server.setHandler('GET /exercises', () => ({ exercises: EXERCISES })),
  });
}

describe('set adaptation', () => {
  const records = [
    createPlan(),
    createPlanDay('2027-05-10', { items: [SQUAT_ITEM, createTimedItem('side-plank', 3)] }),
    ...['2027-05-03', '2027-05-05', '2027-05-07'].map((date) =>
      createSessionRecord(date, { effort: 3 }),
    ),
  ];

  async function openNextWeek(isPremium: boolean) {
    await renderWorkoutsApp({ records, isPremium, now: '2027-05-07T18:00:00' });
    await openTab('Workouts');
    await press('Next week');
  }

  test('acceptance check 10: after three sessions with effort 3, each item of next week has one more set', async () => {
    await openNextWeek(true);

    expect(await screen.findByText('3 × 10')).toBeOnTheScreen();
    expect(screen.getByText('4 × 30 s each side')).toBeOnTheScreen();
    expect(screen.getByText('One more set: recent workouts felt easy')).toBeOnTheScreen();
  });

  test('a free member sees what Premium would change', async () => {
    await openNextWeek(false);

    expect(await screen.findByText('2 × 10')).toBeOnTheScreen();
    expect(screen.getByText(/Premium would add 1 set/)).toBeOnTheScreen();
  });
});

describe('the player', () => {
  const records = [createPlan(), createPlanDay(TODAY), createSquatSession('2027-05-01', 10)];

  /** Presses a button of the player's footer, and waits until that accepts presses again. */
  async function pressAndWait(name: string) {
    await press(name);
    await act(() => jest.advanceTimersByTimeAsync(500));
  }

  async function completeFirstSet() {
    await press('Start today’s workout');
    await pressAndWait('Start now');
    await pressAndWait('Done, rest 60 s');
  }

  test('the first exercise is announced', async () => {
    await renderWorkoutsApp({ records });
    const { speak } = jest.requireMock('expo-speech');
    speak.mockClear();

    await press('Start today’s workout');

    await waitFor(() =>
      expect(speak).toHaveBeenCalledWith('Get ready: Goblet squat.', expect.anything()),
    );
  });

  test('a double tap on Start now logs no set', async () => {
    await renderWorkoutsApp({ records });
    await press('Start today’s workout');

    await press('Start now');
    await press('Done, rest 60 s');

    expect(screen.getByText(/^Set 1 of 2/)).toBeOnTheScreen();
  });

  test('an empty workout that she leaves does not block today’s', async () => {
    await renderWorkoutsApp({ records });
    await openTab('Workouts');
    await press('Start an empty workout');

    await press('Close');

    expect(await screen.findByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });

  test('a killed app resumes offline, with the rest still counting down', async () => {
    const app = await renderWorkoutsApp({ records });
    await completeFirstSet();
    await setOnline(app, false);

    app.services.clock.set(`${TODAY}T09:00:45`);
    await restartApp(app);
    await press('Resume workout');

    expect(await screen.findByText('0:15')).toBeOnTheScreen();
  });

  test('the end of a rest starts the next set and announces it', async () => {
    const app = await renderWorkoutsApp({ records });
    await completeFirstSet();
    const { speak } = jest.requireMock('expo-speech');
    speak.mockClear();

    app.services.clock.set(`${TODAY}T09:01:00`);
    await act(async () => jest.advanceTimersByTime(250));

    expect(speak).toHaveBeenCalledWith('Go. 10 reps.', expect.anything());
  });

  test('finishing saves the sets that she did and completes the day', async () => {
    const { server } = await renderWorkoutsApp({ records });
    await completeFirstSet();
    await pressAndWait('Skip rest');
    await typeText('Load', '12,5');
    await press('Finish');
    await press('Effort 7', 'radio');
    await press('Save workout');

    await waitFor(() => expect(server.listRecords('planDay')[0]!.data.status).toBe('done'));
    expect(server.listRecords('workoutSession').at(-1)!.data).toMatchObject({
      effort: 7,
      exercises: [{ sets: [{ kg: 10 }, { kg: 12.5 }] }],
    });
  });

  test('the set count at the finish leaves out the warm-up', async () => {
    const item = { ...SQUAT_ITEM, sets: 1 };
    const day = createPlanDay(TODAY, {
      warmUp: [{ ...item, exerciseId: 'air-squat' }],
      items: [item],
    });
    await renderWorkoutsApp({ records: [createPlan(), day] });
    await completeFirstSet();
    await pressAndWait('Skip rest');

    await press('Finish');

    expect(await screen.findByText('Set')).toBeOnTheScreen();
  });

  test('the set count of a workout in progress leaves out the warm-up', async () => {
    const day = createPlanDay(TODAY, { warmUp: [{ ...SQUAT_ITEM, exerciseId: 'air-squat' }] });
    await renderWorkoutsApp({ records: [createPlan(), day] });
    await completeFirstSet();

    await press('Leave workout');
    await press('Continue later');

    expect(await screen.findByText('0 of 2 sets done')).toBeOnTheScreen();
  });

  test('after catching up on a missed day, the plan shows today as done', async () => {
    const missedDay = createPlanDay('2027-05-03', { items: [{ ...SQUAT_ITEM, sets: 1 }] });
    await renderWorkoutsApp({ records: [createPlan(), missedDay, createPlanDay('2027-05-05')] });
    await openTab('Workouts');
    await press(/Catch up/);
    await press('Start workout');
    await pressAndWait('Start now');
    await press('Finish');
    await press('Effort 7', 'radio');

    await press('Save workout');
    await press('Done');

    expect(await screen.findByLabelText('Tuesday 4 May, done')).toBeChecked();
  });
});

describe('the plan', () => {
  async function openPlan() {
    const app = await renderWorkoutsApp({ records: [createPlan(), createPlanDay(TODAY)] });
    await openTab('Workouts');
    return app;
  }

  test('a moved day shows on its new date', async () => {
    await openPlan();
    await press('Workout options');
    await press('Move to another day');
    await press('Thursday 6 May, free', 'radio');

    expect(await screen.findByLabelText('Thursday 6 May, pending')).toBeChecked();
    expect(screen.getByLabelText('Tuesday 4 May, rest day')).toBeOnTheScreen();
  });

  test('the calendar for moving a day marks the dates that have a workout', async () => {
    const days = [createPlanDay(TODAY), createPlanDay('2027-05-12', { title: 'Upper body' })];
    await renderWorkoutsApp({ records: [createPlan(), ...days] });
    await openTab('Workouts');
    await press('Workout options');

    await press('Move to another day');

    expect(screen.getByRole('radio', { name: 'Wednesday 12 May, Upper body' })).toBeOnTheScreen();
  });

  test('a routine gets the picked exercises in the order of their selection', async () => {
    const { server } = await openPlan();
    await press('Create a routine');
    await press('Add exercises');
    await press(/March/, 'checkbox');
    await press(/Air squat/, 'checkbox');
    await press('Add 2 exercises');
    await press('Save routine');

    expect(server.listRecords('workoutRoutine')[0]!.data.items).toMatchObject([
      { exerciseId: 'march' },
      { exerciseId: 'air-squat' },
    ]);
  });

  test('in pregnancy, a new plan offers only the gentle programmes', async () => {
    await renderWorkoutsApp({ records: [createPlan()], profile: { lifeStage: 'pregnant' } });
    await openTab('Workouts');

    await press('New plan');

    expect(await screen.findByRole('checkbox', { name: 'Gentle strength' })).toBeChecked();
    expect(screen.queryByText('Weight loss')).toBeNull();
  });

  test('a rest day offers the workout that she missed', async () => {
    const days = ['2027-05-03', '2027-05-05'].map((date) => createPlanDay(date));
    await renderWorkoutsApp({ records: [createPlan(), ...days] });
    await openTab('Workouts');

    await press(/Catch up/);

    expect(screen.getByLabelText('Monday 3 May, pending')).toBeChecked();
  });

  test('a swapped exercise keeps its sets and reps', async () => {
    await openPlan();
    await press('Swap Goblet squat');
    await press(/^Air squat/);

    expect(await screen.findByLabelText('Air squat, 2 × 10')).toBeOnTheScreen();
  });
});

test('an exercise’s progress keeps its title after its only workout is deleted', async () => {
  await renderWorkoutsApp({ records: [createPlan(), createSquatSession(TODAY, 10)] });
  await press('Progress');
  await press(/^Goblet squat/);
  await press(/^Today, /);

  await press('Delete workout');

  await screen.findByText('No sets in the last 12 months');
  expect(screen.getByRole('heading', { name: 'Goblet squat' })).toBeOnTheScreen();
});
