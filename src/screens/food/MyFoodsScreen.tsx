import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { LibraryList } from '@/components/food/LibraryList';
import { Column } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/core/routes';
import { type LibraryKind, listLibraryItems } from '@/domain/food/libraryItems';
import { useRecords } from '@/hooks/useRecords';

const KINDS = [
  { value: 'foods', label: 'Foods' },
  { value: 'recipes', label: 'Recipes' },
  { value: 'meals', label: 'Meals' },
  { value: 'servings', label: 'Servings' },
] as const;

const EDITORS = {
  foods: { label: 'New food', route: 'CustomFood' },
  recipes: { label: 'New recipe', route: 'Recipe' },
  meals: { label: 'New meal', route: 'SavedMeal' },
  servings: null,
} as const;

export function MyFoodsScreen({ navigation }: ScreenProps<'MyFoods'>): ReactNode {
  const [kind, setKind] = useState<LibraryKind>('foods');
  const foods = useRecords('food');
  const meals = useRecords('savedMeal');
  const servingSizes = useRecords('servingSize');
  const items = foods && meals && servingSizes && [...foods, ...meals, ...servingSizes];
  const editor = EDITORS[kind];

  const footer = editor && (
    <Button icon="add" label={editor.label} onPress={() => navigation.navigate(editor.route, {})} />
  );
  return (
    <StackScreen title="My foods" isScrollable={false} footer={footer}>
      <Column gap="md" style={styles.header}>
        <SegmentedControl
          isProportional
          label="Show"
          options={KINDS}
          value={kind}
          onChange={setKind}
        />
        {!items && <Skeleton height={56} count={4} />}
      </Column>
      {items && <LibraryList kind={kind} items={listLibraryItems(items, kind)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg } });
