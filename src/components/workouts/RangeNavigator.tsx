import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  title: string;
  unit: 'week' | 'month';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function RangeNavigator({ title, unit, hasPrevious, hasNext, onStep }: Props): ReactNode {
  return (
    <Row justify="space-between" style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" role="heading" align="center" aria-live="polite">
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
  row: { marginVertical: -SPACING.sm },
});
