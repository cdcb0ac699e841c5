import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/numbers';
import { createDraftProfile } from '@/domain/onboarding/answers';
import { getNoDeficitReason } from '@/domain/profile/targets';
import { formatQuantity, UNITS } from '@/domain/units';
import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';
import { useToday } from '@/hooks/useToday';

import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { ProgressRing } from '../ProgressRing';
import { Statistic } from '../Statistic';
import { Text } from '../Text';

export function TargetsSummary(): ReactNode {
  const today = useToday();
  const profile = createDraftProfile(useOnboarding().draft, today);
  if (!profile) return null;
  const noDeficitReason = getNoDeficitReason(profile, today);

  return (
    <Column gap="md">
      <Card gap="xl" style={{ alignItems: 'center', paddingVertical: SPACING.xl }}>
        <ProgressRing progress={1} size={160}>
          <Text variant="numeralLarge" maxScale={1.2}>
            {formatNumber(profile.kcalTarget)}
          </Text>
          <Text variant="caption" color="textSecondary" maxScale={1.2}>
            kcal a day
          </Text>
        </ProgressRing>
        <Row style={{ alignSelf: 'stretch' }}>
          <Statistic value={`${profile.proteinG} g`} label="Protein" dotColor="protein" />
          <Statistic value={`${profile.carbG} g`} label="Carbs" dotColor="carb" />
          <Statistic value={`${profile.fatG} g`} label="Fat" dotColor="fat" />
        </Row>
      </Card>
      <Card>
        <Row gap="md">
          <IconTile icon="water" tone="water" />
          <Text variant="section" style={{ flex: 1 }}>
            Water
          </Text>
          <Text variant="numeral">
            {formatQuantity(profile.waterTargetMl, UNITS[profile.units].volume)}
          </Text>
        </Row>
      </Card>
      {noDeficitReason && <Banner icon="heart-outline" tone="primary" text={noDeficitReason} />}
    </Column>
  );
}
