import type { ReactNode } from 'react';

import { type Feature, FeatureRow } from './FeatureRow';
import { Column } from './Layout';

const POINTS: Feature[] = [
  {
    icon: 'information-circle',
    title: 'Information, not medical advice',
    text: 'Ritu and its coach offer general guidance. They don’t diagnose or treat anything.',
  },
  {
    icon: 'moon',
    tone: 'period',
    title: 'Predictions are estimates',
    text: 'Never rely on cycle or fertile-window dates for contraception.',
  },
  {
    icon: 'medkit',
    tone: 'fertile',
    title: 'Ask a professional first',
    text: 'If you’re pregnant, recently gave birth, or have a condition or injury, check with your doctor before changing how you train or eat.',
  },
  {
    icon: 'hand-left',
    tone: 'luteal',
    title: 'Listen to your body',
    text: 'Stop if you’re in pain, dizzy or short of breath, and get help if it doesn’t pass.',
  },
];

export function Disclaimer(): ReactNode {
  return (
    <Column gap="xl">
      {POINTS.map((point) => (
        <FeatureRow key={point.title} {...point} />
      ))}
    </Column>
  );
}
