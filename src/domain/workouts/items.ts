import { clamp, sumBy, uniq } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { type Catalogue, type Exercise, isContinuous } from '../exercises/catalogue';
import { formatEquipment } from '../exercises/labels';
import { formatCount, formatNumber } from '../numbers';
import type { RecordData, Schemas } from '../records';

export type PlanItem = Schemas['PlanItem'];

export const SECTIONS = ['warmUp', 'items', 'coolDown'] as const;

export type Section = (typeof SECTIONS)[number];

/** The three parts of a workout. `items` is the main work. */
export type Sections = Pick<RecordData<'planDay'>, Section>;

export const SECTION_LABELS: Record<Section, string> = {
  warmUp: 'Warm-up',
  items: 'Main work',
  coolDown: 'Cool-down',
};

export const MIN_TRANSITION_SECONDS = 8;

const SECONDS_PER_REP = 3.5;
const DEFAULT_SET_COUNT = 3;
const DEFAULT_REST_SECONDS = 60;
const DEFAULT_REPS = 10;
const MAX_INTERVAL_SECONDS = 120;

export function listItems({ warmUp, items, coolDown }: Sections): PlanItem[] {
  return [...warmUp, ...items, ...coolDown];
}

export function createSections(items: PlanItem[]): Sections {
  return { warmUp: [], items, coolDown: [] };
}

export function listExercises(items: readonly PlanItem[], catalogue: Catalogue): Exercise[] {
  return items.flatMap(({ exerciseId }) => catalogue.byId.get(exerciseId) ?? []);
}

export function mapSections(
  sections: Sections,
  mapItems: (items: PlanItem[]) => PlanItem[],
): Sections {
  return {
    warmUp: mapItems(sections.warmUp),
    items: mapItems(sections.items),
    coolDown: mapItems(sections.coolDown),
  };
}

/** The catalogue's default prescription. */
export function createItem(exercise: Exercise): PlanItem {
  const { id, type, defaultReps, defaultSeconds } = exercise;
  const isSingleSet = type === 'yoga' || type === 'mobility' || isContinuous(exercise);
  return {
    exerciseId: id,
    sets: isSingleSet ? 1 : DEFAULT_SET_COUNT,
    reps: defaultSeconds === null ? (defaultReps ?? DEFAULT_REPS) : null,
    seconds: defaultSeconds,
    restSec: isSingleSet ? 0 : DEFAULT_REST_SECONDS,
  };
}

/** Keeps the sets and rest, and also the reps or time if `replacement` is measured that way. */
export function replaceExercise(item: PlanItem, replacement: Exercise): PlanItem {
  const { exerciseId, reps, seconds } = createItem(replacement);
  const suitsDuration =
    replacement.type !== 'strength' &&
    (isContinuous(replacement) || (item.seconds ?? 0) <= MAX_INTERVAL_SECONDS);
  const keepsAmount = item.seconds === null ? seconds === null : suitsDuration;
  return keepsAmount ? { ...item, exerciseId } : { ...item, exerciseId, reps, seconds };
}

export function addSets(items: readonly PlanItem[], setCount: number): PlanItem[] {
  const { min, max } = FIELD_LIMITS.PlanItem.sets;
  return items.map((item) => ({ ...item, sets: clamp(item.sets + setCount, min, max) }));
}

/** The working time of one set, on both sides if `isUnilateral`. */
export function estimateSetSeconds(
  { reps, seconds }: Pick<PlanItem, 'reps' | 'seconds'>,
  isUnilateral = false,
): number {
  return (seconds ?? (reps ?? 0) * SECONDS_PER_REP) * (isUnilateral ? 2 : 1);
}

export function estimateMinutes(items: readonly PlanItem[], catalogue: Catalogue): number {
  const totalSeconds = sumBy(items, (item) => {
    const workSeconds = estimateSetSeconds(item, catalogue.byId.get(item.exerciseId)?.isUnilateral);
    return item.sets * (workSeconds + Math.max(item.restSec, MIN_TRANSITION_SECONDS));
  });
  return Math.max(1, Math.round(totalSeconds / 60));
}

export function isShownInMinutes(seconds: number): boolean {
  return seconds >= 120 && seconds % 30 === 0;
}

/** `45 s`, `5 min`. */
export function formatSeconds(seconds: number): string {
  return isShownInMinutes(seconds) ? `${formatNumber(seconds / 60, 1)} min` : `${seconds} s`;
}

/** `3 × 10 each side`, `3 × 30 s`, `12 reps`. */
export function formatPrescription(
  { sets, reps, seconds }: Pick<PlanItem, 'sets' | 'reps' | 'seconds'>,
  isUnilateral = false,
): string {
  const repText = sets === 1 ? formatCount(reps ?? 0, 'rep') : String(reps);
  const amount = seconds === null ? repText : formatSeconds(seconds);
  return `${sets > 1 ? `${sets} × ` : ''}${amount}${isUnilateral ? ' each side' : ''}`;
}

/** `6 exercises · 32 min`. The warm-up and cool-down add to the time only. */
export function summarizeSections(sections: Sections, catalogue: Catalogue): string {
  const minutes = estimateMinutes(listItems(sections), catalogue);
  return `${formatCount(sections.items.length, 'exercise')} · ${minutes} min`;
}

/** `Home · dumbbells · about 32 min`. A gym day lists no equipment. */
export function describeDay(
  place: RecordData<'planDay'>['place'],
  sections: Sections,
  catalogue: Catalogue,
): string {
  const duration = `about ${estimateMinutes(listItems(sections), catalogue)} min`;
  if (place === 'gym') return `Gym · ${duration}`;
  const equipment = uniq(
    listExercises(sections.items, catalogue).flatMap((exercise) => exercise.equipment),
  );
  return `Home · ${formatEquipment(equipment).toLowerCase()} · ${duration}`;
}
