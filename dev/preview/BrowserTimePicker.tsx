import type { ReactNode } from 'react';

import { DARK_COLORS, FONTS, LIGHT_COLORS, RADIUS } from '@/constants/theme';
import type { TimePickerProps } from '@/core/services/TimePicker';

export function BrowserTimePicker({ value, isDark, onChange }: TimePickerProps): ReactNode {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <input
      type="time"
      aria-label="Time"
      value={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        padding: 16,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.card,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `34px ${FONTS.condensedBold}`,
      }}
    />
  );
}
