import type { CsvRow } from '../csv';
import type { HistoryBuilder } from '../HistoryBuilder';
import { findObservation, FLOW_BY_LEVEL } from '../vocabulary';

const NOTE_COLUMNS = ['notevalue', 'painnote', 'moodnote'];
const UNSUPPORTED_COLUMNS = [
  'temperaturevalue',
  'mucusvalue',
  'cervixopening',
  'desirevalue',
  'sexsolo',
  'sexpartner',
];
const OBSERVATION_PREFIX = /^(pain|mood)/;

export function isDripHeader(columns: string[]): boolean {
  return columns.includes('bleedingvalue');
}

function isTrue(cell: string): boolean {
  return ['true', 'yes', '1'].includes(cell.toLowerCase());
}

function addBleeding(row: CsvRow, history: HistoryBuilder): void {
  const level = row.getNumber('bleedingvalue');
  if (level === null) return;
  const flow = FLOW_BY_LEVEL[level];
  if (!flow) return history.skipInvalid(row.location);
  // Like drip's excluded bleeding, spotting is shown but starts no period.
  history.cycleDays.addFlow(row.date, isTrue(row.getText('bleedingexclude')) ? 'spotting' : flow);
}

export function parseDrip(rows: CsvRow[], columns: string[], history: HistoryBuilder): void {
  const observationColumns = columns
    .filter((column) => OBSERVATION_PREFIX.test(column))
    .map((column) => ({
      column,
      observation: findObservation(column.replace(OBSERVATION_PREFIX, '')),
    }));

  for (const row of rows) {
    addBleeding(row, history);
    for (const { column, observation } of observationColumns) {
      if (observation && isTrue(row.getText(column)))
        history.cycleDays.addObservation(row.date, observation);
    }
    // drip doubles the quotes in unquoted fields too.
    for (const column of NOTE_COLUMNS)
      history.cycleDays.addNote(row.date, row.getText(column).replaceAll('""', '"'));
    if (UNSUPPORTED_COLUMNS.some((column) => row.getText(column) !== ''))
      history.skipEntries('unsupported');
  }
}
