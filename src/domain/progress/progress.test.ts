import { createProfile } from '../../../test/createProfile';
import type { StoredRecord } from '../records';
import { UNITS } from '../units';
import { averageLoggedDays, sumByDate } from './dailyTotals';
import { getMonthRange, listBuckets } from './periods';
import { createAverageSeries, createWorkoutSeries, describeExtremes } from './series';
import { summarizeWeek } from './weeklyReview';
import { computeWeightTrend, createWeightChanges, describeWeightChange } from './weight';

const TODAY = '2027-05-04';
const WEEK = { start: '2027-04-28', end: TODAY };

const createEntries = (weights: Record<string, number>) =>
  Object.entries(weights).map(
    ([date, kg]) => ({ date, data: { kg } }) as StoredRecord<'weightEntry'>,
  );
const createTotals = (totals: Record<string, number>) => new Map(Object.entries(totals));

describe('averages', () => {
  test('an unlogged day is a gap', () => {
    const { bars } = createAverageSeries(
      createTotals({ '2027-05-03': 1800 }),
      listBuckets('week', TODAY),
      TODAY,
    );

    expect(bars.map((bar) => bar.value)).toEqual([null, null, null, null, null, 1800, null]);
  });

  test('unlogged days and the incomplete today do not lower the average', () => {
    expect(
      averageLoggedDays(
        createTotals({ '2027-05-01': 1600, '2027-05-03': 1800, [TODAY]: 300 }),
        WEEK,
        TODAY,
      ),
    ).toBe(1700);
  });

  test('today counts when it is the only logged day', () => {
    expect(averageLoggedDays(createTotals({ [TODAY]: 300 }), WEEK, TODAY)).toBe(300);
  });

  test('5 November has its own total in each of two years', () => {
    const logs = [
      { date: '2025-11-05', ml: 250 },
      { date: '2026-11-05', ml: 500 },
    ];
    const { bars } = createAverageSeries(
      sumByDate(logs, ({ ml }) => ml),
      listBuckets('week', '2026-11-05'),
      '2026-11-05',
    );

    expect(bars.at(-1).value).toBe(500);
  });

  test('last night’s sleep counts in the weekly review', () => {
    const checkIns = [
      { date: '2027-05-03', data: { sleepHours: 8 } },
      { date: TODAY, data: { sleepHours: 5 } },
    ];
    const logs = { foodLogs: [], waterLogs: [], sessions: [], checkIns };

    expect(summarizeWeek(logs, WEEK, TODAY).averageSleepHours).toBe(6.5);
  });

  test('workouts per week start at her first week of training', () => {
    const dates = ['2027-04-20', '2027-04-22', '2027-04-27', '2027-04-29'];

    expect(createWorkoutSeries(dates, listBuckets('twoMonths', '2027-05-02')).overall).toBe(2);
  });

  test('a week’s label has the month only where that changes', () => {
    const labels = listBuckets('twoMonths', TODAY).map((bucket) => bucket.label);

    expect(labels).toEqual(['8/3', '15', '22', '29', '5/4', '12', '19', '26', '3/5']);
  });

  test('a year has twelve calendar months', () => {
    expect(
      listBuckets('year', TODAY)
        .map((bucket) => bucket.label)
        .join(''),
    ).toBe('JJASONDJFMAM');
  });
});

test('the month before 31 March of a leap year ends on 29 February', () => {
  expect(getMonthRange('2028-03-31', -1)).toEqual({ start: '2028-02-01', end: '2028-02-29' });
});

describe('weight', () => {
  test.each([
    [-0.3, 'metric', 'Down 0.3 kg'],
    [0.04, 'metric', 'Steady'],
    [0.04, 'imperial', 'Up 0.1 lb'],
  ])('a change of %d kg in %s units reads %s', (changeKg, system, expectedText) => {
    expect(describeWeightChange(changeKg, UNITS[system].weight)).toBe(expectedText);
  });

  test('the trend dampens a one-day jump', () => {
    const trend = computeWeightTrend(createEntries({ '2027-05-01': 70, '2027-05-02': 72 }));

    expect(trend[1].trendKg).toBeCloseTo(70.3);
  });

  test('the trend follows a weight logged after a long gap', () => {
    const trend = computeWeightTrend(createEntries({ '2027-01-01': 70, '2027-05-02': 66 }));

    expect(trend[1].trendKg).toBeCloseTo(66);
  });

  const entries = createEntries({ '2027-04-01': 72, '2027-05-01': 70 });
  const getProfileChange = (date: string, kg: number | null) =>
    createWeightChanges({ date, kg }, entries, createProfile(), TODAY)[1]?.data;

  test('targets follow the latest weight', () => {
    expect(getProfileChange(TODAY, 80)).toMatchObject({ weightKg: 80, proteinG: 128 });
  });

  test('an earlier weight leaves the profile alone', () => {
    expect(getProfileChange('2027-04-15', 80)).toBeUndefined();
  });

  test('deleting the latest weight returns to the one before', () => {
    expect(getProfileChange('2027-05-01', null)).toMatchObject({ weightKg: 72 });
  });
});

describe('the caption of the year chart', () => {
  function describeYear(totals: Record<string, number>) {
    const { bars } = createAverageSeries(createTotals(totals), listBuckets('year', TODAY), TODAY);
    return describeExtremes(bars, String);
  }

  test('names the lowest and the highest logged month', () => {
    expect(describeYear({ '2027-01-10': 1900, '2027-02-10': 1800, '2027-04-10': 1700 })).toBe(
      'Lowest 1700 in April · highest 1900 in January',
    );
  });

  test('names a single logged month once', () => {
    expect(describeYear({ '2027-04-10': 1700 })).toBe('1700 in April');
  });
});
