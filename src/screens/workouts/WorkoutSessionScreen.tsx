import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { StackScreen } from '@/components/StackScreen';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { MissingRecordScreen } from '@/components/workouts/editor/MissingRecordScreen';
import { SessionExercises } from '@/components/workouts/history/SessionExercises';
import type { ScreenProps } from '@/core/routes';
import { formatLongDate, formatTime } from '@/domain/dateFormats';
import { formatNumber } from '@/domain/numbers';
import { deleteSession } from '@/domain/workouts/planEdits';
import { getSessionMinutes, getSessionTitle, type Session } from '@/domain/workouts/sessions';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useActivePlan } from '@/hooks/workouts/useActivePlan';
import { useSession } from '@/hooks/workouts/useSession';

export function WorkoutSessionScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutSession'>): ReactNode {
  const { sessionId, date, isNew } = route.params;
  const session = useSession(route.params);
  const activePlan = useActivePlan();
  const saveRecords = useSaveRecords();
  if (!session) return <MissingRecordScreen title="Workout" isLoading={session === undefined} />;

  function removeSession(removedSession: Session): void {
    navigation.goBack();
    void saveRecords(deleteSession(removedSession, activePlan?.days ?? []), 'Workout deleted');
  }

  const { data } = session;
  const minutes = getSessionMinutes(data);
  return (
    <StackScreen
      title={isNew ? 'Workout saved' : 'Workout'}
      gap="lg"
      isModal={isNew}
      action={
        <IconButton
          icon="create-outline"
          label="Edit workout log"
          onPress={() => navigation.navigate('SessionEditor', { sessionId, date })}
        />
      }
      footer={isNew && <Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Column gap="xs">
        <Text variant="overline">
          {formatLongDate(date)} · {formatTime(data.startedAt)}
        </Text>
        <Text variant="title">{getSessionTitle(data)}</Text>
      </Column>
      <Card>
        <Row>
          <Statistic value={formatNumber(minutes)} label={minutes === 1 ? 'Minute' : 'Minutes'} />
          <Statistic value={formatNumber(data.kcalEstimate)} label="Est. kcal" />
          <Statistic value={`${data.effort}/10`} label="Effort" />
        </Row>
      </Card>
      <SessionExercises session={session} />
      {!isNew && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete workout"
          onPress={() => removeSession(session)}
        />
      )}
    </StackScreen>
  );
}
