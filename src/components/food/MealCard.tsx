import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import { formatMacros, formatPortionAmount } from '@/domain/food/labels';
import { sumNutrients } from '@/domain/food/nutrients';
import type { FoodLog, MealTarget } from '@/domain/food/types';
import { formatNumber } from '@/domain/numbers';
import { useLogFood } from '@/hooks/food/useLogFood';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MEAL_TITLE_INDENT, MealHeader } from './MealHeader';
import { MealSheet } from './MealSheet';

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
  const totals = sumNutrients(logs.map((log) => log.data));
  const macros = formatMacros(totals);
  const previousPortions = previousLogs.map((log) => log.data);
  const repetition = useMutation({ mutationFn: () => logFood(previousPortions, target, 'search') });
  const repeatLabel = date === today ? 'Same as yesterday' : 'Same as the day before';
  const previousKcal = formatNumber(sumNutrients(previousPortions).kcal);

  return (
    <Card style={styles.card}>
      <MealHeader
        meal={meal}
        kcal={logs.length > 0 ? totals.kcal : undefined}
        onOpenOptions={() => setIsSheetOpen(true)}
        onAdd={() => navigation.navigate('FoodSearch', target)}
      />
      {logs.map((log) => (
        <EntryRow key={log.id} log={log} onPress={() => onSelectLog(log)} />
      ))}
      {macros && (
        <View style={styles.macros}>
          <Divider />
          <Text variant="caption" color="textSecondary" maxScale={1.3}>
            {macros}
          </Text>
        </View>
      )}
      {logs.length === 0 && previousLogs.length > 0 && (
        <Chip
          icon="repeat"
          label={`${repeatLabel} · ${previousKcal}\u00A0kcal`}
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
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: MEAL_TITLE_INDENT,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  entryName: { flex: 1, minWidth: 0 },
  macros: {
    gap: SPACING.sm,
    paddingLeft: MEAL_TITLE_INDENT,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  repeatChip: { alignSelf: 'flex-start', paddingLeft: MEAL_TITLE_INDENT, paddingRight: SPACING.sm },
});
