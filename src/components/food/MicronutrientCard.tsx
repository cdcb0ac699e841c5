import type { ReactNode } from 'react';

import { sumMicronutrient } from '@/domain/food/nutrients';
import type { FoodPortion } from '@/domain/food/types';
import { formatNumber } from '@/domain/numbers';

import { Card } from '../Card';
import { Row } from '../Layout';
import { Statistic } from '../Statistic';
import { Text } from '../Text';

const MICRONUTRIENTS = [
  { nutrient: 'fibre', label: 'Fibre', unit: 'g' },
  { nutrient: 'ironMg', label: 'Iron', unit: 'mg' },
  { nutrient: 'calciumMg', label: 'Calcium', unit: 'mg' },
] as const;

/** The day's fibre, iron and calcium. A total that omits an unknown value is marked with a plus. */
export function MicronutrientCard({ portions }: { portions: FoodPortion[] }): ReactNode {
  const totals = MICRONUTRIENTS.map((column) => ({
    ...column,
    ...sumMicronutrient(portions, column.nutrient),
  }));
  const hasUnknownValue = totals.some((total) => total.isPartial);
  return (
    <Card>
      <Text variant="overline" role="heading">
        Fibre and minerals
      </Text>
      <Row>
        {totals.map(({ label, unit, value, isPartial }) => (
          <Statistic
            key={label}
            label={label}
            value={
              value === null ? '–' : `${formatNumber(value, 1)}${isPartial ? '+' : ''} ${unit}`
            }
          />
        ))}
      </Row>
      {hasUnknownValue && (
        <Text variant="caption" color="textSecondary">
          Some of your foods don’t list these, so the real totals may be higher.
        </Text>
      )}
    </Card>
  );
}
