import { memoize } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { type ExerciseFilters, filterExercises } from '@/domain/exercises/filters';
import { createSearchIndex, extendSearchIndex, searchExercises } from '@/domain/exercises/search';

interface ExerciseSearch {
  query: string;
  filters: ExerciseFilters;
  results: Exercise[];
  setQuery: (query: string) => void;
  setFilters: (filters: ExerciseFilters) => void;
}

const INDEXING_INTERVAL_MS = 30;

/** Built once for each version of the catalogue. */
const getSearchIndex = memoize((catalogue: Catalogue) => createSearchIndex(catalogue.exercises));

export function useExerciseSearch(catalogue: Catalogue): ExerciseSearch {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ExerciseFilters>({});

  // Indexes between frames, ahead of the first keystroke.
  useEffect(() => {
    const timer = setInterval(() => {
      if (extendSearchIndex(getSearchIndex(catalogue))) clearInterval(timer);
    }, INDEXING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [catalogue]);

  const matches =
    query === '' ? catalogue.exercises : searchExercises(getSearchIndex(catalogue), query);
  return {
    query,
    filters,
    results: filterExercises(matches, filters),
    setQuery,
    setFilters,
  };
}
