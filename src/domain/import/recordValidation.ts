import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { RECORD_JSON_SCHEMAS } from '@/constants/generated/recordSchemas';

import { PROFILE_ID, type RecordChange, type RecordType } from '../records';

// The OpenAPI document cannot express the server's rules on characters, years and ids.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

const { DatedRecordType, RecordDataByType, WireRecord } = RECORD_JSON_SCHEMAS;

const getRecordSchema = memoize((type: RecordType): z.ZodType => {
  const isDated = DatedRecordType.enum.includes(type);
  return z.fromJSONSchema({
    type: 'object',
    properties: {
      id: WireRecord.properties.id,
      date: isDated ? { type: 'string', format: 'date' } : { type: 'null' },
      data: RecordDataByType.properties[type],
    },
    required: ['id', 'date', 'data'],
    components: { schemas: RECORD_JSON_SCHEMAS },
  } as z.core.JSONSchema.JSONSchema);
});

/** Removes NUL and unpaired surrogates, which the server refuses. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

function isStorable(value: unknown): boolean {
  if (typeof value === 'string') return removeUnstorableCharacters(value) === value;
  return typeof value !== 'object' || value === null || Object.values(value).every(isStorable);
}

function getRequiredId({ type, id, date, data }: RecordChange): string {
  switch (type) {
    case 'profile':
      return PROFILE_ID;
    case 'cycleDay':
    case 'weightEntry':
    case 'recoveryCheckIn':
      return date;
    case 'habitCheck':
      return `${data?.habitId}:${date}`;
    default:
      return id;
  }
}

/** `input` with the schema's defaults applied, or null if the server would refuse it. */
export function parseRecord(input: unknown): RecordChange | null {
  const type = (input as RecordChange | null)?.type;
  if (!type || !Object.hasOwn(RecordDataByType.properties, type)) return null;
  const result = getRecordSchema(type).safeParse(input);
  if (!result.success) return null;

  const { id, date, data } = result.data as RecordChange;
  const record = { type, id, date, data } as RecordChange;
  const isDateValid = date === null || (date >= MIN_DATE && date <= MAX_DATE);
  return isDateValid && id === getRequiredId(record) && isStorable(data) ? record : null;
}
