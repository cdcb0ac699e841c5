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

const NO_BREAK_SPACE = '\u00A0';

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
      <Column gap="xs" style={styles.text}>
        <Text variant="overline" color={phase ? TONES[SEGMENT_TONES[phase]].content : undefined}>
          {overline}
        </Text>
        <Text variant="heading">{headline.replace(/(\d) day/, `$1${NO_BREAK_SPACE}day`)}</Text>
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
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
  },
  // On a narrow phone the text wraps below the ring.
  text: { flexGrow: 1, flexBasis: 150 },
});
