import { type Programme, PROGRAMME_LABELS } from '@/domain/workouts/programmes';

import type { IconName } from '../../Icon';

export const PROGRAMME_DETAILS: Record<Programme, { icon: IconName; description: string }> = {
  weight_loss: {
    icon: 'flame',
    description: 'Full-body strength with short rests, and steady cardio.',
  },
  fat_burning: {
    icon: 'pulse',
    description: 'Intervals and brisk strength work that keep your heart rate up.',
  },
  strength: { icon: 'barbell', description: 'The main lifts, with fewer reps and longer rests.' },
  toning: { icon: 'body', description: 'Glutes, legs, arms and core at moderate reps.' },
  home: { icon: 'home', description: 'An all-round plan with what you have at home.' },
  gym: { icon: 'business', description: 'An all-round plan with free weights and machines.' },
  hiit: { icon: 'flash', description: 'Short, hard intervals with time to recover between days.' },
  yoga: { icon: 'flower', description: 'Flows, balance and long stretches.' },
  beginners: { icon: 'leaf', description: 'Simple moves and few sets, to learn the basics.' },
};

export const PROGRAMMES = Object.keys(PROGRAMME_LABELS) as Programme[];
