import { type ReactNode, useState } from 'react';

import { MIN_PATTERN_CYCLES, type Pattern } from '@/domain/cycle/patterns';
import { describePattern } from '@/domain/cycle/patternText';

import { Button } from '../Button';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';
import { PatternRow } from './PatternRow';

const COLLAPSED_PATTERN_COUNT = 4;

export function PatternList({ patterns }: { patterns: Pattern[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, COLLAPSED_PATTERN_COUNT);
  return (
    <Card gap="lg">
      {patterns.length === 0 && (
        <FeatureRow
          icon="sparkles"
          title="No clear pattern yet"
          text={`Keep logging symptoms, mood and energy. Ritu only names a pattern that repeats in ${MIN_PATTERN_CYCLES} or more cycles.`}
        />
      )}
      {visiblePatterns.map((pattern) => (
        <PatternRow key={describePattern(pattern)} pattern={pattern} />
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
