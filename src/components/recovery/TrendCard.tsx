import { mean } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate } from '@/domain/dateFormats';
import { formatCount, formatNumber } from '@/domain/numbers';
import { RECOVERY_LABELS, type RecoveryLevel } from '@/domain/recovery/assessment';
import type { RecoveryDay } from '@/domain/recovery/history';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Height carries the level too, so colour is not the only signal. */
const LEVEL_BARS: Record<RecoveryLevel, { height: number; color: ColorName }> = {
  good: { height: 84, color: 'success' },
  moderate: { height: 56, color: 'primary' },
  low: { height: 28, color: 'luteal' },
};
const EMPTY_BAR = { height: 6, color: 'outline' } as const;
const LEVELS: RecoveryLevel[] = ['good', 'moderate', 'low'];

export function TrendCard({ days }: { days: RecoveryDay[] }): ReactNode {
  const { colors } = useTheme();
  const sleepHours = days.flatMap(({ checkIn }) => checkIn?.sleepHours ?? []);
  const countLevel = (level: RecoveryLevel): number =>
    days.filter(({ recovery }) => recovery?.level === level).length;
  const summary = LEVELS.map(
    (level) => `${RECOVERY_LABELS[level]}: ${formatCount(countLevel(level), 'day')}`,
  ).join('. ');

  return (
    <Card>
      <Row accessible role="img" aria-label={summary} gap="xs" align="flex-end">
        {days.map(({ date, recovery }) => {
          const { height, color } = recovery ? LEVEL_BARS[recovery.level] : EMPTY_BAR;
          return (
            <Column key={date} fill gap="xs">
              <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />
              <Text variant="caption" color="textSecondary" align="center" maxScale={1.1}>
                {formatDate(date, 'EEEEE')}
              </Text>
            </Column>
          );
        })}
      </Row>
      {days.some(({ recovery }) => recovery) && (
        <Column gap="xs" aria-hidden>
          {LEVELS.map((level) => (
            <Row key={level} gap="sm">
              <View style={[styles.swatch, { backgroundColor: colors[LEVEL_BARS[level].color] }]} />
              <Text variant="bodySmall" style={styles.levelLabel}>
                {RECOVERY_LABELS[level]}
              </Text>
              <Text variant="label">{formatCount(countLevel(level), 'day')}</Text>
            </Row>
          ))}
        </Column>
      )}
      <Text variant="caption" color="textSecondary">
        {sleepHours.length > 0
          ? `You slept ${formatNumber(mean(sleepHours), 1)} hours on average, over ${formatCount(sleepHours.length, 'check-in')}.`
          : 'Each check-in adds a bar here.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  levelLabel: { flex: 1 },
});
