import type { Exercise, Pattern } from '../../exercises/catalogue';

/** Decides which exercises fit a slot and how they are prescribed. */
export type Role =
  | 'lift'
  | 'accessory'
  | 'core'
  | 'interval'
  | 'cardio'
  | 'pose'
  | 'drill'
  | 'pelvicFloor'
  | 'warmUp'
  | 'stretch'
  | 'relaxation';

/** A position in a day that the generator fills with one exercise. */
export interface Slot {
  role: Role;
  /** In order of preference. */
  patterns: Pattern[];
  /** Exercises whose primary muscle is one of these are preferred. */
  muscles?: Exercise['targetMuscles'];
  /** Exercises that start on the floor are preferred. */
  prefersFloor?: boolean;
}

export function createSlot(role: Role, ...patterns: Pattern[]): Slot {
  return { role, patterns };
}

export function createStretchSlot(...muscles: Exercise['targetMuscles']): Slot {
  return { ...createSlot('stretch', 'static_stretch', 'hip_opener', 'forward_fold'), muscles };
}

export function createMobilitySlot(role: Role, ...muscles: Exercise['targetMuscles']): Slot {
  return { ...createSlot(role, 'dynamic_mobility'), muscles, prefersFloor: role === 'drill' };
}
