import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { DayStepper } from '@/components/DayStepper';
import { EmptyState } from '@/components/EmptyState';
import { HabitCard } from '@/components/habits/HabitCard';
import { HabitSheet } from '@/components/habits/HabitSheet';
import { IconButton } from '@/components/IconButton';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/core/routes';
import { getTrailingRange, type LocalDate } from '@/domain/dates';
import type { StoredRecord } from '@/domain/records';
import { useHabits } from '@/hooks/habits/useHabits';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

type OpenSheet =
  { kind: 'habit'; habit?: StoredRecord<'habit'> } | { kind: 'reminder'; habitId: string };

export function HabitsScreen({ navigation, route }: ScreenProps<'Habits'>): ReactNode {
  const statuses = useHabits();
  const reminders = useRecords('reminder');
  const today = useToday();
  const [weekEnd, setWeekEnd] = useState<LocalDate>();
  const [sheet, setSheet] = useState<OpenSheet | undefined>(
    route.params?.isAdding ? { kind: 'habit' } : undefined,
  );
  const closeSheet = (): void => setSheet(undefined);

  function findReminder(habitId: string): StoredRecord<'reminder'> | undefined {
    const habitReminders = reminders?.filter(({ data }) => data.habitId === habitId) ?? [];
    return habitReminders.find(({ data }) => data.enabled) ?? habitReminders[0];
  }

  return (
    <StackScreen
      title="Habits"
      action={
        <IconButton
          icon="alarm-outline"
          label="Reminders"
          onPress={() => navigation.navigate('Reminders')}
        />
      }
      footer={<Button icon="add" label="Add a habit" onPress={() => setSheet({ kind: 'habit' })} />}
    >
      {!statuses && <Skeleton height={128} count={3} />}
      {statuses?.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Start with one small thing"
          message="A walk, a stretch, your pill. Tick it off each day and watch your streak grow."
        />
      )}
      {statuses && statuses.length > 0 && (
        <DayStepper
          dayCount={7}
          date={weekEnd ?? today}
          onChange={(date) => setWeekEnd(date === today ? undefined : date)}
        />
      )}
      {statuses?.map((status) => (
        <HabitCard
          key={status.habit.id}
          status={status}
          reminder={findReminder(status.habit.id)?.data}
          week={getTrailingRange(weekEnd ?? today, 7)}
          onEdit={() => setSheet({ kind: 'habit', habit: status.habit })}
          onEditReminder={() => setSheet({ kind: 'reminder', habitId: status.habit.id })}
        />
      ))}
      {sheet?.kind === 'habit' && <HabitSheet habit={sheet.habit} onClose={closeSheet} />}
      {sheet?.kind === 'reminder' && (
        <ReminderSheet
          habitId={sheet.habitId}
          record={findReminder(sheet.habitId)}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}
