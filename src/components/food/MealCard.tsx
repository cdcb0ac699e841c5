import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatPortionAmount } from '@/domain/food/labels';
import { MEAL_LABELS } from '@/domain/food/meals';
import { sumNutrients } from '@/domain/food/nutrients';
import type { FoodLog, MealTarget } from '@/domain/food/types';
import { formatNumber } from '@/domain/numbers';
import { useLogFood } from '@/hooks/food/useLogFood';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MEAL_ICONS } from './mealIcons';
import { MealSheet } from './MealSheet';

const TILE_SIZE = 38;
const ENTRY_INDENT = SPACING.sm + TILE_SIZE + SPACING.md;

interface Props {
  target: MealTarget;
  logs: FoodLog[];
  /** The same meal's entries of the day before. */
  previousLogs: FoodLog[];
  onSelectLog: (log: FoodLog) => void;
}

function EntryRow({ log, onPress }: { log: FoodLog; onPress: () => void }): ReactNode {
  const amount = formatPortionAmount(log.data);
  const kcal = formatNumber(log.data.kcal, 1);
  return (
    <Touchable
      aria-label={[log.data.name, amount, `${kcal} kcal`].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.entry}
    >
      <Text numberOfLines={3} style={styles.entryName}>
        {log.data.name}{' '}
        <Text variant="caption" color="textSecondary">
          {amount?.replace(' ', '\u00A0')}
        </Text>
      </Text>
      <Text color="textSecondary">{kcal}</Text>
    </Touchable>
  );
}

export function MealCard({ target, logs, previousLogs, onSelectLog }: Props): ReactNode {
  const navigation = useNavigation();
  const logFood = useLogFood();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, meal } = target;
  const previousPortions = previousLogs.map((log) => log.data);
  const repetition = useMutation({ mutationFn: () => logFood(previousPortions, target, 'search') });
  const repeatLabel = date === today ? 'Same as yesterday' : 'Same as the day before';
  const previousKcal = formatNumber(sumNutrients(previousPortions).kcal);

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <IconTile icon={MEAL_ICONS[meal]} size={TILE_SIZE} />
        <Column fill style={styles.title}>
          <Text variant="section" role="heading">
            {MEAL_LABELS[meal]}
          </Text>
          {logs.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {formatNumber(sumNutrients(logs.map((log) => log.data)).kcal)} kcal
            </Text>
          )}
        </Column>
        {logs.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            label={`${MEAL_LABELS[meal]} options`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <IconButton
          icon="add"
          tone="neutral"
          label={`Add ${meal}`}
          onPress={() => navigation.navigate('FoodSearch', target)}
        />
      </Row>
      {logs.map((log) => (
        <EntryRow key={log.id} log={log} onPress={() => onSelectLog(log)} />
      ))}
      {logs.length === 0 && previousLogs.length > 0 && (
        <Chip
          icon="repeat"
          label={`${repeatLabel} · ${previousKcal} kcal`}
          aria-label={`${repeatLabel}, ${meal}, ${previousKcal} kcal`}
          disabled={repetition.isPending}
          onPress={() => repetition.mutate()}
          style={styles.repeatChip}
        />
      )}
      {isSheetOpen && (
        <MealSheet target={target} logs={logs} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  header: { paddingLeft: SPACING.sm },
  title: { paddingLeft: SPACING.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: ENTRY_INDENT,
    paddingRight: SPACING.sm,
  },
  entryName: { flex: 1 },
  repeatChip: { alignSelf: 'flex-start', paddingLeft: ENTRY_INDENT },
});
