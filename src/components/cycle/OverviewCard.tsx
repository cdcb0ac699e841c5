import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TONES } from '@/constants/theme';
import { getOverview } from '@/domain/cycle/overview';
import { listRingArcs } from '@/domain/cycle/ring';
import type { CycleAnalysis } from '@/domain/cycle/types';

import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Text } from '../Text';
import { CycleRing } from './CycleRing';
import { SEGMENT_TONES } from './segmentTones';

export function OverviewCard({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const { cycleDay, phase } = analysis;
  const { overline, headline, details } = getOverview(analysis);
  return (
    <Card style={styles.card}>
      {cycleDay === null ? (
        <IconTile icon="pause" tone="period" size={56} />
      ) : (
        <CycleRing arcs={listRingArcs(analysis)} cycleDay={cycleDay} />
      )}
      <Column fill gap="xs">
        <Text variant="overline" color={phase ? TONES[SEGMENT_TONES[phase]].content : undefined}>
          {overline}
        </Text>
        <Text variant="heading">{headline}</Text>
        <Column>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textSecondary">
              {detail}
            </Text>
          ))}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
