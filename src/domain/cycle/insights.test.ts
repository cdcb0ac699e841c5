import { addDays } from '@/domain/dates';

import {
  analyzeEntries,
  analyzeLengths,
  createEntry,
  createPeriods,
  listStarts,
} from '../../../test/fixtures/cycle';
import { computeInsights, summarizeCycles } from './insights';
import { describePattern } from './patternText';

const LAST_START = '2026-04-26';

/** Logs every day of cycles of `lengths` with what `getData(dayIndex, length, cycleIndex)` returns. */
function computeFromLogs(lengths, getData, today = '2026-05-04') {
  const starts = listStarts(lengths, LAST_START);
  const entries = lengths.flatMap((length, cycleIndex) =>
    Array.from({ length }, (_, dayIndex) =>
      createEntry(addDays(starts[cycleIndex], dayIndex), {
        flow: dayIndex < 5 ? 'medium' : null,
        ...getData(dayIndex, length, cycleIndex),
      }),
    ),
  );
  return computeInsights(analyzeEntries([...entries, ...createPeriods([LAST_START])], today), []);
}

const getLowPeriodEnergy = (dayIndex) => ({ energy: dayIndex < 5 ? 2 : 4 });

it('states a pattern seen in three cycles', () => {
  expect(computeFromLogs([28, 30, 27], getLowPeriodEnergy).patterns.map(describePattern)).toEqual([
    'Your energy was lower during your period in 3 of 3 cycles.',
  ]);
});

it('states no pattern and no mean from two cycles', () => {
  const { patterns, summaries } = computeFromLogs([28, 30], getLowPeriodEnergy);
  expect(patterns).toEqual([]);
  expect(summaries.map(({ means }) => means.energy)).toEqual([null, null, null, null]);
});

it('states no pattern that only half of the cycles show', () => {
  const getData = (dayIndex, _, cycleIndex) =>
    cycleIndex % 2 ? getLowPeriodEnergy(dayIndex) : { energy: 4 };
  expect(computeFromLogs(Array(6).fill(28), getData).patterns).toEqual([]);
});

it('averages ratings by phase', () => {
  const { summaries } = computeFromLogs([28, 30, 27], getLowPeriodEnergy);
  expect(summaries.map(({ means }) => means.energy)).toEqual([2, 4, 4, 4]);
});

it.each([
  [[28, 30, 27], 'You logged “Bloating” in your luteal phase in 3 of 3 cycles.'],
  [[52, 61, 48], 'You logged “Bloating” in the 5 days before your period in 3 of 3 cycles.'],
])('places a symptom within cycles of %j', (lengths, expectedText) => {
  const getData = (dayIndex, length) => ({ symptoms: length - dayIndex <= 3 ? ['Bloating'] : [] });
  expect(computeFromLogs(lengths, getData).patterns.map(describePattern)).toEqual([expectedText]);
});

it.each([
  ['2026-04-27', 1],
  ['2026-05-04', 0],
])('on %s has %i current patterns', (today, expectedCount) => {
  expect(computeFromLogs([28, 30, 27], getLowPeriodEnergy, today).currentPatterns).toHaveLength(
    expectedCount,
  );
});

it('compares workout effort between phases', () => {
  const sessions = listStarts([28, 28, 28], LAST_START).flatMap((start) =>
    [
      [1, 5],
      [8, 5],
      [22, 8],
    ].map(([dayIndex, effort]) => ({ date: addDays(start, dayIndex), data: { effort } })),
  );
  expect(
    computeInsights(analyzeLengths([28, 28, 28]), sessions).patterns.map(describePattern),
  ).toContain('Workouts felt harder in your luteal phase in 3 of 3 cycles.');
});

it('summarizes cycle lengths', () => {
  expect(summarizeCycles(analyzeLengths([26, 31, 28]).cycles).cycleLength).toEqual({
    count: 3,
    mean: 28,
    min: 26,
    max: 31,
  });
});
