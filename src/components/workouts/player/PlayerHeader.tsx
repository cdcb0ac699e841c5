import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  type ActiveWorkout,
  formatClock,
  getElapsedSeconds,
  isPending,
} from '@/domain/workouts/player/activeWorkout';
import { pauseWorkout, resumeWorkout, type Transition } from '@/domain/workouts/player/transitions';

import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { ProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';

interface Props {
  workout: ActiveWorkout;
  now: number;
  isMuted: boolean;
  dispatch: (transition: Transition) => void;
  onToggleMute: () => void;
  onOpenOverview: () => void;
  onClose: () => void;
}

export function PlayerHeader({
  workout,
  now,
  isMuted,
  dispatch,
  onToggleMute,
  onOpenOverview,
  onClose,
}: Props): ReactNode {
  const isPaused = workout.pausedAt !== null;
  return (
    <Column>
      <Row style={styles.controls}>
        <IconButton icon="close" label="Leave workout" onPress={onClose} />
        <IconButton icon="list" label="All exercises" onPress={onOpenOverview} />
        <Text variant="section" align="center" maxScale={1.3} style={styles.clock}>
          {formatClock(getElapsedSeconds(workout, now))}
        </Text>
        <IconButton
          icon={isPaused ? 'play-outline' : 'pause-outline'}
          label={isPaused ? 'Play' : 'Pause'}
          onPress={() => dispatch(isPaused ? resumeWorkout : pauseWorkout)}
        />
        <IconButton
          icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={isMuted ? 'Turn spoken cues on' : 'Turn spoken cues off'}
          onPress={onToggleMute}
        />
      </Row>
      <Row style={styles.segments}>
        {workout.entries.map(({ sets }, index) => (
          <View key={index} style={{ flex: sets.length }}>
            <ProgressBar height={4} progress={1 - sets.filter(isPending).length / sets.length} />
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  clock: { flex: 1, fontVariant: ['tabular-nums'] },
  segments: { gap: 3, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
