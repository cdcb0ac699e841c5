import type { ReactNode } from 'react';

import {
  type Recovery,
  RECOVERY_ADVICE,
  RECOVERY_LABELS,
  type RecoveryReason,
} from '@/domain/recovery/assessment';

import { Card } from '../Card';
import { Chip } from '../Chip';
import { FeatureRow } from '../FeatureRow';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { LEVEL_APPEARANCES } from './recoveryAppearance';

const FACTOR_ICONS: Record<RecoveryReason['factor'], IconName> = {
  sleep: 'moon',
  soreness: 'body',
  energy: 'flash',
  load: 'barbell',
};

export function LevelCard({ recovery }: { recovery: Recovery | null }): ReactNode {
  if (!recovery) {
    return (
      <Card>
        <FeatureRow
          icon="battery-half"
          tone="success"
          title="How ready are you today?"
          text="Answer the three questions below to see how hard to train."
        />
      </Card>
    );
  }
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile {...LEVEL_APPEARANCES[recovery.level]} size={60} />
        <Column fill>
          <Text variant="heading">{RECOVERY_LABELS[recovery.level]}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {RECOVERY_ADVICE[recovery.level]}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        {recovery.reasons.map(({ factor, strain, text }) => (
          <Chip
            key={factor}
            icon={FACTOR_ICONS[factor]}
            label={text}
            tone={strain > 0 ? 'primary' : 'success'}
          />
        ))}
      </Row>
    </Card>
  );
}
