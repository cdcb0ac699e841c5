import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate } from '@/domain/dateFormats';
import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import type { WeightPoint } from '@/domain/progress/weight';
import { formatQuantity } from '@/domain/units';
import { useUnits } from '@/hooks/useProfile';

import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartFrame, TOP_PADDING } from './ChartFrame';

const CHART_HEIGHT = 110;
const AXIS_WIDTH = 32;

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
  const values = points.flatMap(({ kg, trendKg }) => [
    kg / weight.metricPerUnit,
    trendKg / weight.metricPerUnit,
  ]);
  const minValue = Math.floor(Math.min(...values) - 0.2);
  const valueSpan = 2 * Math.ceil((Math.max(...values) + 0.2 - minValue) / 2);
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const summary = `Weight trend from ${formatQuantity(points[0]!.trendKg, weight)} to ${formatQuantity(points.at(-1)!.trendKg, weight)}`;

  function renderChart(width: number): ReactNode {
    const plotWidth = width - AXIS_WIDTH;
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
                left: measureDays(range.start, start),
                width: measureDays(start, end) + dayWidth,
                backgroundColor: colors.periodContainer,
              },
            ]}
          />
        ))}
        {[0, 0.5, 1].map((fraction) => (
          <Row
            key={fraction}
            gap="sm"
            style={[styles.gridLine, { top: (1 - fraction) * CHART_HEIGHT }]}
          >
            <View style={{ width: plotWidth, height: 1, backgroundColor: colors.outline }} />
            <Text variant="caption" color="textSecondary" maxScale={1}>
              {minValue + fraction * valueSpan}
            </Text>
          </Row>
        ))}
        <LineChart
          data={createData('kg')}
          data2={createData('trendKg')}
          width={plotWidth}
          height={CHART_HEIGHT}
          maxValue={valueSpan}
          initialSpacing={measureDays(range.start, points[0]!.date) + dayWidth / 2}
          endSpacing={AXIS_WIDTH}
          color1="transparent"
          dataPointsColor1={colors.textSecondary}
          dataPointsRadius1={dayCount > 100 ? 1 : 2.5}
          color2={colors.primary}
          thickness2={3}
          strokeLinecap2="round"
          hideDataPoints2
          disableScroll
          hideAxesAndRules
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisLabelsHeight={0}
        />
      </>
    );
  }

  return (
    <Column gap="sm">
      <ChartFrame height={CHART_HEIGHT + TOP_PADDING} summary={summary}>
        {renderChart}
      </ChartFrame>
      <Row justify="space-between" style={styles.dates}>
        {[range.start, range.end].map((date) => (
          <Text key={date} variant="caption" color="textSecondary">
            {formatDate(date, dayCount > 100 ? 'MMM yyyy' : 'd MMM')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, height: CHART_HEIGHT + TOP_PADDING, borderRadius: 4 },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 2 * TOP_PADDING },
  dates: { paddingRight: AXIS_WIDTH },
});
