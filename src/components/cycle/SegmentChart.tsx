import { type ReactNode, useState } from 'react';

import { TONES } from '@/constants/theme';
import type { SegmentSummary } from '@/domain/cycle/insights';
import { METRIC_LABELS, SEGMENT_LABELS } from '@/domain/cycle/labels';
import { type Metric, METRICS, MIN_PATTERN_CYCLES } from '@/domain/cycle/patterns';

import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { LabelledBar } from './LabelledBar';
import { SEGMENT_TONES } from './segmentTones';

const METRIC_OPTIONS = METRICS.map((value) => ({ value, label: METRIC_LABELS[value] }));
const MAX_RATINGS: Record<Metric, number> = { energy: 5, mood: 5, effort: 10 };

/** The mean of one metric in each part of the cycle. */
export function SegmentChart({ summaries }: { summaries: SegmentSummary[] }): ReactNode {
  const [metric, setMetric] = useState<Metric>('energy');
  const maxRating = MAX_RATINGS[metric];
  return (
    <Card>
      <SegmentedControl
        label="Measure"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      {summaries.map(({ segment, means }) => (
        <LabelledBar
          key={segment}
          label={SEGMENT_LABELS[segment]}
          valueText={
            means[metric] === null
              ? `Needs ${MIN_PATTERN_CYCLES} logged cycles`
              : `${means[metric].toFixed(1)} of ${maxRating}`
          }
          progress={(means[metric] ?? 0) / maxRating}
          color={TONES[SEGMENT_TONES[segment]].content}
        />
      ))}
    </Card>
  );
}
