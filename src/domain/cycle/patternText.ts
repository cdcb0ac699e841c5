import type { Metric, Pattern } from './patterns';
import { NEAR_PERIOD_DAYS, type Segment } from './segments';

const SEGMENT_PHRASES: Record<Segment, string> = {
  menstrual: 'during your period',
  follicular: 'in your follicular phase',
  ovulatory: 'around ovulation',
  luteal: 'in your luteal phase',
  after_period: `in the ${NEAR_PERIOD_DAYS} days after your period`,
  between_periods: 'midway between periods',
  before_period: `in the ${NEAR_PERIOD_DAYS} days before your period`,
};

const METRIC_PHRASES: Record<Metric, { higher: string; lower: string }> = {
  energy: { higher: 'Your energy was higher', lower: 'Your energy was lower' },
  mood: { higher: 'Your mood was brighter', lower: 'Your mood was lower' },
  effort: { higher: 'Workouts felt harder', lower: 'Workouts felt easier' },
};

/** `Your energy was lower during your period`. */
export function describeFinding(pattern: Pattern): string {
  const subject =
    pattern.kind === 'symptom'
      ? `You logged “${pattern.symptom}”`
      : METRIC_PHRASES[pattern.metric][pattern.direction];
  return `${subject} ${SEGMENT_PHRASES[pattern.segment]}`;
}

/** `4 of 5 cycles`. */
export function describeEvidence({ matchCount, cycleCount }: Pattern): string {
  return `${matchCount} of ${cycleCount} cycles`;
}

export function describePattern(pattern: Pattern): string {
  return `${describeFinding(pattern)} in ${describeEvidence(pattern)}.`;
}
