import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatDate, formatLongDate } from '@/domain/dateFormats';
import { type DateRange, listDates, type LocalDate } from '@/domain/dates';
import { createHabitCheck, type HabitStatus } from '@/domain/habits/habits';
import { describeDays, formatTimeOfDay } from '@/domain/reminders/reminders';
import type { Reminder } from '@/domain/reminders/schedule';
import { useRecords } from '@/hooks/useRecords';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  status: HabitStatus;
  reminder: Reminder | undefined;
  week: DateRange;
  onEdit: () => void;
  onEditReminder: () => void;
}

export function HabitCard({ status, reminder, week, onEdit, onEditReminder }: Props): ReactNode {
  const { habit, checkedDates, streakDays } = status;
  const today = useToday();
  const checks = useRecords('habitCheck', week);
  const saveRecords = useSaveRecords();
  const { name } = habit.data;
  const hasReminder = reminder?.enabled === true;
  const invitation =
    checkedDates.size > 0 ? 'Tick today to start a new streak' : 'Today is a good day to start';

  function setChecked(date: LocalDate, isChecked: boolean): void {
    const confirmation = isChecked ? `Ticked ${name}` : undefined;
    void saveRecords([createHabitCheck(habit.id, date, isChecked)], confirmation);
  }

  function renderDay(date: LocalDate): ReactNode {
    const isChecked =
      checks?.some((check) => check.date === date && check.data.habitId === habit.id) ?? false;
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={`${name}, ${formatLongDate(date)}`}
        aria-checked={isChecked}
        onPress={() => setChecked(date, !isChecked)}
        style={styles.day}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={32}
          color={isChecked ? 'success' : 'textSecondary'}
        />
        <Text variant="caption" color={date === today ? 'text' : 'textSecondary'} maxScale={1.1}>
          {date === today ? 'Today' : formatDate(date, 'EEE')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Row style={styles.header}>
        <Column fill>
          <Text variant="section">{name}</Text>
          <Row gap="xs">
            {streakDays > 0 && <Icon name="flame" size={14} color="primaryText" />}
            <Text variant="caption" color="textSecondary">
              {streakDays > 0 ? `${streakDays}-day streak` : invitation}
            </Text>
          </Row>
        </Column>
        <IconButton
          icon={hasReminder ? 'notifications' : 'notifications-outline'}
          label={`Reminder for ${name}`}
          color={hasReminder ? 'primaryText' : 'textSecondary'}
          onPress={onEditReminder}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={`Edit ${name}`}
          color="textSecondary"
          onPress={onEdit}
        />
      </Row>
      <Row>{listDates(week).map(renderDay)}</Row>
      {hasReminder && (
        <Text variant="caption" color="textSecondary" style={styles.reminder}>
          Reminder at {formatTimeOfDay(reminder.time)} · {describeDays(reminder)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  header: { paddingLeft: SPACING.md },
  reminder: { paddingHorizontal: SPACING.md },
  day: { flex: 1, minWidth: 0, alignItems: 'center' },
});
