import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';

import { toLocalDate } from '@/domain/dates';

export interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  isDark: boolean;
  onChange: (value: string) => void;
  /** Shows `value` where the picker opens as a dialog. */
  children: ReactNode;
}

/** iOS shows its wheel inline; Android opens its clock dialog when `children` is pressed. */
export function DeviceTimePicker({
  value,
  isDark,
  onChange,
  children,
}: TimePickerProps): ReactNode {
  const pickerProps = {
    mode: 'time',
    // Hermes applies today's standard offset to any date, and the native picker that date's own.
    value: new Date(`${toLocalDate(new Date())}T${value}:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint="Changes the time"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      {children}
    </Pressable>
  );
}
