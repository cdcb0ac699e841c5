import type { ReactNode } from 'react';

import type { LengthSummary } from '@/domain/cycle/insights';
import { formatCount } from '@/domain/numbers';

import { Card } from '../Card';
import { Row } from '../Layout';
import { Statistic } from '../Statistic';
import { Text } from '../Text';

interface Props {
  cycleLength: LengthSummary | null;
  periodLength: LengthSummary | null;
}

function formatDays(dayCount: number | undefined): string {
  return dayCount === undefined ? '–' : formatCount(dayCount, 'day');
}

function getVariation(summary: LengthSummary | null): number | undefined {
  return summary && summary.count > 1 ? summary.max - summary.min : undefined;
}

function describeVariation(summary: LengthSummary | null): string {
  if (!summary) return 'Your averages appear after your first full cycle.';
  if (summary.count === 1) return 'Based on one cycle. Variation appears after the second.';
  return summary.min === summary.max
    ? `Your cycles so far lasted ${summary.min} days.`
    : `Your recent cycles lasted ${summary.min}–${summary.max} days.`;
}

export function CycleStatistics({ cycleLength, periodLength }: Props): ReactNode {
  return (
    <Card>
      <Row>
        <Statistic label="Average cycle" value={formatDays(cycleLength?.mean)} />
        <Statistic label="Average period" value={formatDays(periodLength?.mean)} />
        <Statistic label="Variation" value={formatDays(getVariation(cycleLength))} />
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {describeVariation(cycleLength)}
      </Text>
    </Card>
  );
}
