import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import {
  FilteredResults,
  SEARCH_FILTERS,
  type SearchFilter,
} from '@/components/food/FilteredResults';
import { LogPortionSheet } from '@/components/food/LogPortionSheet';
import { MealFooter } from '@/components/food/MealFooter';
import { MealTitle } from '@/components/food/MealTitle';
import { SearchLayout } from '@/components/food/SearchLayout';
import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/core/routes';
import type { FoodChoice } from '@/domain/food/types';
import { useMealSearch } from '@/hooks/food/useMealSearch';

/** Stays open after each addition, so that a whole meal is logged in one visit. */
export function FoodSearchScreen({ navigation, route }: ScreenProps<'FoodSearch'>): ReactNode {
  const target = route.params;
  const { text, setText, library, addPortions } = useMealSearch(target);
  const [filter, setFilter] = useState<SearchFilter>('all');
  const [choice, setChoice] = useState<FoodChoice | null>(null);

  function startNextSearch(): void {
    setChoice(null);
    setText('');
  }

  function createFood(): void {
    navigation.navigate('CustomFood', { name: text.trim(), target });
    setText('');
  }

  const filters = (
    <ChipGroup>
      {SEARCH_FILTERS.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={filter === value}
          onPress={() => setFilter(value)}
        />
      ))}
    </ChipGroup>
  );
  return (
    <StackScreen
      isScrollable={false}
      titleControl={
        <MealTitle target={target} onChange={(meal) => navigation.setParams({ meal })} />
      }
      action={
        <IconButton
          icon="barcode-outline"
          label="Scan a barcode"
          onPress={() => navigation.navigate('BarcodeScanner', target)}
        />
      }
      footer={<MealFooter target={target} onDone={() => navigation.goBack()} />}
    >
      <SearchLayout text={text} filters={filters} onChangeText={setText}>
        {library ? (
          <FilteredResults
            filter={filter}
            library={library}
            query={text.trim().toLowerCase()}
            onSelect={setChoice}
            onAdd={addPortions}
          />
        ) : (
          <Skeleton height={52} count={5} />
        )}
        {filter !== 'meals' && (
          <Button variant="link" icon="add" label="Create a food" onPress={createFood} />
        )}
      </SearchLayout>
      {choice && (
        <LogPortionSheet
          choice={choice}
          target={target}
          method="search"
          onLogged={startNextSearch}
          onClose={() => setChoice(null)}
        />
      )}
    </StackScreen>
  );
}
