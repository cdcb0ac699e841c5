import type { CheckInAnswers } from '@/domain/recovery/history';

import { createRatingScale, ENERGY_SCALE, type Scale } from '../cycle/RatingScale';

const SLEEP_SCALE: Scale = {
  label: 'Sleep',
  options: [
    { value: 4, label: '4', accessibilityLabel: '4 hours or less' },
    ...[5, 6, 7, 8].map((value) => ({
      value,
      label: String(value),
      accessibilityLabel: `${value} hours`,
    })),
    { value: 9, label: '9', accessibilityLabel: '9 hours or more' },
  ],
  endLabels: ['4 hours or less', '9 or more'],
};

export const CHECK_IN_QUESTIONS: { field: keyof CheckInAnswers; text: string; scale: Scale }[] = [
  { field: 'sleepHours', text: 'How long did you sleep?', scale: SLEEP_SCALE },
  {
    field: 'soreness',
    text: 'How sore are you?',
    scale: createRatingScale('Soreness', ['Not at all', 'Very sore']),
  },
  { field: 'energy', text: 'How’s your energy?', scale: ENERGY_SCALE },
];
