import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { type ActiveWorkout, formatClock } from '@/domain/workouts/player/activeWorkout';

import { Card } from '../../Card';
import { Row } from '../../Layout';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';

const PHASE_LABELS: Record<ActiveWorkout['phase'], string> = {
  ready: 'Get ready',
  work: 'Go',
  switch: 'Switch sides',
  rest: 'Rest',
};

interface Props {
  workout: ActiveWorkout;
  remainingSeconds: number;
  isUnilateral: boolean;
}

export function Countdown({ workout, remainingSeconds, isUnilateral }: Props): ReactNode {
  const { phase, side, phaseStartedAt, phaseEndsAt, pausedAt } = workout;
  const totalSeconds = ((phaseEndsAt ?? phaseStartedAt) - phaseStartedAt) / 1000;
  const sideLabel = side === 1 ? 'First side' : 'Second side';
  const label = phase === 'work' && isUnilateral ? sideLabel : PHASE_LABELS[phase];
  return (
    <Card gap="xs" role="timer" style={styles.card}>
      <Row justify="space-between" gap="sm">
        <Text variant="heading" color={phase === 'work' ? 'primaryText' : 'water'}>
          {pausedAt === null ? label : 'Paused'}
        </Text>
        <Text variant="numeralLarge" maxScale={1} style={styles.time}>
          {formatClock(remainingSeconds)}
        </Text>
      </Row>
      <ProgressBar
        progress={remainingSeconds / totalSeconds}
        color={phase === 'work' ? 'primary' : 'water'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  // Large enough to read from the mat.
  time: { flexShrink: 0, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
});
