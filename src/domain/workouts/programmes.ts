import type { Profile, RecordData } from '../records';

export type Programme = RecordData<'workoutPlan'>['programme'];

export const PROGRAMME_LABELS: Record<Programme, string> = {
  weight_loss: 'Weight loss',
  fat_burning: 'Fat burning',
  strength: 'Strength',
  toning: 'Toning',
  home: 'Home',
  gym: 'Gym',
  hiit: 'HIIT',
  yoga: 'Yoga and flexibility',
  beginners: 'Beginners',
};

const GOAL_PROGRAMMES: Partial<Record<Profile['goal'], Programme>> = {
  lose_weight: 'weight_loss',
  tone: 'toning',
  strength: 'strength',
};

export function getDefaultProgramme({ goal, fitnessLevel, place }: Profile): Programme {
  const generalProgramme = place === 'both' ? 'toning' : place;
  return GOAL_PROGRAMMES[goal] ?? (fitnessLevel === 'beginner' ? 'beginners' : generalProgramme);
}

/** The home and gym programmes fix the place. */
export function getFixedPlace(programme: Programme): 'home' | 'gym' | undefined {
  return programme === 'home' || programme === 'gym' ? programme : undefined;
}

/** In a gentle stage, every programme but yoga generates the same plan. */
export function toGentleProgramme(programme: Programme): Programme {
  return programme === 'yoga' ? 'yoga' : 'beginners';
}
