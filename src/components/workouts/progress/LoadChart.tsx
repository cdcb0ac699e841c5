import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { formatDate } from '@/domain/dateFormats';
import type { ProgressSeries } from '@/domain/workouts/loadProgress';

import { Column } from '../../Layout';
import { ChartFrame, TOP_PADDING } from '../../progress/ChartFrame';
import { DateAxis } from '../../progress/DateAxis';
import { AXIS_WIDTH, useLineChartAxes } from '../../progress/useLineChartAxes';

const CHART_HEIGHT = 140;
const FRAME_HEIGHT = CHART_HEIGHT + 2 * TOP_PADDING;
const EDGE_SPACING = 8;
const SECTION_COUNT = 3;
const MAX_DOT_COUNT = 30;

/** One point a workout, on an axis from zero. `series` has at least two points. */
export function LoadChart({ series: { symbol, points } }: { series: ProgressSeries }): ReactNode {
  const { colors } = useTheme();
  const axes = useLineChartAxes();
  const firstPoint = points[0]!;
  const lastPoint = points.at(-1)!;
  const stepValue = Math.ceil(
    (1.1 * Math.max(...points.map(({ value }) => value))) / SECTION_COUNT,
  );
  const summary = `From ${firstPoint.value} ${symbol} on ${formatDate(firstPoint.date)} to ${lastPoint.value} ${symbol} on ${formatDate(lastPoint.date)}`;
  return (
    <Column>
      <ChartFrame height={FRAME_HEIGHT} summary={summary}>
        {(width) => (
          <LineChart
            {...axes}
            data={points.map(({ value }) => ({ value }))}
            width={width - AXIS_WIDTH}
            height={CHART_HEIGHT}
            noOfSections={SECTION_COUNT}
            maxValue={stepValue * SECTION_COUNT}
            spacing={(width - AXIS_WIDTH - 2 * EDGE_SPACING) / (points.length - 1)}
            initialSpacing={EDGE_SPACING}
            areaChart
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.3}
            endOpacity={0}
            color={colors.primary}
            thickness={3}
            dataPointsColor={colors.primaryText}
            hideDataPoints={points.length > MAX_DOT_COUNT}
          />
        )}
      </ChartFrame>
      <DateAxis start={firstPoint.date} end={lastPoint.date} />
    </Column>
  );
}
