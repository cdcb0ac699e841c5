import type { ReactNode } from 'react';

import { type Feature, FeatureRow } from '../FeatureRow';
import { Column } from '../Layout';
import { Logo } from '../Logo';
import { Text } from '../Text';

const BENEFITS: Feature[] = [
  { icon: 'chatbubble-ellipses', title: 'Unlimited coach', text: 'By text or voice, any time' },
  { icon: 'camera', title: 'Unlimited photo logging', text: 'Snap every meal' },
  { icon: 'trending-up', title: 'Plans that adapt', text: 'Sets follow how your workouts felt' },
];

export function PremiumBenefits({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <>
      <Column gap="sm" align="center">
        <Logo size={64} />
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {text}
        </Text>
      </Column>
      <Column gap="lg">
        {BENEFITS.map((benefit) => (
          <FeatureRow key={benefit.title} {...benefit} />
        ))}
      </Column>
    </>
  );
}
