import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/numbers';

import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Null when the energy is unknown. */
  kcal: number | null;
  /** A control beside the row, outside its tap target. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A food or a meal in a list, with its energy. */
export function FoodRow({ title, subtitle, kcal, trailing, onPress }: Props): ReactNode {
  const energy = kcal === null ? 'calories unknown' : `${formatNumber(kcal)} kcal`;
  const Container = onPress ? Touchable : Row;
  return (
    <Row gap="sm">
      <Container
        accessible
        aria-label={[title, subtitle, energy].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Text variant="numeralSmall">{kcal === null ? '–' : formatNumber(kcal)}</Text>
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: SPACING.sm,
  },
});
