import { analyzeEntries, createEntry, createPeriods } from '../../../test/fixtures/cycle';
import {
  canStartPeriod,
  createDayEdit,
  createExclusionEdits,
  createPeriodEdits,
  extendSelection,
  findSelectionError,
} from './edits';
import { listSymptomOptions, normalizeSymptom } from './symptoms';

const TODAY = '2026-05-04';

function editFirstPeriod(entries, selection) {
  const analysis = analyzeEntries(entries, TODAY);
  const edits = createPeriodEdits(analysis, analysis.cycles[0] ?? null, selection);
  return Object.fromEntries(edits.map(({ date, data }) => [date, data]));
}

describe('createPeriodEdits', () => {
  it('logs only the start when no end is picked', () => {
    expect(Object.keys(editFirstPeriod([], { start: '2026-04-26', end: null }))).toEqual([
      '2026-04-26',
    ]);
  });

  it('writes nothing after today', () => {
    const days = editFirstPeriod([], { start: '2026-05-03', end: TODAY });
    expect(Object.keys(days)).toEqual(['2026-05-03', TODAY]);
  });

  it('moves a period', () => {
    const days = editFirstPeriod(createPeriods(['2026-04-01'], 3), {
      start: '2026-04-02',
      end: '2026-04-04',
    });
    expect(days).toMatchObject({
      '2026-04-01': null,
      '2026-04-04': { flow: 'medium' },
      '2026-04-05': { flow: 'none' },
    });
  });

  it('keeps a logged intensity', () => {
    const entries = [createEntry('2026-04-01', { flow: 'heavy' })];
    expect(
      editFirstPeriod(entries, { start: '2026-03-31', end: '2026-04-02' })['2026-04-01'].flow,
    ).toBe('heavy');
  });

  it('keeps the note of a day when its period is removed', () => {
    const entries = [createEntry('2026-04-01', { flow: 'heavy', note: 'Travelling' })];
    expect(editFirstPeriod(entries, null)['2026-04-01']).toMatchObject({
      flow: null,
      note: 'Travelling',
    });
  });

  it('carries an exclusion to the new start', () => {
    const entries = [createEntry('2026-04-01', { flow: 'light', excludesCycle: true })];
    expect(
      editFirstPeriod(entries, { start: '2026-04-03', end: null })['2026-04-03'].excludesCycle,
    ).toBe(true);
  });
});

it('clears an exclusion that is stored after the start', () => {
  const flagged = createEntry('2026-03-02', { flow: 'light', excludesCycle: true });
  const { days, cycles } = analyzeEntries(
    [...createPeriods(['2026-03-01', '2026-04-26']), flagged],
    TODAY,
  );
  expect(createExclusionEdits(days, cycles[0], false)).toMatchObject([
    { date: '2026-03-02', data: { excludesCycle: false } },
  ]);
});

it('deletes a day that has nothing left in it', () => {
  const { days } = analyzeEntries([createEntry(TODAY, { mood: 4 })], TODAY);
  expect(createDayEdit(days, TODAY, { mood: null }).data).toBeNull();
});

it.each([
  ['2026-04-23', true],
  ['2026-04-24', false],
])('tells whether a period can start today after flow on %s', (flowDate, expected) => {
  expect(canStartPeriod(analyzeEntries(createPeriods([flowDate]), TODAY).days, TODAY)).toBe(
    expected,
  );
});

it.each([
  [{ start: '2026-05-03', end: '2026-05-05' }, 'future'],
  [{ start: '2026-03-01', end: '2026-04-01' }, 'too_long'],
  [{ start: '2026-03-01', end: '2026-03-31' }, null],
])('validates the selection %j as %s', (selection, expectedError) => {
  expect(findSelectionError(selection, TODAY)).toBe(expectedError);
});

it('restarts the selection on a date before its start', () => {
  expect(extendSelection({ start: '2026-04-10', end: null }, '2026-04-08')).toEqual({
    start: '2026-04-08',
    end: null,
  });
});

it.each([
  ['2026-04-15', { start: '2026-04-10', end: '2026-04-15' }],
  ['2026-04-16', { start: '2026-04-16', end: null }],
  ['2026-04-11', { start: '2026-04-11', end: null }],
])('turns 10–12 April, on a tap of %s, into %j', (date, expected) => {
  expect(extendSelection({ start: '2026-04-10', end: '2026-04-12' }, date)).toEqual(expected);
});

it('offers a custom symptom first once it is the most logged', () => {
  const { days } = analyzeEntries([createEntry(TODAY, { symptoms: ['Jaw ache'] })], TODAY);
  expect(listSymptomOptions(days).slice(0, 2)).toEqual(['Jaw ache', 'Cramps']);
});

it('matches a typed symptom to an existing spelling', () => {
  expect(normalizeSymptom('  back   ACHE ', ['Back ache'])).toBe('Back ache');
});
