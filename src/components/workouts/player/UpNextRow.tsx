import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Exercise } from '@/domain/exercises/catalogue';

import { ExercisePoster } from '../../exercises/ExercisePoster';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

interface Props {
  exercise: Exercise;
  onSkipTo: () => void;
}

export function UpNextRow({ exercise, onSkipTo }: Props): ReactNode {
  return (
    <Row gap="md">
      <ExercisePoster exercise={exercise} size={44} />
      <Column fill>
        <Text variant="caption" color="textSecondary">
          Up next
        </Text>
        <Text variant="label">{exercise.name}</Text>
      </Column>
      <IconButton
        icon="play-skip-forward-outline"
        color="textSecondary"
        label="Next exercise"
        style={styles.skipButton}
        onPress={onSkipTo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ skipButton: { marginRight: -SPACING.md } });
