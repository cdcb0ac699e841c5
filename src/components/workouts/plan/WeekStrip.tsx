import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate, formatLongDate } from '@/domain/dateFormats';
import { type DateRange, listDates, type LocalDate } from '@/domain/dates';
import type { PlanDay } from '@/domain/workouts/plan';
import type { Session } from '@/domain/workouts/sessions';

import { Icon } from '../../Icon';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { STATUS_MARKS } from './statusMarks';

interface Props {
  week: DateRange;
  days: readonly PlanDay[];
  sessions: readonly Session[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({
  week,
  days,
  sessions,
  selectedDate,
  today,
  onSelect,
}: Props): ReactNode {
  const { colors } = useTheme();

  function renderDate(date: LocalDate): ReactNode {
    const hasSession = sessions.some((session) => session.date === date);
    const status =
      days.find((day) => day.date === date)?.data.status ?? (hasSession ? 'done' : undefined);
    const mark = status && STATUS_MARKS[status];
    const isSelected = date === selectedDate;
    const borderColor = isSelected || date === today ? colors.primary : colors.outline;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={`${formatLongDate(date)}, ${status ?? 'rest day'}`}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            { borderColor, backgroundColor: isSelected ? colors.primary : colors.surface },
          ]}
        >
          <Text variant="caption" maxScale={1.2} color={isSelected ? 'onPrimary' : 'textSecondary'}>
            {formatDate(date, 'EEEEE')}
          </Text>
          <Text variant="numeralSmall" maxScale={1.2} color={isSelected ? 'onPrimary' : 'text'}>
            {formatDate(date, 'd')}
          </Text>
          <View style={styles.mark}>
            {mark && (
              <Icon name={mark.icon} size={16} color={isSelected ? 'onPrimary' : mark.color} />
            )}
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label="Days of the week" style={styles.strip}>
      {listDates(week).map(renderDate)}
    </Row>
  );
}

const CELL_MARGIN = 3;

const styles = StyleSheet.create({
  strip: { marginHorizontal: -CELL_MARGIN },
  // Seven targets of 44 pt do not fit in 320 pt.
  target: { flex: 1, minWidth: 0, paddingHorizontal: CELL_MARGIN },
  cell: {
    alignItems: 'center',
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  mark: { height: 18, justifyContent: 'center' },
});
