import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { MEAL_LABELS } from '@/domain/food/meals';
import type { Meal } from '@/domain/food/types';
import { formatNumber } from '@/domain/numbers';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MEAL_ICONS } from './mealIcons';

const TILE_SIZE = 36;

/** Aligns the rest of a meal's card with its title. */
export const MEAL_TITLE_INDENT = SPACING.sm + TILE_SIZE + SPACING.md;

interface Props {
  meal: Meal;
  /** Undefined for a meal without entries, which has no options. */
  kcal: number | undefined;
  onOpenOptions: () => void;
  onAdd: () => void;
}

/** A meal's name and energy, which open its options, and the button that adds to it. */
export function MealHeader({ meal, kcal, onOpenOptions, onAdd }: Props): ReactNode {
  const title = (
    <Row gap="md" style={styles.title}>
      <IconTile icon={MEAL_ICONS[meal]} size={TILE_SIZE} />
      <Text variant="section" role="heading" numberOfLines={1} maxScale={1.3}>
        {MEAL_LABELS[meal]}
      </Text>
    </Row>
  );
  return (
    <Row gap="xs">
      {kcal === undefined ? (
        <View style={styles.summary}>{title}</View>
      ) : (
        <Touchable
          aria-label={`${MEAL_LABELS[meal]} options, ${formatNumber(kcal)} kcal`}
          onPress={onOpenOptions}
          style={styles.summary}
        >
          {title}
          <Icon name="chevron-forward" size={14} color="textSecondary" />
          <Text variant="numeralSmall" align="right" maxScale={1.3} style={styles.energy}>
            {formatNumber(kcal)}{' '}
            <Text variant="caption" color="textSecondary" maxScale={1.3}>
              kcal
            </Text>
          </Text>
        </Touchable>
      )}
      <IconButton icon="add" tone="neutral" label={`Add ${meal}`} onPress={onAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1, paddingLeft: SPACING.sm },
  energy: { flexGrow: 1, flexShrink: 0 },
});
