import type { Tone } from '@/constants/theme';
import type { Segment } from '@/domain/cycle/segments';

export const SEGMENT_TONES: Record<Segment, Tone> = {
  menstrual: 'period',
  follicular: 'fertile',
  ovulatory: 'fertile',
  luteal: 'luteal',
  after_period: 'fertile',
  between_periods: 'water',
  before_period: 'luteal',
};
