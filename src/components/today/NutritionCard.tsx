import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { suggestMeal } from '@/domain/food/meals';
import { sumNutrients } from '@/domain/food/nutrients';
import { formatNumber } from '@/domain/numbers';
import { useProfile } from '@/hooks/useProfile';
import { useDayRecords } from '@/hooks/useRecords';
import { useClockValue, useToday } from '@/hooks/useToday';

import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { MacroBar } from '../MacroBar';
import { ProgressRing } from '../ProgressRing';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function NutritionCard(): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const meal = useClockValue(suggestMeal);
  const logs = useDayRecords('foodLog', today);
  if (!logs) return <Skeleton height={160} />;

  const eaten = sumNutrients(logs.map((log) => log.data));
  const openDiary = (): void =>
    navigation.navigate('Tabs', { screen: 'Food', params: { date: undefined } });
  return (
    <Card>
      <Touchable
        accessibilityHint="Opens your food diary"
        onPress={openDiary}
        style={styles.summary}
      >
        <ProgressRing progress={eaten.kcal / profile.kcalTarget} size={128}>
          <Text variant="numeralLarge" maxScale={1}>
            {formatNumber(eaten.kcal)}
          </Text>
          <Text variant="caption" color="textSecondary" maxScale={1.1}>
            of {formatNumber(profile.kcalTarget)} kcal
          </Text>
        </ProgressRing>
        <Column gap="lg" style={styles.macros}>
          <MacroBar macro="protein" grams={eaten.protein} targetGrams={profile.proteinG} />
          <MacroBar macro="carb" grams={eaten.carb} targetGrams={profile.carbG} />
          <MacroBar macro="fat" grams={eaten.fat} targetGrams={profile.fatG} />
        </Column>
      </Touchable>
      {logs.length === 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label="Log your first meal"
          onPress={() => navigation.navigate('FoodSearch', { date: today, meal })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  macros: { flex: 1, paddingLeft: SPACING.xs },
});
