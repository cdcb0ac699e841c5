import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import type { WeightPoint } from '@/domain/progress/weight';
import { formatQuantity } from '@/domain/units';
import { useUnits } from '@/hooks/useProfile';

import { Column } from '../Layout';
import { ChartFrame, TOP_PADDING } from './ChartFrame';
import { DateAxis } from './DateAxis';
import { AXIS_WIDTH, useLineChartAxes } from './useLineChartAxes';

const CHART_HEIGHT = 110;
const SECTION_COUNT = 2;
const MAX_DOT_RADIUS = 3;
/** Keeps the highest and the lowest dot off the outer rules, in the member's unit. */
const VALUE_MARGIN = 0.2;

interface Props {
  /** At least one, all within `range`. */
  points: WeightPoint[];
  range: DateRange;
  periodRanges: DateRange[];
}

/** Each weight as a dot, the trend as a line, and period days as shaded bands. */
export function WeightChart({ points, range, periodRanges }: Props): ReactNode {
  const { colors } = useTheme();
  const { weight } = useUnits();
  const axes = useLineChartAxes();
  const values = points.flatMap(({ kg, trendKg }) => [
    kg / weight.metricPerUnit,
    trendKg / weight.metricPerUnit,
  ]);
  const minValue = Math.floor(Math.min(...values) - VALUE_MARGIN);
  const stepValue = Math.ceil((Math.max(...values) + VALUE_MARGIN - minValue) / SECTION_COUNT);
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const summary = `Weight trend from ${formatQuantity(points[0]!.trendKg, weight)} to ${formatQuantity(points.at(-1)!.trendKg, weight)}`;

  function renderChart(width: number): ReactNode {
    const plotWidth = width - AXIS_WIDTH - MAX_DOT_RADIUS;
    const dayWidth = plotWidth / dayCount;
    const measureDays = (start: LocalDate, end: LocalDate): number =>
      countDaysBetween(start, end) * dayWidth;
    const createData = (field: 'kg' | 'trendKg'): { value: number; spacing: number }[] =>
      points.map((point, index) => ({
        value: point[field] / weight.metricPerUnit - minValue,
        spacing: measureDays(point.date, points[index + 1]?.date ?? point.date),
      }));
    return (
      <>
        {periodRanges.map(({ start, end }) => (
          <View
            key={start}
            style={[
              styles.band,
              {
                left: AXIS_WIDTH + measureDays(range.start, start),
                width: measureDays(start, end) + dayWidth,
                backgroundColor: colors.periodContainer,
              },
            ]}
          />
        ))}
        <LineChart
          {...axes}
          data={createData('kg')}
          data2={createData('trendKg')}
          width={plotWidth}
          height={CHART_HEIGHT}
          maxValue={stepValue * SECTION_COUNT}
          noOfSections={SECTION_COUNT}
          formatYLabel={(label) => String(minValue + Number(label))}
          initialSpacing={measureDays(range.start, points[0]!.date) + dayWidth / 2}
          endSpacing={MAX_DOT_RADIUS}
          color1="transparent"
          dataPointsColor1={colors.textSecondary}
          dataPointsRadius1={clamp(dayWidth / 3, 1, MAX_DOT_RADIUS)}
          color2={colors.primary}
          thickness2={3}
          strokeLinecap2="round"
          hideDataPoints2
        />
      </>
    );
  }

  return (
    <Column>
      <ChartFrame height={CHART_HEIGHT + 2 * TOP_PADDING} summary={summary}>
        {renderChart}
      </ChartFrame>
      <DateAxis {...range} />
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, height: CHART_HEIGHT + TOP_PADDING, borderRadius: 4 },
});
