import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { isConnectionError } from '@/core/api/ApiError';
import { PERSISTED_QUERY_OPTIONS } from '@/core/api/queryCache';
import { useMember } from '@/core/auth/MemberProvider';
import { addCachedSearch, type CachedSearch, findCachedFoods } from '@/domain/food/searchCache';
import type { Food } from '@/domain/food/types';

import { useProfile } from '../useProfile';
import { useSyncStatus } from '../useSyncStatus';

const DEBOUNCE_MS = 200;
const TIMEOUT_MS = 8000;
const STALE_TIME_MS = 5 * 60_000;
const CACHE_QUERY_KEY = ['food', 'cachedSearches'];

export interface CatalogueSearch {
  foods: readonly Food[];
  status: 'ready' | 'loading' | 'offline' | 'failed';
  retry: () => void;
}

/** Searches the server's catalogue. Without an answer, it searches the results of earlier ones. */
export function useCatalogueSearch(query: string): CatalogueSearch {
  const { api } = useMember();
  const { diet } = useProfile();
  const isOnline = useSyncStatus('isOnline');
  const queryClient = useQueryClient();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const { data: cachedSearches = [] } = useQuery<CachedSearch[]>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: CACHE_QUERY_KEY,
    queryFn: skipToken,
  });
  const search = useQuery({
    queryKey: ['food', 'search', debouncedQuery, diet],
    queryFn: async ({ signal }) => {
      const { foods } = await api.request('get', '/food/search', {
        query: { query: debouncedQuery, diet },
        signal,
        timeoutMs: TIMEOUT_MS,
      });
      queryClient.setQueryData<CachedSearch[]>(CACHE_QUERY_KEY, (searches = []) =>
        foods.length > 0 ? addCachedSearch(searches, { query: debouncedQuery, foods }) : searches,
      );
      return foods;
    },
    enabled: debouncedQuery !== '' && isOnline,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
  const retry = (): void => void search.refetch();

  if (query === '') return { foods: [], status: 'ready', retry };
  if (!isOnline || search.isError) {
    const status = !isOnline || isConnectionError(search.error) ? 'offline' : 'failed';
    return { foods: findCachedFoods(cachedSearches, query), status, retry };
  }
  const isCurrent = query === debouncedQuery && search.isSuccess && !search.isPlaceholderData;
  if (isCurrent) return { foods: search.data, status: 'ready', retry };
  const previousFoods = debouncedQuery === '' ? undefined : search.data;
  return {
    foods: previousFoods ?? findCachedFoods(cachedSearches, query),
    status: 'loading',
    retry,
  };
}
