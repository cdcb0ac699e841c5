import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate, formatLongDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'style'> {
  date: LocalDate;
  isInMonth: boolean;
  isSelected: boolean;
  /** Styles the shape behind the day's number and `children`. */
  shapeStyle: StyleProp<ViewStyle>;
}

/** A selectable date of a `MonthCalendar`. */
export function DateOption({
  date,
  isInMonth,
  isSelected,
  shapeStyle,
  children,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const unselectedColor = isInMonth ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      style={styles.centered}
      {...props}
    >
      <View
        style={[styles.centered, shapeStyle, isSelected && { backgroundColor: colors.primary }]}
      >
        <Text
          variant="bodyStrong"
          maxScale={1.2}
          color={isSelected ? 'onPrimary' : unselectedColor}
        >
          {formatDate(date, 'd')}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
