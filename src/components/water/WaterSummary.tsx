import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';
import { formatAmount, formatQuantity } from '@/domain/units';
import { useProfile, useUnits } from '@/hooks/useProfile';

import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

export function WaterSummary({ totalMl }: { totalMl: number }): ReactNode {
  const { waterTargetMl } = useProfile();
  const { volume } = useUnits();
  const remainingMl = waterTargetMl - totalMl;
  return (
    <Card style={{ alignItems: 'center', paddingVertical: SPACING.xl }}>
      <ProgressRing progress={totalMl / waterTargetMl} size={168} color="water">
        <Text variant="numeralLarge" maxScale={1.2}>
          {formatAmount(totalMl, volume)}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={1.2}>
          of {formatQuantity(waterTargetMl, volume)}
        </Text>
      </ProgressRing>
      <Text variant="bodyStrong" color="water">
        {remainingMl > 0 ? `${formatQuantity(remainingMl, volume)} to go` : 'Goal reached'}
      </Text>
    </Card>
  );
}
