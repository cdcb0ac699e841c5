import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { LocalDate } from '@/domain/dates';
import { formatAmount, formatQuantity } from '@/domain/units';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { DayStepper } from '../DayStepper';
import { Column } from '../Layout';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

interface Props {
  date: LocalDate;
  totalMl: number;
  onDateChange: (date: LocalDate) => void;
}

export function WaterSummary({ date, totalMl, onDateChange }: Props): ReactNode {
  const { waterTargetMl } = useProfile();
  const { volume } = useUnits();
  const isToday = date === useToday();
  const progress = totalMl / waterTargetMl;

  function describeProgress(): string {
    if (progress >= 1) return 'Goal reached';
    if (isToday) return `${formatQuantity(waterTargetMl - totalMl, volume)} to go`;
    return `${Math.floor((100 * totalMl) / waterTargetMl)}% of your goal`;
  }

  return (
    <Card gap="sm" style={styles.card}>
      <DayStepper date={date} onChange={onDateChange} />
      <Column gap="md" align="center">
        <ProgressRing progress={progress} size={168} color="water">
          <Text variant="numeralLarge" maxScale={1.2}>
            {formatAmount(totalMl, volume)}
          </Text>
          <Text variant="caption" color="textSecondary" maxScale={1.2}>
            of {formatQuantity(waterTargetMl, volume)}
          </Text>
        </ProgressRing>
        <Text variant="bodyStrong" color="water">
          {describeProgress()}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingBottom: SPACING.lg },
});
