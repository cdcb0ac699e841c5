import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatLongDate } from '@/domain/dateFormats';
import { isInRange, type LocalDate } from '@/domain/dates';
import { type ActivePlan, getPlanRange } from '@/domain/workouts/plan';
import { useToday } from '@/hooks/useToday';

import { DateOption } from '../../DateOption';
import { Icon } from '../../Icon';
import { MonthCalendar } from '../../MonthCalendar';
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
    return (
      <DateOption
        date={date}
        isInMonth={isInMonth}
        isSelected={isSelected}
        aria-label={`${formatLongDate(date)}, ${day?.data.title ?? 'free'}`}
        disabled={date < today || !isInRange(date, planRange)}
        shapeStyle={[
          styles.cell,
          date === today && { borderColor: colors.primary },
          day && { backgroundColor: colors.surfaceVariant },
        ]}
        onPress={() => onSelect(date)}
      >
        <View style={styles.mark}>
          {mark && (
            <Icon name={mark.icon} size={MARK_SIZE} color={isSelected ? 'onPrimary' : mark.color} />
          )}
        </View>
      </DateOption>
    );
  }

  return <MonthCalendar initialDate={selectedDate} maxDate={planRange.end} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  cell: {
    width: 38,
    marginVertical: 2,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
});
