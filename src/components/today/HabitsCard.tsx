import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createHabitCheck } from '@/domain/habits/habits';
import { useHabits } from '@/hooks/habits/useHabits';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StatusCard } from '../workouts/StatusCard';

export function HabitsCard(): ReactNode {
  const navigation = useNavigation();
  const statuses = useHabits();
  const today = useToday();
  const saveRecords = useSaveRecords();

  if (!statuses) return <Skeleton height={84} />;
  if (statuses.length === 0) {
    return (
      <StatusCard
        icon="checkmark-done"
        tone="success"
        title="Add a habit"
        caption="Small things, every day"
        onPress={() => navigation.navigate('Habits', { isAdding: true })}
      />
    );
  }

  const doneCount = statuses.filter(({ checkedDates }) => checkedDates.has(today)).length;
  const longestStreak = Math.max(...statuses.map(({ streakDays }) => streakDays));
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens your habits"
        onPress={() => navigation.navigate('Habits')}
        style={styles.header}
      >
        <Text variant="section">Habits</Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.summary}>
          {doneCount} of {statuses.length}
          {longestStreak > 1 && ` · ${longestStreak}-day streak`}
        </Text>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Touchable>
      <Row wrap style={styles.ticks}>
        {statuses.map(({ habit, checkedDates }) => (
          <Checkbox
            key={habit.id}
            label={habit.data.name}
            isChecked={checkedDates.has(today)}
            style={styles.tick}
            onChange={(isChecked) =>
              saveRecords(
                [createHabitCheck(habit.id, today, isChecked)],
                isChecked ? `Ticked ${habit.data.name}` : undefined,
              )
            }
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summary: { flex: 1 },
  ticks: { columnGap: SPACING.lg },
  tick: { maxWidth: '100%' },
});
