import { analyzeEntries, analyzeLengths, createEntry } from '../../../test/fixtures/cycle';
import { getDayMark } from './calendar';
import { getOverview } from './overview';
import { listRingArcs } from './ring';

it.each([
  [[28, 28], '2026-04-27', 'Day 2 of your period'],
  [[28, 28], '2026-05-22', 'Period in about 2 days'],
  [[28, 28], '2026-05-23', 'Period may start tomorrow'],
  [[28, 28], '2026-05-24', 'Period may start today'],
  [[28, 28], '2026-05-27', '3 days late'],
  [[28, 28], '2026-07-23', '60 days late'],
  [[28, 28], '2026-07-24', 'No recent period logged'],
  [[52, 61, 48], '2026-05-04', 'Period in 40–53 days'],
  [[52, 61, 48], '2026-06-20', 'Period could start any day'],
])('heads cycles of %j on %s with "%s"', (lengths, today, expectedHeadline) => {
  expect(getOverview(analyzeLengths(lengths, today)).headline).toBe(expectedHeadline);
});

it.each([
  ['2026-04-26', 'period'],
  ['2026-04-27', 'assumed'],
  ['2026-05-04', null],
  ['2026-05-05', 'fertile'],
  ['2026-06-07', 'ovulation'],
  ['2026-07-23', 'predicted'],
  ['2026-08-02', null],
])('marks %s as %s', (date, expectedKind) => {
  expect(getDayMark(analyzeLengths([28, 28]), date).kind).toBe(expectedKind);
});

it.each([
  [[28, 28], { menstrual: 5, follicular: 8, ovulatory: 3, luteal: 12 }],
  [[52, 61, 48], { menstrual: 5, unknown: 43, possible: 14 }],
])('divides the ring for cycles of %j', (lengths, expectedDayCounts) => {
  const arcs = listRingArcs(analyzeLengths(lengths));
  expect(arcs.map(({ kind, dayCount }) => [kind, dayCount])).toEqual(
    Object.entries(expectedDayCounts),
  );
});

it('mentions a pregnancy test once a period is a week late', () => {
  expect(getOverview(analyzeLengths([28, 28], '2026-05-31')).details[1]).toMatch(/pregnancy/);
});

it('dates the last period of an old history with its year', () => {
  expect(getOverview(analyzeLengths([28, 28], '2027-07-19')).details[0]).toContain('26 April 2026');
});

it('assumes no period days after bleeding in pregnancy', () => {
  const analysis = analyzeLengths([], '2026-04-28', { lifeStage: 'pregnant' });
  expect(getDayMark(analysis, '2026-04-27').kind).toBeNull();
});

it.each([
  ['2026-05-20', 'Likely between 21 and 27 May'],
  ['2026-05-23', 'Likely by 27 May'],
])('names no past date as likely on %s', (today, expectedText) => {
  expect(getOverview(analyzeLengths([28, 28], today)).details[1]).toBe(expectedText);
});

it('does not mark a day that has only the energy of a check-in', () => {
  const analysis = analyzeEntries([createEntry('2026-05-03', { energy: 4 })], '2026-05-04');
  expect(getDayMark(analysis, '2026-05-03').hasObservations).toBe(false);
});
