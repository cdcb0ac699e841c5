import { type ReactNode, useState } from 'react';

import { type Metric, MIN_PATTERN_CYCLES, type Pattern } from '@/domain/cycle/patterns';
import { describePattern } from '@/domain/cycle/patternText';

import { Button } from '../Button';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Layout';
import { Text } from '../Text';
import { SEGMENT_TONES } from './segmentTones';

const COLLAPSED_PATTERN_COUNT = 4;

const METRIC_ICONS: Record<Metric, IconName> = {
  energy: 'flash',
  mood: 'happy',
  effort: 'barbell',
};

export function PatternList({ patterns }: { patterns: Pattern[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, COLLAPSED_PATTERN_COUNT);
  return (
    <Card>
      {patterns.length === 0 && (
        <FeatureRow
          icon="sparkles"
          title="No clear pattern yet"
          text={`Keep logging symptoms, mood and energy. Ritu only names a pattern that repeats in ${MIN_PATTERN_CYCLES} or more cycles.`}
        />
      )}
      {visiblePatterns.map((pattern) => (
        <Row key={describePattern(pattern)} gap="md">
          <IconTile
            icon={pattern.kind === 'metric' ? METRIC_ICONS[pattern.metric] : 'pulse'}
            tone={SEGMENT_TONES[pattern.segment]}
          />
          <Text variant="bodySmall">{describePattern(pattern)}</Text>
        </Row>
      ))}
      {visiblePatterns.length < patterns.length && (
        <Button
          isCompact
          variant="link"
          label={`Show all ${patterns.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
