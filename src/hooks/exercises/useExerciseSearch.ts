import { memoize } from 'es-toolkit';
import { useState } from 'react';

import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { type ExerciseFilters, filterExercises } from '@/domain/exercises/filters';
import { createSearchIndex, searchExercises } from '@/domain/exercises/search';

interface ExerciseSearch {
  query: string;
  filters: ExerciseFilters;
  results: Exercise[];
  /** Builds the search index ahead of the first keystroke. */
  prepareSearch: () => void;
  setQuery: (query: string) => void;
  setFilters: (filters: ExerciseFilters) => void;
}

/** Built once for each version of the catalogue. */
const getSearchIndex = memoize((catalogue: Catalogue) => createSearchIndex(catalogue.exercises));

export function useExerciseSearch(catalogue: Catalogue): ExerciseSearch {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ExerciseFilters>({});
  const matches =
    query === '' ? catalogue.exercises : searchExercises(getSearchIndex(catalogue), query);
  return {
    query,
    filters,
    results: filterExercises(matches, filters),
    prepareSearch: () => void getSearchIndex(catalogue),
    setQuery,
    setFilters,
  };
}
