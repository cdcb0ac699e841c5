import { z } from 'zod';

import type { LocalDate } from '../../dates';
import type { HistoryBuilder } from '../HistoryBuilder';
import { NumberSchema, parseDatedItems } from '../json';
import { findFlow, findObservation, toKey, toObservation } from '../vocabulary';

/** Every option of these categories is imported; of the others, only those that Ritu knows. */
const SYMPTOM_CATEGORIES = ['pain', 'feelings', 'mood'];
const PARTIAL_CATEGORIES = ['energy', 'digestion', 'poop', 'stool', 'skin', 'mind', 'mental'];

/** The category itself is the symptom, whatever its options are. */
const SINGLE_SYMPTOM_CATEGORIES = ['craving', 'cravings', 'pms', 'hotflashes'];

const OptionSchema = z.union([
  z.string(),
  z.object({ option: z.string() }).transform(({ option }) => option),
]);
const OptionsSchema = z.union([
  z.array(OptionSchema),
  OptionSchema.transform((option) => [option]),
]);
const NoteSchema = z.union([
  z.string(),
  z.object({ text: z.string() }).transform(({ text }) => text),
]);
const KilogramsSchema = z
  .object({ kilograms: NumberSchema, kilogram: NumberSchema, value: NumberSchema })
  .partial()
  .transform(({ kilograms, kilogram, value }) => kilograms ?? kilogram ?? value);

const MeasurementSchema = z.object({
  type: z.string(),
  date: z.string(),
  value: z.unknown().optional(),
});
const CycleAttributesSchema = z.object({
  startDate: z.string(),
  excluded: z.boolean(),
  note: z.string().nullish(),
});
const BackupSchema = z.object({ data: z.array(z.unknown()) });
const BackupDaySchema = z.looseObject({ day: z.string() });

function addCategory(history: HistoryBuilder, date: LocalDate, name: string, value: unknown): void {
  const { cycleDays } = history;
  const category = toKey(name);
  const options = OptionsSchema.safeParse(value).data ?? [];

  if (category === 'period') {
    const flow = findFlow(options[0] ?? '');
    if (flow) cycleDays.addFlow(date, flow);
    else history.skipInvalid(date);
  } else if (category === 'spotting') {
    cycleDays.addFlow(date, 'spotting');
  } else if (category === 'weight') {
    history.setWeight({ date, value: KilogramsSchema.safeParse(value).data ?? NaN, unit: 'kg' });
  } else if (['note', 'notes', 'cycleexclusionnotes'].includes(category)) {
    cycleDays.addNote(date, NoteSchema.safeParse(value).data ?? '');
  } else if (category === 'marksexcludedcycle') {
    if (value === true) cycleDays.excludeCycle(date);
  } else if (SINGLE_SYMPTOM_CATEGORIES.includes(category)) {
    if (value) cycleDays.addObservation(date, toObservation(category));
  } else if (SYMPTOM_CATEGORIES.includes(category)) {
    for (const option of options) cycleDays.addObservation(date, toObservation(option));
  } else if (PARTIAL_CATEGORIES.includes(category)) {
    for (const observation of options.map(findObservation)) {
      if (observation) cycleDays.addObservation(date, observation);
      else history.skipEntries('unsupported');
    }
  } else {
    history.skipEntries('unsupported');
  }
}

function isArrayOf(document: unknown, schema: z.ZodType): document is unknown[] {
  return Array.isArray(document) && document.some((item) => schema.safeParse(item).success);
}

/** Parses `measurements.json`, `cycle_attributes.json` or a `.cluedata` backup; else returns false. */
export function parseClue(document: unknown, history: HistoryBuilder): boolean {
  if (isArrayOf(document, MeasurementSchema)) {
    const measurements = parseDatedItems(document, MeasurementSchema, ({ date }) => date, history);
    for (const { date, item } of measurements) addCategory(history, date, item.type, item.value);
    return true;
  }

  if (isArrayOf(document, CycleAttributesSchema)) {
    const cycles = parseDatedItems(
      document,
      CycleAttributesSchema,
      ({ startDate }) => startDate,
      history,
    );
    for (const { date, item } of cycles) {
      if (item.excluded) history.cycleDays.excludeCycle(date);
      history.cycleDays.addNote(date, item.note ?? '');
    }
    return true;
  }

  const backupDays = BackupSchema.safeParse(document).data?.data;
  if (!isArrayOf(backupDays, BackupDaySchema)) return false;
  for (const { date, item } of parseDatedItems(
    backupDays,
    BackupDaySchema,
    ({ day }) => day,
    history,
  )) {
    const { day, ...categories } = item;
    for (const [name, value] of Object.entries(categories)) addCategory(history, date, name, value);
  }
  return true;
}
