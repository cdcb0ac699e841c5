import {
  analyzeEntries,
  analyzeLengths,
  createEntry,
  createPeriods,
} from '../../../test/fixtures/cycle';
import { createReport } from './report';
import { renderReportHtml } from './reportHtml';

function analyzeWithDay(data) {
  const periods = createPeriods(['2026-03-29', '2026-04-26'], 4);
  return analyzeEntries([...periods, createEntry('2026-04-12', data)], '2026-05-04');
}

function renderWithDay(data, includesNotes) {
  return renderReportHtml(createReport(analyzeWithDay(data), { cycleCount: 6, includesNotes }));
}

it.each([6, 12])('covers %i completed cycles and the one in progress', (cycleCount) => {
  const { cycles } = createReport(analyzeLengths(Array(20).fill(28)), {
    cycleCount,
    includesNotes: false,
  });
  expect(cycles.map(({ length }) => length)).toEqual([null, ...Array(cycleCount).fill(28)]);
});

it('counts spotting between periods', () => {
  const { cycles } = createReport(analyzeWithDay({ flow: 'spotting' }), {
    cycleCount: 6,
    includesNotes: false,
  });
  expect(cycles.map(({ otherBleedingDayCount }) => otherBleedingDayCount)).toEqual([0, 1]);
});

it.each([true, false])('contains a note only if includesNotes (%s)', (includesNotes) => {
  expect(renderWithDay({ note: 'Private words' }, includesNotes).includes('Private words')).toBe(
    includesNotes,
  );
});

it.each([{ note: '<img src="x"> & more' }, { symptoms: ['<img src="x"> & more'] }])(
  'escapes %j',
  (data) => {
    const html = renderWithDay(data, true);
    expect(html).toContain('&lt;img src=&quot;x&quot;&gt; &amp; more');
    expect(html).not.toContain('<img');
  },
);
