import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { DayKind } from '@/domain/cycle/calendar';

interface DiscAppearance {
  label: string;
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
  borderStyle?: ViewStyle['borderStyle'];
}

/** Kinds of one hue differ in fill or outline, and every day's label names its kind. */
export const DAY_KINDS: Record<DayKind, DiscAppearance> = {
  period: { label: 'Period', content: 'surface', fill: 'period' },
  logged: { label: 'Already logged', content: 'period', fill: 'periodContainer' },
  assumed: {
    label: 'Likely period',
    content: 'period',
    fill: 'periodContainer',
    border: 'period',
    borderStyle: 'dashed',
  },
  predicted: { label: 'Predicted', content: 'period', border: 'period', borderStyle: 'dashed' },
  possible: {
    label: 'Could start',
    content: 'period',
    border: 'periodSoft',
    borderStyle: 'dashed',
  },
  fertile: { label: 'Fertile', content: 'fertile', fill: 'fertileContainer' },
  ovulation: {
    label: 'Ovulation',
    content: 'fertile',
    fill: 'fertileContainer',
    border: 'fertile',
  },
};

interface Props {
  kind: DayKind | null;
  size: number;
  isToday?: boolean;
  children?: ReactNode;
}

export function DayDisc({ kind, size, isToday, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, border, borderStyle } = kind ? DAY_KINDS[kind] : ({} as Partial<DiscAppearance>);
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderStyle, borderWidth: borderStyle ? 1.25 : 2 },
        isToday && { borderColor: colors.text, borderStyle: 'solid', borderWidth: 2 },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
