import { LIFE_STAGE_LABELS } from '@/domain/cycle/labels';
import type { Profile } from '@/domain/records';

import type { Option } from '../OptionList';

export const GOAL_OPTIONS: Option<Profile['goal']>[] = [
  {
    value: 'lose_weight',
    label: 'Lose weight',
    description: 'Steady, without going hungry',
    icon: 'flame',
    tone: 'primary',
  },
  {
    value: 'tone',
    label: 'Tone up',
    description: 'Firm up and feel defined',
    icon: 'body',
    tone: 'period',
  },
  {
    value: 'strength',
    label: 'Get stronger',
    description: 'Lift more, week by week',
    icon: 'barbell',
    tone: 'luteal',
  },
  {
    value: 'habits',
    label: 'Build habits',
    description: 'Small things, every day',
    icon: 'checkmark-done',
    tone: 'success',
  },
  {
    value: 'wellness',
    label: 'Feel well',
    description: 'Energy, sleep and balance',
    icon: 'leaf',
    tone: 'fertile',
  },
];

export const ACTIVITY_OPTIONS: Option<Profile['activity']>[] = [
  {
    value: 'sedentary',
    label: 'Mostly sitting',
    description: 'Desk days, little exercise',
    icon: 'laptop',
    tone: 'luteal',
  },
  {
    value: 'light',
    label: 'Lightly active',
    description: 'Walks or exercise 1–3 days a week',
    icon: 'walk',
    tone: 'water',
  },
  {
    value: 'moderate',
    label: 'Moderately active',
    description: 'Exercise 3–5 days a week',
    icon: 'bicycle',
    tone: 'success',
  },
  {
    value: 'active',
    label: 'Very active',
    description: 'Physical work, or daily training',
    icon: 'flash',
    tone: 'primary',
  },
];

export const FITNESS_LEVEL_OPTIONS: Option<Profile['fitnessLevel']>[] = [
  {
    value: 'beginner',
    label: 'Beginner',
    description: 'New, or starting again · 3 days a week',
    icon: 'leaf',
    tone: 'success',
  },
  {
    value: 'intermediate',
    label: 'Intermediate',
    description: 'A few months in · 4 days a week',
    icon: 'trending-up',
    tone: 'primary',
  },
  {
    value: 'advanced',
    label: 'Advanced',
    description: 'Training for years · 5 days a week',
    icon: 'trophy',
    tone: 'luteal',
  },
];

export const PLACE_OPTIONS: Option<Profile['place']>[] = [
  {
    value: 'home',
    label: 'At home',
    description: 'With or without equipment',
    icon: 'home',
    tone: 'primary',
  },
  {
    value: 'gym',
    label: 'At the gym',
    description: 'Free weights and machines',
    icon: 'barbell',
    tone: 'luteal',
  },
  {
    value: 'both',
    label: 'Both',
    description: 'A mix of home and gym days',
    icon: 'swap-horizontal',
    tone: 'fertile',
  },
];

export const DIET_OPTIONS: Option<Profile['diet']>[] = [
  {
    value: 'veg',
    label: 'Vegetarian',
    description: 'Dairy, but no eggs, meat or fish',
    icon: 'nutrition',
    tone: 'success',
  },
  {
    value: 'eggetarian',
    label: 'Eggetarian',
    description: 'Vegetarian, with eggs',
    icon: 'egg',
    tone: 'primary',
  },
  {
    value: 'non_veg',
    label: 'Non-vegetarian',
    description: 'Meat or fish too',
    icon: 'fish',
    tone: 'water',
  },
  { value: 'vegan', label: 'Vegan', description: 'Plants only', icon: 'leaf', tone: 'fertile' },
];

export const LIFE_STAGE_OPTIONS: Option<Profile['lifeStage']>[] = [
  { value: 'natural', label: LIFE_STAGE_LABELS.natural, icon: 'moon', tone: 'period' },
  {
    value: 'hormonal_contraception',
    label: LIFE_STAGE_LABELS.hormonal_contraception,
    icon: 'medical',
    tone: 'water',
  },
  { value: 'pregnant', label: LIFE_STAGE_LABELS.pregnant, icon: 'heart', tone: 'primary' },
  { value: 'postpartum', label: LIFE_STAGE_LABELS.postpartum, icon: 'flower', tone: 'fertile' },
  {
    value: 'perimenopause',
    label: LIFE_STAGE_LABELS.perimenopause,
    icon: 'partly-sunny',
    tone: 'luteal',
  },
  {
    value: 'no_periods',
    label: LIFE_STAGE_LABELS.no_periods,
    icon: 'remove-circle',
    tone: 'neutral',
  },
];

export const UNIT_SYSTEM_OPTIONS: Option<Profile['units']>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
