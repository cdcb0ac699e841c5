import type { ReactNode } from 'react';

import { type Feature, FeatureRow } from '../FeatureRow';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Logo } from '../Logo';
import { Text } from '../Text';

const BENEFITS: Feature[] = [
  { icon: 'chatbubble-ellipses', title: 'Unlimited coach', text: 'By text or voice, any time' },
  { icon: 'camera', title: 'Unlimited photo logging', text: 'Snap every meal' },
  { icon: 'trending-up', title: 'Plans that adapt', text: 'Sets follow how your workouts felt' },
];

/** The benefits' titles alone, which leaves room for the plans on a short phone. */
export function CompactPremiumBenefits({ text }: { text: string }): ReactNode {
  return (
    <>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {text}
      </Text>
      <Row justify="center">
        <Column gap="xs" style={{ flexShrink: 1 }}>
          {BENEFITS.map(({ icon, title }) => (
            <Row key={title} gap="sm">
              <Icon name={icon} size={18} color="primaryText" />
              <Text variant="bodyStrong">{title}</Text>
            </Row>
          ))}
        </Column>
      </Row>
    </>
  );
}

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
