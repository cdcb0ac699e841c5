import type { ReactNode } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { Series } from '@/domain/progress/series';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartFrame } from './ChartFrame';

const CHART_HEIGHT = 84;
/** gifted-charts draws this much above its `height`. */
const TOP_PADDING = 10;
const BAR_GAP = 7;

interface Props {
  title: string;
  series: Series;
  /** Drawn as a dashed line. */
  target?: number;
  color: ColorName;
  emptyText: string;
  formatValue: (value: number) => string;
}

export function BarChartCard({
  title,
  series: { bars, overall },
  target,
  color,
  emptyText,
  formatValue,
}: Props): ReactNode {
  const { colors } = useTheme();
  if (overall === null) {
    return (
      <Card gap="xs">
        <Text variant="overline">{title}</Text>
        <Text color="textSecondary">{emptyText}</Text>
      </Card>
    );
  }

  const summary = bars
    .map(({ label, value }) => `${label} ${value === null ? 'not logged' : formatValue(value)}`)
    .join(', ');
  return (
    <Card gap="xs">
      <Row gap="sm">
        <Column fill>
          <Text variant="overline">{title}</Text>
          {target !== undefined && (
            <Text variant="caption" color="textSecondary">
              Goal {formatValue(target)}
            </Text>
          )}
        </Column>
        <Text variant="numeral">{formatValue(overall)}</Text>
      </Row>
      <ChartFrame height={CHART_HEIGHT + TOP_PADDING} summary={`${title}: ${summary}`}>
        {(width) => (
          <BarChart
            data={bars.map(({ value }) => ({ value: value ?? 0 }))}
            width={width}
            height={CHART_HEIGHT}
            maxValue={Math.max(target ?? 0, ...bars.map(({ value }) => value ?? 0))}
            barWidth={width / bars.length - BAR_GAP}
            spacing={BAR_GAP}
            initialSpacing={BAR_GAP / 2}
            endSpacing={0}
            frontColor={colors[color]}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            disableScroll
            disablePress
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={colors.outline}
            xAxisLabelsHeight={0}
            showReferenceLine1={target !== undefined}
            referenceLine1Position={target}
            referenceLine1Config={{
              color: colors.textSecondary,
              width,
              dashWidth: 3,
              dashGap: 3,
              thickness: 1,
              zIndex: 1,
            }}
          />
        )}
      </ChartFrame>
      <Row aria-hidden>
        {bars.map(({ label }, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align="center"
            maxScale={1}
            numberOfLines={1}
            ellipsizeMode="clip"
            style={{ flex: 1, fontSize: 11 }}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
