import type { LineChartPropsType } from 'react-native-gifted-charts';

import { useTheme } from '@/core/preferences/ThemeProvider';

import { useTextStyle } from '../Text';

export const AXIS_WIDTH = 32;

/** The props that give every line chart the same rules and value labels. */
export function useLineChartAxes(): LineChartPropsType {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('caption', 1);
  return {
    rulesType: 'solid',
    rulesColor: colors.outline,
    xAxisColor: colors.outline,
    xAxisLabelsHeight: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: { fontFamily, fontSize, color: colors.textSecondary },
    endSpacing: 0,
    disableScroll: true,
  };
}
