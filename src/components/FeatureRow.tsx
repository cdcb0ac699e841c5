import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Feature {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** One point of an explanatory list. */
export function FeatureRow({ icon, tone, title, text }: Feature): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={42} />
      <Column fill>
        <Text variant="section">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
