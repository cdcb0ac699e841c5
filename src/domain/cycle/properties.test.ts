import fc from 'fast-check';

import { addDays, countDaysBetween, isInRange, listDates, toLocalDate } from '@/domain/dates';

import {
  analyzeEntries,
  createEntry,
  createPeriods,
  listStarts,
} from '../../../test/fixtures/cycle';
import { setTimeZone } from '../../../test/timeZone';
import { createPeriodEdits } from './edits';
import { computeInsights } from './insights';
import { getFertility, getPeriodRange, getPhase } from './phases';

const OPTIONS = { seed: 20260504, numRuns: 60 };

/** A leap day, a non-leap century, daylight-saving changes in both hemispheres and a year's end. */
const BOUNDARY_DATES = [
  '2024-02-29',
  '2100-02-28',
  '2026-03-08',
  '2026-03-29',
  '2026-10-04',
  '2026-11-01',
  '2026-12-31',
];

const dateArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -40, max: 40 }))
  .map(([date, offset]) => addDays(date, offset));

function createHistoryArbitrary(minLength, maxLength) {
  return fc
    .record({
      lengths: fc.array(fc.integer({ min: minLength, max: maxLength }), { maxLength: 14 }),
      lastStart: dateArbitrary,
      flowDayCount: fc.integer({ min: 1, max: 7 }),
      elapsedDays: fc.integer({ min: 7, max: 70 }),
    })
    .map((history) => ({
      ...history,
      entries: createPeriods(listStarts(history.lengths, history.lastStart), history.flowDayCount),
      today: addDays(history.lastStart, history.elapsedDays),
    }));
}

const anyHistory = createHistoryArbitrary(17, 90);
const regularHistory = createHistoryArbitrary(21, 45);

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), OPTIONS);
}

it('recovers the logged lengths from entries in reverse order', () => {
  assertProperty(anyHistory, ({ entries, lengths, today }) => {
    const { cycles } = analyzeEntries([...entries].reverse(), today);
    expect(cycles.map(({ length }) => length)).toEqual([...lengths, null]);
  });
});

it('predicts the same offsets wherever the history lies in the calendar', () => {
  assertProperty(anyHistory, dateArbitrary, ({ lengths, lastStart }, otherStart) => {
    const getOffsets = (start) => {
      const { nextStart, range } = analyzeEntries(
        createPeriods(listStarts(lengths, start)),
        start,
      ).prediction;
      return [nextStart, range.start, range.end].map((date) => countDaysBetween(start, date));
    };
    expect(getOffsets(otherStart)).toEqual(getOffsets(lastStart));
  });
});

it('keeps the predicted start inside its range', () => {
  assertProperty(anyHistory, ({ entries, today }) => {
    const { nextStart, range } = analyzeEntries(entries, today).prediction;
    expect(isInRange(nextStart, range)).toBe(true);
  });
});

it('does not move the prediction as days pass', () => {
  assertProperty(anyHistory, ({ entries, lastStart, today }) => {
    const expected = analyzeEntries(entries, lastStart).prediction.range;
    expect(analyzeEntries(entries, today).prediction.range).toEqual(expected);
  });
});

it('does not move the prediction for spotting', () => {
  assertProperty(
    anyHistory,
    fc.integer({ min: 1, max: 9 }),
    ({ entries, lastStart, today }, offset) => {
      const spotting = createEntry(addDays(lastStart, -offset), { flow: 'spotting' });
      const expected = analyzeEntries(entries, today).prediction.range;
      expect(analyzeEntries([...entries, spotting], today).prediction.range).toEqual(expected);
    },
  );
});

it('passes through the phases in order', () => {
  const order = ['menstrual', 'follicular', 'ovulatory', 'luteal'];
  assertProperty(regularHistory, ({ entries, lastStart }) => {
    const analysis = analyzeEntries(entries, lastStart);
    const dates = listDates({ start: lastStart, end: addDays(analysis.prediction.nextStart, -1) });
    const indexes = dates.map((date) => order.indexOf(getPhase(analysis, date)));
    expect(indexes).toEqual(indexes.filter((index) => index >= 0).sort());
  });
});

it('places ovulation 14 days before the predicted start', () => {
  assertProperty(regularHistory, ({ entries, lastStart, today }) => {
    const analysis = analyzeEntries(entries, today);
    const { ovulation } = getFertility(analysis, lastStart);
    expect(countDaysBetween(ovulation, analysis.prediction.nextStart)).toBe(14);
  });
});

it('reads back the range that the period editor wrote', () => {
  assertProperty(dateArbitrary, fc.integer({ min: 0, max: 13 }), (start, extraDays) => {
    const range = { start, end: addDays(start, extraDays) };
    const today = addDays(start, 20);
    const analysis = analyzeEntries(
      createPeriodEdits(analyzeEntries([], today), null, range),
      today,
    );
    expect(getPeriodRange(analysis, analysis.cycles[0])).toEqual(range);
  });
});

it('claims no pattern when every day is logged alike', () => {
  assertProperty(createHistoryArbitrary(21, 60), ({ entries, today }) => {
    const flows = new Map(entries.map(({ date, data }) => [date, data.flow]));
    const uniformEntries = listDates({ start: entries[0].date, end: today }).map((date) =>
      createEntry(date, { flow: flows.get(date) ?? null, mood: 3, energy: 2, symptoms: ['Acne'] }),
    );
    expect(computeInsights(analyzeEntries(uniformEntries, today), []).patterns).toEqual([]);
  });
});

describe.each([
  ['America/Los_Angeles', 480],
  ['Europe/Berlin', -60],
  ['Asia/Kolkata', -330],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  it('gives the same analysis as in UTC at any time of day', () => {
    const timeArbitrary = fc.constantFrom('00:10', '02:30', '12:30', '23:50');
    assertProperty(anyHistory, timeArbitrary, ({ entries, today }, time) => {
      setTimeZone('UTC');
      const { prediction, phase, cycleDay } = analyzeEntries(entries, today);
      setTimeZone(timeZone);
      const localToday = toLocalDate(new Date(`${today}T${time}`));
      expect(new Date('2026-01-15').getTimezoneOffset()).toBe(januaryOffsetMinutes);
      expect(analyzeEntries(entries, localToday)).toMatchObject({ prediction, phase, cycleDay });
    });
  });
});
