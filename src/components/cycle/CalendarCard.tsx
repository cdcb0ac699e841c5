import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { DayKind } from '@/domain/cycle/calendar';

import { Card } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';
import { DAY_KINDS, DayDisc } from './DayDisc';

/** The frame of a month calendar, with a legend for `kinds`. */
export function CalendarCard({
  kinds,
  children,
}: {
  kinds: DayKind[];
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap="sm" style={styles.card}>
      {children}
      <Row aria-hidden wrap justify="center" style={styles.legend}>
        {kinds.map((kind) => (
          <Row key={kind} gap="xs">
            <DayDisc kind={kind} size={12} />
            <Text variant="caption" color="textSecondary">
              {DAY_KINDS[kind].label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  legend: { columnGap: SPACING.md, paddingBottom: SPACING.xs },
});
