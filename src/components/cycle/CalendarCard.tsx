import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { DayKind } from '@/domain/cycle/calendar';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { DAY_KINDS, DayDisc } from './DayDisc';

interface Props {
  kinds: DayKind[];
  /** Whether the days also show spotting and a dot for other entries. */
  hasEntryMarks?: boolean;
  children: ReactNode;
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

/** The frame of a month calendar, with a legend for `kinds`. */
export function CalendarCard({ kinds, hasEntryMarks, children }: Props): ReactNode {
  return (
    <Card gap="sm" style={styles.card}>
      {children}
      <Row aria-hidden wrap justify="center" style={styles.legend}>
        {kinds.map((kind) => (
          <LegendItem key={kind} label={DAY_KINDS[kind].label}>
            <DayDisc kind={kind} size={12} />
          </LegendItem>
        ))}
        {hasEntryMarks && (
          <Row wrap justify="center" style={styles.entryMarks}>
            <LegendItem label="Spotting">
              <Icon name="water" size={12} color="period" />
            </LegendItem>
            <LegendItem label="Symptoms or notes">
              <Icon name="ellipse" size={5} color="text" />
            </LegendItem>
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  entryMarks: { flexShrink: 1, columnGap: SPACING.md },
  legend: { columnGap: SPACING.md, paddingBottom: SPACING.xs },
});
