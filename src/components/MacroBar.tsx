import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';

import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

const MACRO_LABELS = { protein: 'Protein', carb: 'Carbs', fat: 'Fat' };

interface Props {
  macro: keyof typeof MACRO_LABELS;
  grams: number;
  targetGrams: number;
}

export function MacroBar({ macro, grams, targetGrams }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="label">{MACRO_LABELS[macro]}</Text>
        <Text variant="caption" color="textSecondary">
          {formatNumber(grams)} / {formatNumber(targetGrams)} g
        </Text>
      </Row>
      <ProgressBar progress={grams / targetGrams} color={macro} />
    </Column>
  );
}
