import { escape } from 'es-toolkit';

import { LIGHT_COLORS } from '@/constants/theme';
import { formatDate } from '@/domain/dateFormats';
import { formatCount } from '@/domain/numbers';

import type { LengthSummary } from './insights';
import { LIFE_STAGE_LABELS } from './labels';
import { isValidLength } from './prediction';
import type { CycleReport, ReportCycle } from './report';

const DATE_PATTERN = 'd MMM yyyy';

const STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.4 -apple-system, Roboto, Helvetica, sans-serif; color: ${LIGHT_COLORS.text}; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 20pt 0 6pt; font-size: 13pt; color: ${LIGHT_COLORS.period}; break-after: avoid; }
  p { margin: 4pt 0; font-size: 10pt; color: ${LIGHT_COLORS.textSecondary}; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 10pt 5pt 0; border-bottom: 1px solid ${LIGHT_COLORS.outline}; text-align: left; vertical-align: top; }
  th { font-size: 9pt; color: ${LIGHT_COLORS.textSecondary}; vertical-align: bottom; }
  td { white-space: pre-wrap; overflow-wrap: anywhere; }
  td:first-child { width: 6.5em; min-width: 6.5em; }
  .labelled td:first-child { width: 40%; }
  footer { margin-top: 20pt; }
`;

/** Every cell is escaped here, so no caller handles markup. An empty table is left out. */
function renderSection(
  title: string,
  headers: string[],
  rows: (string | number)[][],
  className = '',
): string {
  if (rows.length === 0) return '';
  const renderRow = (tag: string, cells: (string | number)[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escape(String(cell))}</${tag}>`).join('')}</tr>`;
  return `<h2>${title}</h2><table class="${className}"><thead>${renderRow('th', headers)}</thead>
    <tbody>${rows.map((row) => renderRow('td', row)).join('\n')}</tbody></table>`;
}

function listSummaryCells(label: string, summary: LengthSummary | null): string[][] {
  if (!summary) return [];
  return [
    [label, ...[summary.mean, summary.min, summary.max].map((days) => formatCount(days, 'day'))],
  ];
}

function getRemark({ isExcluded, length }: ReportCycle): string {
  if (isExcluded) return 'Excluded from averages';
  return length !== null && !isValidLength(length) ? 'Outside 21–45 days' : '';
}

function listCycleCells(cycle: ReportCycle): (string | number)[] {
  return [
    formatDate(cycle.start, DATE_PATTERN),
    cycle.length === null ? 'In progress' : formatCount(cycle.length, 'day'),
    cycle.periodLength === null ? 'End not logged' : formatCount(cycle.periodLength, 'day'),
    cycle.heavyDayCount,
    cycle.otherBleedingDayCount,
    getRemark(cycle),
  ];
}

/** A self-contained page: it loads nothing and runs no script. */
export function renderReportHtml(report: CycleReport): string {
  const sections = [
    renderSection(
      'Summary',
      ['', 'Average', 'Shortest', 'Longest'],
      [
        ...listSummaryCells('Cycle length', report.cycleLength),
        ...listSummaryCells('Period length', report.periodLength),
      ],
      'labelled',
    ),
    renderSection(
      'Cycles',
      ['Start', 'Cycle', 'Period', 'Heavy days', 'Other bleeding days', 'Remark'],
      report.cycles.map(listCycleCells),
    ),
    renderSection(
      'Symptoms',
      ['Symptom', 'Days logged', 'Cycles'],
      report.symptoms.map(({ name, dayCount, cycleCount }) => [
        name,
        dayCount,
        `${cycleCount} of ${report.cycles.length}`,
      ]),
      'labelled',
    ),
    renderSection(
      'Notes',
      ['Date', 'Note'],
      report.notes.map(({ date, text }) => [formatDate(date, DATE_PATTERN), text]),
    ),
  ];
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Cycle report</title>
  <style>${STYLES}</style>
</head>
<body>
  <h1>Cycle report</h1>
  <p>${formatDate(report.date, 'd MMMM yyyy')} · ${LIFE_STAGE_LABELS[report.lifeStage]}</p>
  ${sections.join('\n')}
  <footer>
    <p>Self-reported in the Ritu app; not a medical record or a diagnosis. A period starts on the first
    day of light, medium or heavy flow after at least 10 days without. Other bleeding days are flow or
    spotting two or more days after the period’s last flow day.</p>
  </footer>
</body>
</html>`;
}
