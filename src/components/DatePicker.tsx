import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate, formatLongDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

import { MonthCalendar } from './MonthCalendar';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
    const isSelected = date === value;
    const unselectedColor = isInMonth ? 'text' : 'textSecondary';
    return (
      <Touchable
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isSelected}
        disabled={maxDate !== undefined && date > maxDate}
        onPress={() => onChange(date)}
        style={styles.centered}
      >
        <View
          style={[
            styles.centered,
            styles.disc,
            date === today && { borderWidth: 2, borderColor: colors.text },
            isSelected && { backgroundColor: colors.primary },
          ]}
        >
          <Text
            variant="bodyStrong"
            maxScale={1.2}
            color={isSelected ? 'onPrimary' : unselectedColor}
          >
            {formatDate(date, 'd')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return <MonthCalendar initialDate={value ?? today} maxDate={maxDate} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 38, height: 38, borderRadius: RADIUS.full },
});
