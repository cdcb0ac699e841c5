import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { formatCount } from '@/domain/numbers';
import { useExerciseSearch } from '@/hooks/exercises/useExerciseSearch';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { FilterBar } from './FilterBar';

interface Props {
  catalogue: Catalogue;
  renderExercise: (exercise: Exercise) => ReactNode;
}

/** Search, filters and the list. Its parent supplies the horizontal padding and does not scroll. */
export function ExerciseLibrary({ catalogue, renderExercise }: Props): ReactNode {
  const { query, filters, results, setQuery, setFilters } = useExerciseSearch(catalogue);
  const listRef = useRef<FlashListRef<Exercise>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [query, filters],
  );

  function clearSearch(): void {
    setQuery('');
    setFilters({});
  }

  const emptyState = (
    <EmptyState
      icon="search"
      title="No exercises found"
      message="Try another word, or fewer filters."
    >
      <Button variant="secondary" label="Show all exercises" onPress={clearSearch} />
    </EmptyState>
  );
  const header = (
    <Text variant="overline" aria-live="polite">
      {formatCount(results.length, 'exercise')}
    </Text>
  );
  return (
    <Column fill gap="xs">
      <SearchField label="Search exercises" value={query} onChangeText={setQuery} />
      <FilterBar filters={filters} onChange={setFilters} />
      <Column fill style={styles.list}>
        <FlashList
          ref={listRef}
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <>{renderExercise(item)}</>}
          ListHeaderComponent={results.length > 0 ? header : null}
          ListEmptyComponent={emptyState}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
