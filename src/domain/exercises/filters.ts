import type { Equipment } from '../equipment';
import type { Exercise } from './catalogue';

export interface ExerciseFilters {
  bodyPart?: Exercise['bodyParts'][number];
  equipment?: Equipment | 'none';
  level?: Exercise['level'];
  type?: Exercise['type'];
}

function usesEquipment(exercise: Exercise, equipment: Equipment | 'none'): boolean {
  return equipment === 'none'
    ? exercise.equipment.length === 0
    : exercise.equipment.includes(equipment);
}

export function filterExercises(
  exercises: readonly Exercise[],
  { bodyPart, equipment, level, type }: ExerciseFilters,
): Exercise[] {
  return exercises.filter(
    (exercise) =>
      (!level || exercise.level === level) &&
      (!type || exercise.type === type) &&
      (!bodyPart || exercise.bodyParts.includes(bodyPart)) &&
      (!equipment || usesEquipment(exercise, equipment)),
  );
}
