import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { WEEKDAY_NAMES } from '@/domain/reminders/reminders';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** ISO weekdays. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      {WEEKDAY_NAMES.map((name, index) => {
        const isSelected = value.includes(index + 1);
        const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
        const borderColor = isSelected ? colors.primary : colors.outline;
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(xor(value, [index + 1]))}
            style={[styles.day, { backgroundColor, borderColor }]}
          >
            <Text
              variant="label"
              maxScale={1.15}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            >
              {name.slice(0, 3)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 pt do not fit in 320 pt.
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
