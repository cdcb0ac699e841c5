import { upperFirst } from 'es-toolkit';

import { EQUIPMENT_LABELS } from '../equipment';
import type { Exercise } from './catalogue';

export const BODY_PART_LABELS: Record<Exercise['bodyParts'][number], string> = {
  glutes: 'Glutes',
  legs: 'Legs',
  hips: 'Hips',
  core: 'Core',
  back: 'Back',
  chest: 'Chest',
  shoulders: 'Shoulders',
  arms: 'Arms',
  neck: 'Neck',
  pelvic_floor: 'Pelvic floor',
  full_body: 'Full body',
};

export const LEVEL_LABELS: Record<Exercise['level'], string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const TYPE_LABELS: Record<Exercise['type'], string> = {
  strength: 'Strength',
  cardio: 'Cardio',
  hiit: 'HIIT',
  yoga: 'Yoga',
  mobility: 'Mobility',
};

export const NO_EQUIPMENT_LABEL = 'No equipment';

export function formatMuscle(muscle: Exercise['targetMuscles'][number]): string {
  return upperFirst(muscle.replace('_', ' '));
}

/** `Dumbbells, bench`. */
export function formatEquipment(equipment: Exercise['equipment']): string {
  const labels = equipment.map((item) => EQUIPMENT_LABELS[item].toLowerCase());
  return upperFirst(labels.join(', ')) || NO_EQUIPMENT_LABEL;
}

/** `Legs · Dumbbells · Beginner`. */
export function describeExercise({ bodyParts, equipment, level }: Exercise): string {
  return [BODY_PART_LABELS[bodyParts[0]!], formatEquipment(equipment), LEVEL_LABELS[level]].join(
    ' · ',
  );
}
