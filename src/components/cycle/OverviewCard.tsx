import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TONES } from '@/constants/theme';
import { getOverview } from '@/domain/cycle/overview';
import { listRingArcs } from '@/domain/cycle/ring';
import type { CycleAnalysis } from '@/domain/cycle/types';

import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { CycleRing } from './CycleRing';
import { SEGMENT_TONES } from './segmentTones';

/** Keeps a number on the line of the word after it: `20 days`, `14 January`. */
function bindNumbers(text: string): string {
  return text.replace(/(\d) (?=day|[A-Z])/g, '$1\u00A0');
}

export function OverviewCard({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const navigation = useNavigation();
  const { cycleDay, phase, status } = analysis;
  const { overline, headline, details } = getOverview(analysis);
  return (
    <Card style={cycleDay !== null && styles.cardWithRing}>
      <Row gap="md" align={status === 'stale' ? 'flex-start' : 'center'}>
        {cycleDay === null ? (
          <IconTile icon={status === 'stale' ? 'calendar' : 'pause'} tone="period" size={56} />
        ) : (
          <CycleRing arcs={listRingArcs(analysis)} cycleDay={cycleDay} />
        )}
        <Column fill gap="xs">
          <Text
            variant="overline"
            maxScale={1.3}
            color={phase ? TONES[SEGMENT_TONES[phase]].content : undefined}
          >
            {overline}
          </Text>
          <Text variant="heading">{bindNumbers(headline)}</Text>
          <Column gap={status === 'stale' ? 'xs' : undefined}>
            {details.map((detail) => (
              <Text key={detail} variant="caption" color="textSecondary">
                {bindNumbers(detail)}
              </Text>
            ))}
          </Column>
        </Column>
      </Row>
      {status === 'stale' && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label="Add my latest period"
          onPress={() => navigation.navigate('PeriodEditor')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ cardWithRing: { padding: SPACING.md } });
