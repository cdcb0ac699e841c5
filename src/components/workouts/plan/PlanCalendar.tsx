import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate, formatLongDate } from '@/domain/dateFormats';
import { isInRange, type LocalDate } from '@/domain/dates';
import { type ActivePlan, getPlanRange } from '@/domain/workouts/plan';
import { useToday } from '@/hooks/useToday';

import { Icon } from '../../Icon';
import { MonthCalendar } from '../../MonthCalendar';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { STATUS_MARKS } from './statusMarks';

const MARK_SIZE = 14;

interface Props {
  activePlan: ActivePlan;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** A month of the plan with its workouts marked. Its dates from today on can be selected. */
export function PlanCalendar({ activePlan, selectedDate, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const planRange = getPlanRange(activePlan.plan);

  function renderDay(date: LocalDate, isInMonth: boolean): ReactNode {
    const day = activePlan.days.find((candidate) => candidate.date === date);
    const mark = day && STATUS_MARKS[day.data.status];
    const isSelected = date === selectedDate;
    const unselectedColor = isInMonth ? 'text' : 'textSecondary';
    return (
      <Touchable
        role="radio"
        aria-label={`${formatLongDate(date)}, ${day?.data.title ?? 'free'}`}
        aria-checked={isSelected}
        disabled={date < today || !isInRange(date, planRange)}
        onPress={() => onSelect(date)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            date === today && { borderColor: colors.primary },
            day && { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
          ]}
        >
          <Text
            variant="bodyStrong"
            maxScale={1.2}
            color={isSelected ? 'onPrimary' : unselectedColor}
          >
            {formatDate(date, 'd')}
          </Text>
          <View style={styles.mark}>
            {mark && (
              <Icon
                name={mark.icon}
                size={MARK_SIZE}
                color={isSelected ? 'onPrimary' : mark.color}
              />
            )}
          </View>
        </View>
      </Touchable>
    );
  }

  return <MonthCalendar initialDate={selectedDate} maxDate={planRange.end} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', paddingVertical: 2 },
  cell: {
    width: 38,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
});
