import type { ReactNode } from 'react';

import type { RecoveryDay } from '@/domain/recovery/history';
import { useCheckIn } from '@/hooks/recovery/useCheckIn';

import { Card } from '../Card';
import { RatingScale } from '../cycle/RatingScale';
import { Column } from '../Layout';
import { Text } from '../Text';
import { CHECK_IN_QUESTIONS } from './checkInQuestions';

/** All three questions at once, for answering or correcting. */
export function CheckInForm({ day }: { day: RecoveryDay }): ReactNode {
  const { answers, setAnswer } = useCheckIn(day);
  return (
    <Card>
      {CHECK_IN_QUESTIONS.map(({ field, text, scale }) => (
        <Column key={field} gap="sm">
          <Text variant="bodyStrong">{text}</Text>
          <RatingScale
            scale={scale}
            value={answers[field] ?? null}
            onChange={(value) => setAnswer(field, value)}
          />
        </Column>
      ))}
    </Card>
  );
}
