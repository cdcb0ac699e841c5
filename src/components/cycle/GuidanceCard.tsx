import type { ReactNode } from 'react';

import { getGuidance } from '@/domain/cycle/guidance';
import { describePattern } from '@/domain/cycle/patternText';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { useCycleInsights } from '@/hooks/cycle/useCycleInsights';

import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';
import { Section } from '../Section';
import { PatternRow } from './PatternRow';

const MAX_PATTERN_COUNT = 2;

const EVIDENCE_NOTE =
  'Studies find that cycle phase changes performance very little on average. How you feel, and your own patterns, count for more.';

/** The member's own patterns for this part of her cycle, above the general guidance. */
export function GuidanceCard({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const patterns = useCycleInsights()?.currentPatterns.slice(0, MAX_PATTERN_COUNT) ?? [];
  const { training, food, rest } = getGuidance(analysis);
  return (
    <Section title="For today" footnote={analysis.phase ? EVIDENCE_NOTE : undefined}>
      {patterns.length > 0 && (
        <Card gap="lg">
          {patterns.map((pattern) => (
            <PatternRow key={describePattern(pattern)} pattern={pattern} />
          ))}
        </Card>
      )}
      <Card gap="lg">
        <FeatureRow icon="barbell" title="Training" text={training} />
        <FeatureRow icon="restaurant" tone="success" title="Food" text={food} />
        <FeatureRow icon="bed" tone="luteal" title="Rest" text={rest} />
      </Card>
    </Section>
  );
}
