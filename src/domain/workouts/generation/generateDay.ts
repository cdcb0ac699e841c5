import { type Exercise, LEVEL_RANKS } from '../../exercises/catalogue';
import type { PlanItem, Sections } from '../items';
import { type DayTemplate, INTERVAL } from './dayTemplates';
import { prescribeItem, type Style } from './prescription';
import type { Selector } from './selection';
import type { Role, Slot } from './slots';

interface DayContext {
  level: Exercise['level'];
  style: Style;
  selectExercise: Selector;
  useCounts: Map<string, number>;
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

/** A flow or steady cardio opens its section, and core work or relaxation closes it. */
function getOrderRank({ exercise, role }: Selection): number {
  if (exercise.pattern === 'flow' || role === 'cardio') return -1;
  const isClosing =
    ['core', 'pelvicFloor', 'relaxation'].includes(role) || exercise.pattern === 'restorative';
  return isClosing ? POSITION_ORDER.length : POSITION_ORDER.indexOf(exercise.position);
}

function sortByPosition(selections: Selection[]): Selection[] {
  return [...selections].sort((first, second) => getOrderRank(first) - getOrderRank(second));
}

/** Fills the slots of `template`. A slot that no available exercise fits is left out. */
export function generateDay(template: DayTemplate, context: DayContext): Sections {
  const { level, style } = context;
  const selectedIds = new Set<string>();
  let remainingStrengthCount = MAX_STRENGTH_SLOT_COUNTS[LEVEL_RANKS[level]]!;

  function fillSlot(slot: Slot): Selection[] {
    if (isStrengthSlot(slot) && remainingStrengthCount === 0) return [];
    const useCounts = slot.role === 'lift' ? context.liftUseCounts : context.useCounts;
    const exercise = context.selectExercise(slot, selectedIds, useCounts);
    if (!exercise) return [];
    if (isStrengthSlot(slot)) remainingStrengthCount -= 1;
    selectedIds.add(exercise.id);
    useCounts.set(exercise.id, (useCounts.get(exercise.id) ?? 0) + 1);
    return [{ exercise, role: slot.role }];
  }

  const prescribeSelection = ({ exercise, role }: Selection): PlanItem =>
    prescribeItem(exercise, role, level, style);
  const mainSelections = listMainSlots(template, context).flatMap(fillSlot);
  const isEasyDay = template.regions.length === 0;
  return {
    items: (isEasyDay ? sortByPosition(mainSelections) : mainSelections).map(prescribeSelection),
    warmUp: template.warmUp.flatMap(fillSlot).map(prescribeSelection),
    coolDown: sortByPosition(template.coolDown.flatMap(fillSlot)).map(prescribeSelection),
  };
}
