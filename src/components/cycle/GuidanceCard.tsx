import type { ReactNode } from 'react';

import { getGuidance } from '@/domain/cycle/guidance';
import { describePattern } from '@/domain/cycle/patternText';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { useCycleInsights } from '@/hooks/cycle/useCycleInsights';

import { Banner } from '../Banner';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';
import { Section } from '../Section';

const MAX_PATTERN_COUNT = 2;

const EVIDENCE_NOTE =
  'Studies find that cycle phase changes performance very little on average. How you feel, and your own patterns, count for more.';

/** The member's own patterns for this part of her cycle, above the general guidance. */
export function GuidanceCard({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const patterns = useCycleInsights()?.currentPatterns ?? [];
  const patternText = patterns.slice(0, MAX_PATTERN_COUNT).map(describePattern).join(' ');
  const { training, food, rest } = getGuidance(analysis);
  return (
    <Section title="For today" footnote={analysis.phase ? EVIDENCE_NOTE : undefined}>
      <Card gap="lg">
        {patternText !== '' && <Banner icon="sparkles" tone="primary" text={patternText} />}
        <FeatureRow icon="barbell" title="Training" text={training} />
        <FeatureRow icon="restaurant" tone="success" title="Food" text={food} />
        <FeatureRow icon="bed" tone="luteal" title="Rest" text={rest} />
      </Card>
    </Section>
  );
}
