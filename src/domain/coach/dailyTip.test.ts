import { createProfile } from '../../../test/createProfile';
import { createSampleRecord } from '../../../test/sampleRecords';
import { analyzeCycles } from '../cycle/analysis';
import { getGuidance } from '../cycle/guidance';
import { computeInsights } from '../cycle/insights';
import { createDailyTip } from './dailyTip';

const profile = createProfile({ diet: 'vegan' });
const cycle = analyzeCycles([], profile, '2027-05-04');
const foodLogs = ['2027-05-01', '2027-05-02', '2027-05-03'].map((date) =>
  createSampleRecord('foodLog', date, 1),
);

const createTip = (overrides: object) =>
  createDailyTip({
    profile,
    cycle,
    insights: computeInsights(cycle, []),
    recovery: null,
    foodLogs: [],
    sessions: [],
    ...overrides,
  });

test('without logs the tip is general guidance', () => {
  expect(Object.values(getGuidance(cycle))).toContain(createTip({}));
});

test('low protein gives her own average and foods that fit her diet', () => {
  expect(createTip({ foodLogs })).toMatch(/averaged 4 g of protein a day, of 112 g\. Tofu/);
});

test('low recovery outranks everything else', () => {
  expect(createTip({ foodLogs, recovery: { level: 'low', reasons: [] } })).toMatch(
    /lighter workout/,
  );
});

test('low recovery offers no lighter workout once she has trained', () => {
  const sessions = [createSampleRecord('workoutSession', '2027-05-04', 1)];
  expect(createTip({ sessions, recovery: { level: 'low', reasons: [] } })).not.toMatch(/workout/);
});
