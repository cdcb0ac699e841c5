import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { type ColorName, FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { describeExtremes, type Series } from '@/domain/progress/series';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { ChartFrame, TOP_PADDING } from './ChartFrame';

const CHART_HEIGHT = 84;
const BAR_GAP = 7;
/** More columns than this are too narrow for a legible `2,500` at 320 pt. */
const MAX_VALUE_COUNT = 9;

interface Props {
  title: string;
  series: Series;
  /** Drawn as a dashed line. */
  target?: number;
  color: ColorName;
  /** The unit of the values, if they have one. */
  symbol?: string;
  formatValue: (value: number) => string;
  /** Replaces the card if nothing is logged. */
  emptyState: ReactNode;
}

export function BarChartCard(props: Props): ReactNode {
  const { title, series, target, color, symbol, formatValue, emptyState } = props;
  const { colors } = useTheme();
  const { bars, overall } = series;
  if (overall === null) return emptyState;

  const formatWithSymbol = (value: number): string =>
    compact([formatValue(value), symbol]).join(' ');
  const summary = bars
    .map(({ name, value }) => `${name} ${value === null ? 'not logged' : formatWithSymbol(value)}`)
    .join(', ');
  const showsValues = bars.length <= MAX_VALUE_COUNT;
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column fill>
          <Text variant="overline">{title}</Text>
          {target !== undefined && (
            <Text variant="caption" color="textSecondary">
              Goal {formatWithSymbol(target)}
            </Text>
          )}
        </Column>
        <Text variant="numeral">{formatWithSymbol(overall)}</Text>
      </Row>
      <ChartFrame height={CHART_HEIGHT + TOP_PADDING} summary={`${title}: ${summary}`}>
        {(width) => (
          <View style={styles.bars}>
            <BarChart
              data={bars.map(({ value }) => ({ value: value ?? 0 }))}
              width={width - BAR_GAP}
              height={CHART_HEIGHT}
              maxValue={Math.max(target ?? 0, ...bars.map(({ value }) => value ?? 0))}
              barWidth={width / bars.length - BAR_GAP}
              spacing={BAR_GAP}
              initialSpacing={0}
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
                width: width - BAR_GAP,
                dashWidth: 3,
                dashGap: 3,
                thickness: 1,
                zIndex: 1,
              }}
            />
          </View>
        )}
      </ChartFrame>
      <Row aria-hidden style={styles.labels}>
        {bars.map(({ label, value }, index) => (
          <Column key={index} fill align="center">
            {showsValues && (
              <Text maxScale={1} style={styles.value}>
                {value === null ? '–' : formatValue(value)}
              </Text>
            )}
            <Text
              variant="caption"
              color="textSecondary"
              maxScale={1}
              style={showsValues && styles.label}
            >
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {!showsValues && (
        <Text variant="caption" color="textSecondary">
          {describeExtremes(bars, formatValue)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Centres each bar above its label.
  bars: { paddingLeft: BAR_GAP / 2 },
  labels: { marginTop: -SPACING.sm },
  value: { fontFamily: FONTS.condensedSemiBold, fontSize: 13, lineHeight: 16 },
  label: { fontSize: 11, lineHeight: 14 },
});
