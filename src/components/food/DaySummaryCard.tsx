import type { ReactNode } from 'react';

import type { Nutrients } from '@/domain/food/nutrients';
import { formatNumber } from '@/domain/numbers';
import { useProfile } from '@/hooks/useProfile';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

const MACROS = [
  { macro: 'protein', label: 'Protein', targetField: 'proteinG' },
  { macro: 'carb', label: 'Carbs', targetField: 'carbG' },
  { macro: 'fat', label: 'Fat', targetField: 'fatG' },
] as const;

export function DaySummaryCard({ eaten }: { eaten: Nutrients }): ReactNode {
  const profile = useProfile();
  const remainingKcal = profile.kcalTarget - Math.round(eaten.kcal);
  return (
    <Card gap="sm">
      <Row accessible wrap align="baseline" justify="space-between">
        <Row gap="xs" align="baseline">
          <Text variant="numeralLarge" maxScale={1.3}>
            {formatNumber(Math.abs(remainingKcal))}
          </Text>
          <Text color="textSecondary">{remainingKcal < 0 ? 'kcal over' : 'kcal left'}</Text>
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {formatNumber(eaten.kcal)} of {formatNumber(profile.kcalTarget)}
        </Text>
      </Row>
      <Row gap="md" align="stretch">
        {MACROS.map(({ macro, label, targetField }) => (
          <Column
            key={macro}
            fill
            gap="xs"
            justify="space-between"
            accessible
            aria-label={`${label}, ${formatNumber(eaten[macro])} of ${profile[targetField]} g`}
          >
            <Row wrap justify="space-between">
              <Text variant="label" maxScale={1.2}>
                {label}
              </Text>
              <Text variant="caption" color="textSecondary" maxScale={1.2}>
                {formatNumber(eaten[macro])} g
              </Text>
            </Row>
            <ProgressBar progress={eaten[macro] / profile[targetField]} color={macro} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
