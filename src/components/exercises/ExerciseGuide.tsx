import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { Exercise } from '@/domain/exercises/catalogue';
import { formatMuscle, LEVEL_LABELS } from '@/domain/exercises/labels';

import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';

/** The steps, target muscles, mistakes and level note. */
export function ExerciseGuide({ exercise }: { exercise: Exercise }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Section title="How to do it">
        <Card>
          {exercise.steps.map((step, index) => (
            <Row key={step} gap="md" align="flex-start">
              <View style={[styles.stepNumber, { backgroundColor: colors.primaryContainer }]}>
                <Text variant="label" color="primaryText" maxScale={1.1}>
                  {index + 1}
                </Text>
              </View>
              <Text>{step}</Text>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title="Target muscles">
        <Row wrap gap="sm">
          {exercise.targetMuscles.map((muscle, index) => (
            <Chip
              key={muscle}
              label={
                index === 0 ? `Mainly ${formatMuscle(muscle).toLowerCase()}` : formatMuscle(muscle)
              }
              tone={index === 0 ? 'primary' : undefined}
            />
          ))}
        </Row>
      </Section>
      <Section title="Common mistakes">
        <Card>
          {exercise.mistakes.map((mistake) => (
            <Row key={mistake} gap="md" align="flex-start">
              <Icon name="close-circle-outline" color="error" />
              <Text>{mistake}</Text>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title={`Level · ${LEVEL_LABELS[exercise.level]}`}>
        <Card>
          <Text>{exercise.levelNote}</Text>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
