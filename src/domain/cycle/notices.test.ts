import {
  analyzeEntries,
  analyzeLengths,
  createEntry,
  createPeriods,
  listStarts,
} from '../../../test/fixtures/cycle';
import { findHealthNotice, listMissedLogs } from './notices';

describe('listMissedLogs', () => {
  it('flags a 56-day cycle among 28-day cycles and suggests its middle', () => {
    const entries = createPeriods(['2026-01-01', '2026-01-29', '2026-03-26', '2026-04-23']);
    expect(listMissedLogs(analyzeEntries(entries, '2026-05-04'))).toMatchObject([
      { cycle: { start: '2026-01-29', length: 56 }, suggestedStart: '2026-02-26' },
    ]);
  });

  it.each([[[52, 61, 48]], [[32, 48, 35, 55, 30, 60]]])('flags none of %j', (lengths) => {
    expect(listMissedLogs(analyzeLengths(lengths))).toEqual([]);
  });

  it.each([{ excludesCycle: true }, { dismissedNotices: ['missed_log'] }])(
    'skips a cycle with %j',
    (flags) => {
      const entries = [
        createEntry('2026-03-01', { flow: 'medium', ...flags }),
        ...createPeriods(['2026-04-26']),
      ];
      expect(listMissedLogs(analyzeEntries(entries, '2026-05-04'))).toEqual([]);
    },
  );
});

describe('findHealthNotice', () => {
  it.each([
    [7, undefined],
    [8, 'long_bleeding'],
  ])('after %i days of bleeding is %s', (flowDayCount, expectedKind) => {
    const analysis = analyzeEntries(createPeriods(['2026-04-26'], flowDayCount), '2026-05-04');
    expect(findHealthNotice(analysis)?.kind).toBe(expectedKind);
  });

  it.each([
    ['2026-07-24', undefined],
    ['2026-07-25', 'no_period'],
  ])('on %s, with no flow since 26 April, is %s', (today, expectedKind) => {
    expect(findHealthNotice(analyzeLengths([28], today))?.kind).toBe(expectedKind);
  });

  it('accepts absent periods on hormonal contraception', () => {
    expect(
      findHealthNotice(analyzeLengths([28], '2026-09-01', { lifeStage: 'hormonal_contraception' })),
    ).toBeNull();
  });

  it('reports repeated cycles outside 21–45 days', () => {
    expect(findHealthNotice(analyzeLengths([52, 61, 48])).kind).toBe('irregular_cycles');
  });

  it('does not repeat a notice that was dismissed in an earlier cycle', () => {
    const [firstStart, ...laterStarts] = listStarts([52, 61, 48], '2026-04-26');
    const dismissal = createEntry(firstStart, {
      flow: 'medium',
      dismissedNotices: ['irregular_cycles'],
    });
    expect(
      findHealthNotice(analyzeEntries([dismissal, ...createPeriods(laterStarts)], '2026-05-04')),
    ).toBeNull();
  });

  it('reports spotting in pregnancy', () => {
    const entries = [createEntry('2026-05-03', { flow: 'spotting' })];
    expect(
      findHealthNotice(analyzeEntries(entries, '2026-05-04', { lifeStage: 'pregnant' })).kind,
    ).toBe('unexpected_bleeding');
  });
});
