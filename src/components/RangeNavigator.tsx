import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  unit: 'day' | 'week' | 'month';
  hasPrevious?: boolean;
  hasNext: boolean;
  /** A smaller title and less space above and below. */
  isCompact?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** The title of a date range between buttons for the previous and the next one. */
export function RangeNavigator(props: Props): ReactNode {
  const { title, unit, hasPrevious = true, hasNext, isCompact, onStep } = props;
  return (
    <Row justify="space-between" style={isCompact && styles.compact}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text
        variant={isCompact ? 'bodyStrong' : 'section'}
        role="heading"
        align="center"
        aria-live="polite"
      >
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { marginVertical: -SPACING.sm },
});
