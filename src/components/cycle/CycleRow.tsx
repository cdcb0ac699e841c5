import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { Cycle } from '@/domain/cycle/types';
import { formatDate } from '@/domain/dateFormats';
import { formatCount } from '@/domain/numbers';

import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  cycle: Cycle;
  /** The cycle's length, or its days so far; 0 if they are not counted. */
  dayCount: number;
  /** The day count that fills the bar. */
  maxDayCount: number;
  remark: string | null;
  onPress: () => void;
}

export function CycleRow({ cycle, dayCount, maxDayCount, remark, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { start, length, periodLength, isExcluded } = cycle;
  const getWidth = (days: number): `${number}%` => `${Math.min(1, days / maxDayCount) * 100}%`;
  const details = [periodLength !== null && `${periodLength}-day period`, remark].filter(Boolean);
  return (
    <Touchable accessibilityHint="Opens this cycle’s options" onPress={onPress} style={styles.row}>
      <Column fill gap="xs">
        <Row wrap justify="space-between" align="baseline">
          <Text variant="bodyStrong">{formatDate(start, 'd MMM yyyy')}</Text>
          {dayCount > 0 && (
            <Text variant="numeralSmall" color={isExcluded ? 'textSecondary' : 'text'}>
              {length === null ? `Day ${dayCount}` : formatCount(length, 'day')}
            </Text>
          )}
        </Row>
        <View style={isExcluded && styles.excluded}>
          <View
            style={[styles.bar, { width: getWidth(dayCount), backgroundColor: colors.outline }]}
          />
          <View
            style={[
              styles.bar,
              styles.period,
              { width: getWidth(periodLength ?? 1), backgroundColor: colors.period },
            ]}
          />
        </View>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ') || 'Only the start is logged'}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  bar: { height: 8, borderRadius: RADIUS.full },
  period: { position: 'absolute' },
  excluded: { opacity: 0.4 },
});
