import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatPortionNames } from '@/domain/food/labels';
import { sumNutrients } from '@/domain/food/nutrients';
import type { FoodPortion } from '@/domain/food/types';
import type { StoredRecord } from '@/domain/records';

import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Section } from '../Section';
import { FoodRow } from './FoodRow';

interface Props {
  meals: StoredRecord<'savedMeal'>[];
  onAdd: (portions: FoodPortion[]) => void;
}

export function SavedMealSection({ meals, onAdd }: Props): ReactNode {
  const navigation = useNavigation();
  if (meals.length === 0) return null;
  return (
    <Section title="Your meals">
      <Column>
        {meals.map(({ id, data: { name, items } }) => (
          <FoodRow
            key={id}
            title={name}
            subtitle={formatPortionNames(items)}
            kcal={sumNutrients(items).kcal}
            onPress={() => navigation.navigate('SavedMeal', { mealId: id })}
            trailing={
              <IconButton
                icon="add"
                tone="neutral"
                label={`Add ${name}`}
                onPress={() => onAdd(items)}
              />
            }
          />
        ))}
      </Column>
    </Section>
  );
}
