import { type Exercise, LEVEL_RANKS } from '../../exercises/catalogue';
import type { PlanItem, Sections } from '../items';
import { type DayTemplate, INTERVAL } from './dayTemplates';
import { prescribeItem, type Style } from './prescription';
import { selectExercise, type SelectionContext } from './selection';
import type { Role, Slot } from './slots';

export interface DayContext extends SelectionContext {
  style: Style;
  /** Counts the lifts apart from the rest, so that they are the same in every week. */
  liftUseCounts: Map<string, number>;
}

interface Selection {
  exercise: Exercise;
  role: Role;
}

/** By level rank. */
const MAX_STRENGTH_SLOT_COUNTS = [4, 5, 6];

/** From standing to lying, so that she gets down to the floor once. */
const POSITION_ORDER: Exercise['position'][] = [
  'standing',
  'hanging',
  'kneeling',
  'prone',
  'seated',
  'side_lying',
  'supine',
];

function isStrengthSlot({ role }: Slot): boolean {
  return role === 'lift' || role === 'accessory';
}

function listMainSlots({ items }: DayTemplate, { style }: DayContext): Slot[] {
  const hasFinisher = style === 'circuit' && items.some(isStrengthSlot);
  return hasFinisher ? [...items, INTERVAL] : items;
}

function sortByPosition(selections: Selection[]): Selection[] {
  const getRank = ({ exercise, role }: Selection): number =>
    role === 'relaxation' || role === 'pelvicFloor'
      ? POSITION_ORDER.length
      : POSITION_ORDER.indexOf(exercise.position);
  return [...selections].sort((first, second) => getRank(first) - getRank(second));
}

/** Fills the slots of `template`. A slot that no available exercise fits is left out. */
export function generateDay(template: DayTemplate, context: DayContext): Sections {
  const { level, style } = context;
  const selectedIds = new Set<string>();
  let remainingStrengthCount = MAX_STRENGTH_SLOT_COUNTS[LEVEL_RANKS[level]]!;

  function fillSlot(slot: Slot): Selection[] {
    if (isStrengthSlot(slot) && remainingStrengthCount === 0) return [];
    const useCounts = slot.role === 'lift' ? context.liftUseCounts : context.useCounts;
    const exercise = selectExercise(slot, selectedIds, { ...context, useCounts });
    if (!exercise) return [];
    if (isStrengthSlot(slot)) remainingStrengthCount -= 1;
    selectedIds.add(exercise.id);
    useCounts.set(exercise.id, (useCounts.get(exercise.id) ?? 0) + 1);
    return [{ exercise, role: slot.role }];
  }

  const prescribe = ({ exercise, role }: Selection): PlanItem =>
    prescribeItem(exercise, role, level, style);
  const mainSelections = listMainSlots(template, context).flatMap(fillSlot);
  const isEasyDay = template.regions.length === 0;
  return {
    items: (isEasyDay ? sortByPosition(mainSelections) : mainSelections).map(prescribe),
    warmUp: template.warmUp.flatMap(fillSlot).map(prescribe),
    coolDown: sortByPosition(template.coolDown.flatMap(fillSlot)).map(prescribe),
  };
}
