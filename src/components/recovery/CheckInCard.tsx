import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { RecoveryDay } from '@/domain/recovery/history';
import { useCheckIn } from '@/hooks/recovery/useCheckIn';

import { Card } from '../Card';
import { RatingScale } from '../cycle/RatingScale';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { CHECK_IN_QUESTIONS } from './checkInQuestions';

/** Asks one question at a time; each answer is one tap and the last one saves. */
export function CheckInCard({ day }: { day: RecoveryDay }): ReactNode {
  const navigation = useNavigation();
  const { answers, setAnswer } = useCheckIn(day);
  // Energy that is already logged in the day sheet is not asked again.
  const questions = CHECK_IN_QUESTIONS.filter(
    ({ field }) => field !== 'energy' || day.energy === null,
  );
  const question = questions.find(({ field }) => answers[field] === undefined) ?? questions.at(-1);
  if (!question) return null;
  const index = questions.indexOf(question);
  const previousQuestion = questions[index - 1];

  return (
    <Card gap="sm">
      <Row>
        <Column fill aria-live="polite">
          <Text variant="overline">{`Daily check-in · ${index + 1} of ${questions.length}`}</Text>
          <Text variant="section">{question.text}</Text>
        </Column>
        {previousQuestion ? (
          <IconButton
            icon="arrow-undo-outline"
            label="Previous question"
            color="textSecondary"
            style={styles.action}
            onPress={() => setAnswer(previousQuestion.field, undefined)}
          />
        ) : (
          <IconButton
            icon="analytics-outline"
            label="Recovery trend"
            color="textSecondary"
            style={styles.action}
            onPress={() => navigation.navigate('Recovery')}
          />
        )}
      </Row>
      <RatingScale
        scale={question.scale}
        value={answers[question.field] ?? null}
        onChange={(value) => setAnswer(question.field, value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: -SPACING.sm },
});
