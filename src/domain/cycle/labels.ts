import type { Metric } from './patterns';
import type { Segment } from './segments';
import type { Flow, LifeStage, Phase } from './types';

export const PHASE_LABELS: Record<Phase, string> = {
  menstrual: 'Menstrual',
  follicular: 'Follicular',
  ovulatory: 'Ovulatory',
  luteal: 'Luteal',
};

export const SEGMENT_LABELS: Record<Segment, string> = {
  ...PHASE_LABELS,
  menstrual: 'Period',
  after_period: 'Days after',
  between_periods: 'In between',
  before_period: 'Days before',
};

export const METRIC_LABELS: Record<Metric, string> = {
  energy: 'Energy',
  mood: 'Mood',
  effort: 'Effort',
};

export const FLOW_LABELS: Record<Flow, string> = {
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const LIFE_STAGE_LABELS: Record<LifeStage, string> = {
  natural: 'Natural cycle',
  hormonal_contraception: 'Hormonal contraception',
  pregnant: 'Pregnant',
  postpartum: 'Postpartum or breastfeeding',
  perimenopause: 'Perimenopause',
  no_periods: 'No periods',
};

export const LIFE_STAGE_EFFECTS: Record<LifeStage, string> = {
  natural: 'Period, phase and fertile estimates',
  hormonal_contraception: 'Bleeding estimates, no ovulation',
  pregnant: 'Estimates pause. Gentle workouts, no calorie deficit',
  postpartum: 'Estimates once periods return. No calorie deficit',
  perimenopause: 'Period estimates, no ovulation',
  no_periods: 'No estimates. Log how you feel',
};
