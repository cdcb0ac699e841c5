import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

import { DateOption } from './DateOption';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  value: LocalDate | undefined;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** An inline calendar for choosing one date. */
export function DatePicker({ value, maxDate, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const today = useToday();

  function renderDay(date: LocalDate, isInMonth: boolean): ReactNode {
    return (
      <DateOption
        date={date}
        isInMonth={isInMonth}
        isSelected={date === value}
        disabled={maxDate !== undefined && date > maxDate}
        shapeStyle={[styles.disc, date === today && { borderWidth: 2, borderColor: colors.text }]}
        onPress={() => onChange(date)}
      />
    );
  }

  return <MonthCalendar initialDate={value ?? today} maxDate={maxDate} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  disc: { width: 38, height: 38, borderRadius: RADIUS.full },
});
