import { expect, type Page } from '@playwright/test';

import type { CycleDay } from '@/domain/cycle/types';
import { addDays, countDaysBetween, getTrailingRange, listDates } from '@/domain/dates';
import type { Profile, RecordChange } from '@/domain/records';

import { createEntry, createPeriods, listStarts, toCycleRecords } from '../../test/fixtures/cycle';
import { getToday, openMemberApp, openTab, tap, test, typeText } from '../support/app';
import { captureScreen, captureTallScreen } from '../support/captureScreen';

const FLOWS = ['medium', 'heavy', 'medium', 'light', 'light'] as const;

function describeDay(dayIndex: number, daysToNextStart: number): Partial<CycleDay> {
  if (dayIndex < 5)
    return {
      flow: FLOWS[dayIndex],
      symptoms: ['Cramps'],
      energy: 2,
      mood: 3,
      note: dayIndex === 1 ? 'Heat pad helped.' : '',
    };
  if (daysToNextStart <= 3) return { symptoms: ['Bloating', 'Cravings'], energy: 3, mood: 2 };
  return { energy: daysToNextStart > 15 ? 5 : 4, mood: 4 };
}

/** Cycles of `lengths` with ratings on most days, ending on `cycleDay` of the current cycle. */
function createCycleHistory(lengths: number[], cycleDay: number) {
  const starts = listStarts(lengths, addDays(getToday(), 1 - cycleDay));
  return toCycleRecords(
    starts.flatMap((start, cycleIndex) => {
      const nextStart = starts[cycleIndex + 1] ?? addDays(start, 28);
      return listDates({ start, end: addDays(nextStart, -1) })
        .map((date, dayIndex) =>
          createEntry(date, describeDay(dayIndex, countDaysBetween(date, nextStart))),
        )
        .filter(({ date }, dayIndex) => date < getToday() && (dayIndex < 5 || dayIndex % 3 === 0));
    }),
  );
}

function createRecoveryHistory(): RecordChange[] {
  return listDates(getTrailingRange(addDays(getToday(), -1), 27)).flatMap(
    (date, index): RecordChange[] => {
      const checkIn = { sleepHours: [8, 7, 6, 8, 5][index % 5], soreness: (index % 4) + 1 };
      const session = {
        planDayId: null,
        startedAt: `${date}T01:30:00.000Z`,
        endedAt: `${date}T02:05:00.000Z`,
        effort: 5 + (index % 3),
        kcalEstimate: 200,
        completedItems: 6,
      };
      const checkInRecord = { type: 'recoveryCheckIn', id: date, date, data: checkIn } as const;
      return index % 2
        ? [checkInRecord]
        : [checkInRecord, { type: 'workoutSession', id: `session-${date}`, date, data: session }];
    },
  );
}

async function openCycleTab(page: Page, records: RecordChange[], profile?: Partial<Profile>) {
  await openMemberApp(page, { records, profile });
  await openTab(page, 'Cycle');
}

test('cycle tab, day sheet, history, report and settings', async ({ page }) => {
  await openCycleTab(page, createCycleHistory([29, 27, 30, 28, 28], 9));
  await expect(page.getByText('Period in about 20 days')).toBeVisible();
  await captureScreen(page, 'cycle');
  await captureTallScreen(page, 'cycle-full', 1500);

  await tap(page, 'Log today');
  await tap(page, 'Medium', 'radio');
  await tap(page, 'Cramps', 'checkbox');
  await tap(page, 'Mood 3 of 5', 'radio');
  await captureScreen(page, 'cycle-day-sheet');
  await tap(page, 'More');
  await tap(page, 'Close');
  await captureScreen(page, 'cycle-day-sheet-unsaved');
  await tap(page, 'Keep editing');
  await typeText(page, 'Your own symptom', 'A dull ache behind my left eye in the evening');
  await captureScreen(page, 'cycle-day-sheet-error');
  await tap(page, 'Close');
  await tap(page, 'Discard');

  await tap(page, 'Edit period');
  await captureScreen(page, 'cycle-period-editor');
  await tap(page, 'Close');

  await tap(page, 'History and insights');
  await captureTallScreen(page, 'cycle-history', 1600);
  await page.getByRole('button', { name: /30 days/ }).click();
  await captureScreen(page, 'cycle-history-sheet');
  await tap(page, 'Close');

  await tap(page, 'Make a doctor’s report');
  await tap(page, 'Include your notes', 'switch');
  await captureScreen(page, 'cycle-report');
  const [reportPage] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Share PDF')]);
  await reportPage.waitForLoadState();
  await reportPage.pdf({ path: 'screenshots/cycle-report.pdf', format: 'A4' });
  await reportPage.close();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Cycle settings');
  await tap(page, /^Pregnant/, 'radio');
  await captureTallScreen(page, 'cycle-settings', 1050);
  await tap(page, 'Back');
  await captureScreen(page, 'cycle-paused');
});

test('cycle tab without a period', async ({ page }) => {
  await openCycleTab(page, []);
  await captureScreen(page, 'cycle-empty');
  await tap(page, 'Add last period');
  await captureScreen(page, 'cycle-period-editor-empty');
  await tap(page, /, today/);
  await tap(page, 'Save period');
  await captureScreen(page, 'cycle-first-period');
  await tap(page, 'History and insights');
  await captureScreen(page, 'cycle-history-first-cycle');
});

test('cycle tab with logs but no period, and its empty report', async ({ page }) => {
  const entry = createEntry(addDays(getToday(), -1), { flow: 'spotting', symptoms: ['Nausea'] });
  await openCycleTab(page, toCycleRecords([entry]));
  await captureTallScreen(page, 'cycle-empty-with-logs', 1200);
  await tap(page, 'Cycle settings');
  await typeText(page, 'Usual cycle length', '90');
  await captureScreen(page, 'cycle-settings-error');
  await tap(page, /^Pregnant/, 'radio');
  await tap(page, 'Back');
  await tap(page, 'Report for your doctor');
  await captureScreen(page, 'cycle-report-empty');
});

test('cycle tab after an old history', async ({ page }) => {
  const starts = listStarts([28, 29, 28, 27], addDays(getToday(), -450));
  await openCycleTab(page, toCycleRecords(createPeriods(starts, 5)));
  await captureScreen(page, 'cycle-stale');
  await tap(page, 'History and insights');
  await captureScreen(page, 'cycle-history-stale');
  await tap(page, 'Back');
  await tap(page, 'Add my latest period');
  await tap(page, /, today/);
  await tap(page, 'Save period');
  await captureScreen(page, 'cycle-logging-break');
});

test('cycle tab after long bleeding, and a period that joins it', async ({ page }) => {
  await openCycleTab(page, toCycleRecords(createPeriods([addDays(getToday(), -12)], 9)));
  await captureScreen(page, 'cycle-long-bleeding');
  await tap(page, 'Add a past period');
  await tap(page, /, today/);
  await captureScreen(page, 'cycle-period-editor-joined');
});

test('cycle tab after a birth', async ({ page }) => {
  const records = toCycleRecords(createPeriods([addDays(getToday(), -320)], 5));
  await openCycleTab(page, records, {
    lifeStage: 'postpartum',
    lifeStageSince: addDays(getToday(), -40),
  });
  await captureScreen(page, 'cycle-waiting');
});

for (const [name, lengths, cycleDay] of [
  ['late', [28, 28, 28], 33],
  ['missed-log', [28, 56, 28], 18],
  ['irregular', [32, 48, 35, 55, 30, 60], 22],
] as const) {
  test(`cycle tab: ${name}`, async ({ page }) => {
    const starts = listStarts([...lengths], addDays(getToday(), 1 - cycleDay));
    await openCycleTab(page, toCycleRecords(createPeriods(starts, 5)));
    await expect(page.getByLabel(`Cycle day ${cycleDay}`).last()).toBeVisible();
    await captureScreen(page, `cycle-${name}`);
  });
}

test('cycle tab on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await openCycleTab(page, createCycleHistory([28], 9));
  await captureScreen(page, 'cycle-narrow');
  await tap(page, 'Log today');
  await captureScreen(page, 'cycle-day-sheet-narrow');
});

test('recovery check-in and detail', async ({ page }) => {
  await openMemberApp(page, {
    records: [...createCycleHistory([28], 9), ...createRecoveryHistory()],
  });
  await expect(page.getByText('How long did you sleep?')).toBeVisible();
  await captureTallScreen(page, 'recovery-check-in', 1200);
  await tap(page, '6 hours', 'radio');
  await tap(page, 'Soreness 2 of 5', 'radio');
  await tap(page, 'Energy 4 of 5', 'radio');
  await captureTallScreen(page, 'recovery-today', 1200);
  await tap(page, 'Well recovered');
  await captureTallScreen(page, 'recovery', 1250);
});
