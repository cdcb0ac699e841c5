import {
  analyzeEntries,
  analyzeLengths,
  createEntry,
  createPeriods,
} from '../../../test/fixtures/cycle';
import { listPeriodStarts } from './periods';
import { getFertility, getPhase, isPeriodDay, listPeriodRanges } from './phases';

describe('period starts', () => {
  it('starts a period after 10 flow-free days', () => {
    expect(listPeriodStarts(createPeriods(['2026-03-01', '2026-03-12']))).toHaveLength(2);
  });

  it('starts no period after 9 flow-free days', () => {
    expect(listPeriodStarts(createPeriods(['2026-03-01', '2026-03-11']))).toEqual(['2026-03-01']);
  });

  it('counts spotting as a flow-free day', () => {
    const spotting = createEntry('2026-03-28', { flow: 'spotting' });
    const entries = [...createPeriods(['2026-03-01', '2026-03-29']), spotting];
    expect(listPeriodStarts(entries)).toEqual(['2026-03-01', '2026-03-29']);
  });

  it('starts on the logged day when flow begins after the predicted date', () => {
    const analysis = analyzeEntries(createPeriods(['2026-04-12', '2026-05-12']), '2026-05-12');
    expect(analysis.cycles.at(-1).start).toBe('2026-05-12');
    expect(['2026-05-10', '2026-05-11'].map((date) => isPeriodDay(analysis, date))).toEqual([
      false,
      false,
    ]);
  });

  it('ignores entries after today', () => {
    expect(analyzeEntries(createPeriods(['2026-05-05']), '2026-05-04').status).toBe('empty');
  });
});

describe('prediction', () => {
  it('predicts 24 May, fertile 5–11 May, from starts on 1 March, 29 March and 26 April', () => {
    const analysis = analyzeEntries(
      createPeriods(['2026-03-01', '2026-03-29', '2026-04-26']),
      '2026-05-04',
    );
    expect(analysis.prediction.nextStart).toBe('2026-05-24');
    expect(getFertility(analysis, '2026-05-04').window).toEqual({
      start: '2026-05-05',
      end: '2026-05-11',
    });
  });

  it('gives no phase and no prediction without a period', () => {
    const analysis = analyzeEntries(
      [createEntry('2026-05-01', { flow: 'spotting' })],
      '2026-05-04',
    );
    expect(analysis).toMatchObject({
      status: 'empty',
      phase: null,
      prediction: null,
      cycleDay: null,
    });
  });

  it('uses the profile length and ±5 days before the first completed cycle', () => {
    expect(analyzeLengths([], '2026-05-04', { cycleLengthDays: 30 }).prediction).toMatchObject({
      nextStart: '2026-05-26',
      range: { start: '2026-05-21', end: '2026-05-31' },
    });
  });

  it('rounds the mean of the last 6 cycles', () => {
    expect(analyzeLengths([45, 27, 28, 28, 29, 29, 30]).cycleLengthDays).toBe(29);
  });

  it.each([
    [[28, 28], '2026-05-21'],
    [Array(12).fill(28), '2026-05-23'],
    [[22, 34, 24, 32], '2026-05-18'],
  ])('sizes the range to the variation of %j', (lengths, expectedStart) => {
    expect(analyzeLengths(lengths).prediction.range.start).toBe(expectedStart);
  });

  it('leaves a 56-day cycle out of the mean', () => {
    const entries = createPeriods(['2026-01-01', '2026-01-29', '2026-03-26', '2026-04-23']);
    expect(analyzeEntries(entries, '2026-05-04').prediction.nextStart).toBe('2026-05-21');
  });

  it('leaves an excluded cycle out of the mean', () => {
    const excluded = createEntry('2026-02-17', { flow: 'medium', excludesCycle: true });
    const entries = [excluded, ...createPeriods(['2026-03-29', '2026-04-26'])];
    expect(analyzeEntries(entries, '2026-05-04').cycleLengthDays).toBe(28);
  });

  it('predicts the next three periods', () => {
    const starts = analyzeLengths([28, 28]).prediction.periods.map(({ start }) => start);
    expect(starts).toEqual(['2026-05-24', '2026-06-21', '2026-07-19']);
  });

  it('places ovulation on 10 May and 7 June', () => {
    const analysis = analyzeLengths([28, 28]);
    const ovulations = ['2026-05-04', '2026-05-24'].map(
      (date) => getFertility(analysis, date).ovulation,
    );
    expect(ovulations).toEqual(['2026-05-10', '2026-06-07']);
  });

  it('counts days late without rolling the cycle over', () => {
    expect(analyzeLengths([28, 28], '2026-05-27')).toMatchObject({
      cycleDay: 32,
      phase: 'luteal',
      prediction: { nextStart: '2026-05-24', daysLate: 3, periods: [] },
    });
  });

  it('predicts nothing and adds no cycle when the last period is long past', () => {
    const analysis = analyzeLengths([28, 28], '2027-07-19');
    expect(analysis).toMatchObject({
      status: 'stale',
      prediction: null,
      cycleDay: null,
      phase: null,
    });
    expect(analysis.cycles).toHaveLength(3);
  });

  it('still counts the days late when the last period is long past', () => {
    expect(analyzeLengths([28, 28], '2027-07-19').staleDaysLate).toBe(421);
  });

  it('keeps the ovulation of completed cycles when the last period is long past', () => {
    const analysis = analyzeLengths([28, 28], '2027-07-19');
    expect(getFertility(analysis, '2026-04-01').ovulation).toBe('2026-04-12');
  });

  it('names no phase once the cycle has passed 45 days', () => {
    expect(analyzeLengths([28, 28], '2026-06-20').phase).toBeNull();
  });
});

describe('irregular cycles', () => {
  it.each([
    [[52, 61, 48], { start: '2026-06-13', end: '2026-06-26' }],
    [[32, 48, 35, 55, 30, 60], { start: '2026-05-26', end: '2026-06-25' }],
  ])('spans the shortest to the longest of %j', (lengths, range) => {
    expect(analyzeLengths(lengths).prediction).toEqual({
      nextStart: range.start,
      range,
      daysLate: 0,
      periods: [],
    });
  });

  it('has no fertile window and no phase but menstrual', () => {
    const analysis = analyzeLengths([32, 48, 35, 55, 30, 60]);
    expect(getFertility(analysis, '2026-05-04')).toBeNull();
    expect([getPhase(analysis, '2026-04-27'), analysis.phase]).toEqual(['menstrual', null]);
  });

  it('is late only after the span', () => {
    expect(analyzeLengths([52, 61, 48], '2026-06-28').prediction.daysLate).toBe(2);
  });
});

describe('phases', () => {
  it.each([
    ['2026-04-30', 'menstrual'],
    ['2026-05-01', 'follicular'],
    ['2026-05-08', 'follicular'],
    ['2026-05-09', 'ovulatory'],
    ['2026-05-11', 'ovulatory'],
    ['2026-05-12', 'luteal'],
    ['2026-05-25', 'menstrual'],
  ])('puts %s in the %s phase', (date, expectedPhase) => {
    expect(getPhase(analyzeLengths([28, 28]), date)).toBe(expectedPhase);
  });

  it('does not assume a period on the predicted day itself', () => {
    expect(analyzeLengths([28, 28], '2026-05-24').phase).toBe('luteal');
  });

  it('ends the assumed period at a day logged as none', () => {
    const entries = [...createPeriods(['2026-04-26']), createEntry('2026-04-29', { flow: 'none' })];
    expect(analyzeEntries(entries, '2026-04-30').phase).toBe('follicular');
  });

  it('learns the usual period length from logged periods', () => {
    const entries = [...createPeriods(['2026-03-29'], 7), ...createPeriods(['2026-04-26'])];
    expect(analyzeEntries(entries, '2026-05-02').phase).toBe('menstrual');
  });

  it('does not learn a length from the period in progress', () => {
    expect(analyzeEntries(createPeriods(['2026-04-26'], 2), '2026-04-30').periodLengthDays).toBe(5);
  });

  it('does not extend a period to bleeding a week later', () => {
    const entries = [...createPeriods(['2026-04-01'], 5), ...createPeriods(['2026-04-13'])];
    expect(analyzeEntries(entries, '2026-04-20').cycles).toMatchObject([{ periodLength: 5 }]);
  });

  it('clips period ranges to the requested range and to today', () => {
    const analysis = analyzeLengths([28, 28], '2026-04-27');
    expect(listPeriodRanges(analysis, { start: '2026-04-01', end: '2026-05-31' })).toEqual([
      { start: '2026-04-01', end: '2026-04-02' },
      { start: '2026-04-26', end: '2026-04-27' },
    ]);
  });
});

describe('life stages', () => {
  it.each(['hormonal_contraception', 'postpartum', 'perimenopause'])(
    'predicts periods but no ovulation for %s',
    (lifeStage) => {
      const analysis = analyzeLengths([28, 28], '2026-05-10', { lifeStage });
      expect(analysis).toMatchObject({ phase: null, prediction: { nextStart: '2026-05-24' } });
      expect(getFertility(analysis, '2026-05-10')).toBeNull();
    },
  );

  it.each(['pregnant', 'no_periods'])('pauses predictions for %s', (lifeStage) => {
    const analysis = analyzeLengths([28, 28], '2026-04-27', { lifeStage });
    expect(analysis).toMatchObject({ status: 'paused', phase: null, prediction: null });
  });

  it('waits for the first period after a pregnancy', () => {
    const settings = { lifeStage: 'postpartum', lifeStageSince: '2027-02-01' };
    expect(analyzeLengths([28], '2027-03-01', settings)).toMatchObject({
      status: 'waiting',
      prediction: null,
    });
  });
});
