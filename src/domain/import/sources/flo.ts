import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { countDaysBetween, listDates, type LocalDate } from '../../dates';
import { createDateParser } from '../dateParser';
import type { HistoryBuilder } from '../HistoryBuilder';
import { NumberSchema, parseDatedItems } from '../json';
import { FLOW_BY_LEVEL, toKey, toObservation } from '../vocabulary';

/** An end date further from the start is taken to be wrong, and only the start is imported. */
const MAX_PERIOD_DAYS = 60;

const OBSERVATION_CATEGORIES = ['symptom', 'symptoms', 'mood', 'breasts'];

const ListSchema = z.array(z.unknown()).catch([]);
const ValueSchema = z.object({ value: NumberSchema }).optional().catch(undefined);

const ExportSchema = z.object({
  operationalData: z.object({
    cycles: ListSchema,
    point_events_manual_v2: ListSchema,
    repeatable_child_point_events: ListSchema,
    notes: ListSchema,
  }),
  pointEventsManualData: z.object({ point_events_manual_v2: ListSchema }).nullish(),
});

const CycleSchema = z.object({
  period_start_date: z.string(),
  period_end_date: z.string().nullish(),
  pregnant: z.unknown().optional(),
  /** JSON text that maps the offset of a day to a level from 1 to 3. */
  period_intensity: z.string().nullish().catch(null),
});

const EventSchema = z.object({
  date: z.string().nullish(),
  local_date: z.string().nullish(),
  category: z.string().nullish(),
  subcategory: z.string().nullish(),
  text: z.string().nullish(),
  deleted: z.unknown().optional(),
  properties: ValueSchema,
  additional_fields: ValueSchema,
});

const LevelsSchema = z.record(z.string(), z.int().min(1).max(3)).catch({});

function addCycles(items: unknown[], history: HistoryBuilder): void {
  const cycles = items.map((item) => CycleSchema.safeParse(item).data);
  const dateTexts = cycles.flatMap((cycle) => [
    cycle?.period_start_date ?? '',
    cycle?.period_end_date ?? '',
  ]);
  const parseDate = createDateParser(dateTexts, history.answers.dateOrder);

  for (const [index, cycle] of cycles.entries()) {
    const start = cycle && parseDate(cycle.period_start_date);
    if (!cycle || !start) {
      history.skipInvalid(`cycle ${index + 1}`);
      continue;
    }
    const end = parseDate(cycle.period_end_date ?? '') ?? start;
    const isEndValid = end >= start && countDaysBetween(start, end) < MAX_PERIOD_DAYS;
    const [, intensity] = attempt(() => JSON.parse(cycle.period_intensity ?? '{}'));
    const levels = LevelsSchema.parse(intensity);
    for (const [offset, date] of listDates({ start, end: isEndValid ? end : start }).entries()) {
      const level = levels[offset];
      history.cycleDays.addFlow(date, level ? FLOW_BY_LEVEL[level]! : 'medium');
    }
    if (cycle.pregnant === true) history.cycleDays.excludeCycle(start);
  }
}

function addEvent(
  date: LocalDate,
  event: z.output<typeof EventSchema>,
  history: HistoryBuilder,
): void {
  const category = toKey(event.category ?? '');
  const term = event.subcategory ?? '';
  if (event.text) {
    history.cycleDays.addNote(date, event.text);
  } else if (OBSERVATION_CATEGORIES.includes(category)) {
    history.cycleDays.addObservation(date, toObservation(term));
  } else if (category === 'fluid' && ['spotting', 'bloody'].includes(toKey(term))) {
    history.cycleDays.addFlow(date, 'spotting');
  } else if (category === 'weight') {
    const value = (event.properties ?? event.additional_fields)?.value ?? NaN;
    history.setWeight({ date, value, unit: undefined });
  } else {
    history.skipEntries('unsupported');
  }
}

/** Returns false if `document` is not a Flo export. */
export function parseFlo(document: unknown, history: HistoryBuilder): boolean {
  const { data } = ExportSchema.safeParse(document);
  if (!data) return false;
  const { operationalData, pointEventsManualData } = data;
  addCycles(operationalData.cycles, history);

  const items = [
    ...operationalData.point_events_manual_v2,
    ...(pointEventsManualData?.point_events_manual_v2 ?? []),
    ...operationalData.notes,
  ];
  const events = parseDatedItems(
    items,
    EventSchema,
    (event) => event.local_date || event.date || '',
    history,
  );
  for (const { date, item } of events) {
    if (item.deleted !== true) addEvent(date, item, history);
  }
  history.skipEntries('unsupported', operationalData.repeatable_child_point_events.length);
  return true;
}
