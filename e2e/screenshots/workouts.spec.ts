import { expect } from '@playwright/test';

import { EMPTY_CYCLE_DAY } from '@/domain/cycle/cycleDay';
import { addDays } from '@/domain/dates';

import { loadExercises } from '../../test/fixtures/exercises';
import {
  createPlan,
  createPlanDay,
  createSessionRecord,
  SQUAT_ITEM,
} from '../../test/fixtures/workouts';
import { getToday, openMemberApp, openTab, tap, test, typeText } from '../support/app';
import { captureScreen, captureTallScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import {
  captureBothWidths,
  createTrainingRecords,
  openTrainedMember,
  TRAINED_PROFILE,
} from '../support/workouts';

test('the plan and its editors', async ({ page }) => {
  await openTrainedMember(page, { weekCount: 1, effort: 3 });
  await expect(page.getByText('Today’s workout')).toBeVisible();
  await captureBothWidths(page, 'workouts-today');
  await openTab(page, 'Workouts');
  await captureBothWidths(page, 'workouts-plan');
  await tap(page, 'Warm-up');
  await captureTallScreen(page, 'workouts-plan-whole');
  await tap(page, 'Warm-up');

  await page
    .getByRole('button', { name: /^Swap / })
    .first()
    .click();
  await captureScreen(page, 'workouts-swap');
  await tap(page, 'Close');
  await tap(page, 'Workout options');
  await captureScreen(page, 'workouts-options');
  await tap(page, 'Move to another day');
  await captureBothWidths(page, 'workouts-move');
  await tap(page, 'Close');

  await tap(page, 'Workout options');
  await tap(page, 'Edit exercises and sets');
  await captureBothWidths(page, 'workouts-day-editor');
  await page
    .getByRole('button', { name: /, \d × / })
    .first()
    .click();
  await captureScreen(page, 'workouts-item-editor');
  await tap(page, 'Increase sets');
  await tap(page, 'Done');
  await tap(page, 'Save changes');

  await tap(page, 'Workout options');
  await tap(page, 'Skip this workout');
  await captureScreen(page, 'workouts-skipped');
  await tap(page, 'Previous week');
  await expect(page.getByText('Workout skipped')).toBeHidden();
  await captureScreen(page, 'workouts-done-day');

  await tap(page, 'Create a routine');
  await captureScreen(page, 'workouts-routine-empty');
  await tap(page, 'Add exercises');
  await typeText(page, 'Search exercises', 'glute bridge');
  await tap(page, /^Glute bridge Glutes/, 'checkbox');
  await tap(page, /^Glute bridge march/, 'checkbox');
  await captureScreen(page, 'workouts-exercise-picker');
  await tap(page, 'Add 2 exercises');
  await captureScreen(page, 'workouts-routine');
  await tap(page, 'Save routine');
  await page.getByRole('button', { name: 'Log an activity' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workouts-routines');

  await tap(page, 'New plan');
  await captureTallScreen(page, 'workouts-new-plan', 1350);
  await captureBothWidths(page, 'workouts-new-plan-top');
  await tap(page, 'Yoga and flexibility', 'checkbox');
  await tap(page, 'Start this plan');
  await expect(page.getByText(/Yoga and flexibility · week 1/)).toBeVisible();
});

test('history and progress after a finished plan', async ({ page }) => {
  await openTrainedMember(page, { weekCount: 4 });
  await openTab(page, 'Workouts');
  await expect(page.getByText('Your plan is complete').last()).toBeVisible();
  await captureScreen(page, 'workouts-plan-complete');
  await tap(page, 'History', 'radio');
  await tap(page, 'Log an activity');
  await captureBothWidths(page, 'workouts-activity');
  await tap(page, 'Save activity');
  await captureTallScreen(page, 'workouts-history', 1200);

  await page
    .getByRole('button', { name: /, Up \d+ kg/ })
    .first()
    .click();
  await captureBothWidths(page, 'workouts-exercise-progress');
  await page
    .getByRole('button', { name: / sets of \d+ × \d+ kg/ })
    .first()
    .click();
  await captureScreen(page, 'workouts-session');
  await tap(page, 'Edit workout log');
  await captureBothWidths(page, 'workouts-session-editor');
  await typeText(page, 'Duration', '0');
  await captureScreen(page, 'workouts-session-editor-error');
  await typeText(page, 'Duration', '30');
  for (let count = 0; count < 3; count += 1) await tap(page, 'Back');
  await tap(page, /^See all/);
  await captureScreen(page, 'workouts-all-progress');
});

test('the offers on a hard day', async ({ page }) => {
  const date = getToday();
  await openMemberApp(page, {
    profile: { ...TRAINED_PROFILE, swapsExercisesDuringPeriod: true },
    records: [
      ...createTrainingRecords({ weekCount: 1, effort: 3, programme: 'hiit' }),
      { type: 'cycleDay', id: date, date, data: { ...EMPTY_CYCLE_DAY, flow: 'heavy', energy: 1 } },
      { type: 'recoveryCheckIn', id: date, date, data: { sleepHours: 4, soreness: 5 } },
    ],
  });
  await openTab(page, 'Workouts');
  await expect(page.getByText('Gentler moves swapped in for your period')).toBeVisible();
  await captureBothWidths(page, 'workouts-offers');
  await tap(page, 'Go lighter');
  await captureScreen(page, 'workouts-lighter');
  await tap(page, 'Next week');
  await expect(page.getByText('Made lighter')).toBeHidden();
  await captureScreen(page, 'workouts-premium-offer');
});

test('the first plan in pregnancy', async ({ page }) => {
  await openMemberApp(page, { profile: { lifeStage: 'pregnant' } });
  await openTab(page, 'Workouts');
  await expect(page.getByText(/^Kept low in intensity/)).toBeVisible();
  await captureScreen(page, 'workouts-pregnancy');
  await page
    .getByRole('radio', { name: /rest day$/ })
    .first()
    .click();
  await captureScreen(page, 'workouts-rest-day');
  await tap(page, 'History', 'radio');
  await captureScreen(page, 'workouts-history-empty');
  await tap(page, 'New plan');
  await captureScreen(page, 'workouts-new-plan-pregnancy');
});

test('a missed workout', async ({ page }) => {
  const [startDate, nextDate] = [-1, 1].map((offset) => addDays(getToday(), offset));
  await openMemberApp(page, {
    records: [createPlan({ startDate }), createPlanDay(startDate), createPlanDay(nextDate)],
  });
  await openTab(page, 'Workouts');
  await expect(page.getByText('Catch up, if you like')).toBeVisible();
  await captureScreen(page, 'workouts-missed');
});

test('a first session, with an exercise that has been retired', async ({ page }) => {
  const sets = [{ reps: 12, seconds: null, kg: null }];
  const exercises = [{ exerciseId: 'retired', name: 'Windmill lunge', target: null, sets }];
  await openMemberApp(page, { records: [createSessionRecord(getToday(), { exercises })] });
  await tap(page, 'Progress');
  await tap(page, /^Windmill lunge/);
  await captureScreen(page, 'workouts-exercise-progress-first');
  await tap(page, 'How to do it');
  await captureScreen(page, 'exercises-retired');
  await tap(page, 'Go back');
  await tap(page, /^Today, 12 reps/);
  await tap(page, 'Delete workout');
  await captureScreen(page, 'workouts-exercise-progress-empty');
});

test('a swap without a match, and a workout that another phone deletes', async ({
  page,
  context,
}) => {
  const exercises = loadExercises().filter(({ id }) => id === SQUAT_ITEM.exerciseId);
  await page.route('**/exercises', (route) => route.fulfill({ json: { exercises } }));
  const day = createPlanDay(getToday());
  const { token } = await openMemberApp(page, {
    records: [createPlan({ startDate: day.date }), day],
  });
  await openTab(page, 'Workouts');
  await tap(page, 'Swap Goblet squat');
  await captureScreen(page, 'workouts-swap-empty');

  await tap(page, 'Edit workout');
  await page.request.post(`${API_URL}/records/batch`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { records: [{ ...day, data: null, updatedAt: new Date().toISOString() }] },
  });
  // Reconnecting starts a sync.
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(page.getByText('This workout is gone')).toBeVisible();
  await captureScreen(page, 'workouts-gone');
});

test('without the catalogue, and without a plan', async ({ page, context }) => {
  let failDownload = () => {};
  const failure = new Promise<void>((resolve) => (failDownload = resolve));
  await page.route('**/exercises', (route) => failure.then(() => route.abort()));
  await openMemberApp(page, {
    records: [createPlan({ status: 'archived', startDate: addDays(getToday(), -60) })],
  });
  await openTab(page, 'Workouts');
  await captureScreen(page, 'workouts-loading');
  failDownload();
  await expect(page.getByText('The exercises didn’t download')).toBeVisible();
  await captureScreen(page, 'workouts-error');
  await context.setOffline(true);
  await expect(page.getByText(/^Go online once to download the exercises. After/)).toBeVisible();
  await captureScreen(page, 'workouts-offline');

  await page.unroute('**/exercises');
  await context.setOffline(false);
  await expect(page.getByText('No plan yet')).toBeVisible();
  await captureScreen(page, 'workouts-no-plan');
});
