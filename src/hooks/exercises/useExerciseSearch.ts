import { memoize } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { type ExerciseFilters, filterExercises } from '@/domain/exercises/filters';
import { createSearchIndex, searchExercises, type SearchIndex } from '@/domain/exercises/search';

interface ExerciseSearch {
  query: string;
  filters: ExerciseFilters;
  results: Exercise[];
  setQuery: (query: string) => void;
  setFilters: (filters: ExerciseFilters) => void;
}

/** Built once for each version of the catalogue. */
const loadSearchIndex = memoize((catalogue: Catalogue) => createSearchIndex(catalogue.exercises));

/** `query` applies as soon as the index is built, which starts when the library opens. */
export function useExerciseSearch(catalogue: Catalogue): ExerciseSearch {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ExerciseFilters>({});
  const [searchIndex, setSearchIndex] = useState<SearchIndex>();

  useEffect(() => {
    void loadSearchIndex(catalogue).then(setSearchIndex);
  }, [catalogue]);

  const matches =
    searchIndex && query !== '' ? searchExercises(searchIndex, query) : catalogue.exercises;
  return { query, filters, results: filterExercises(matches, filters), setQuery, setFilters };
}
