import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { hasStatus } from '@/core/api/ApiError';
import { PERSISTED_QUERY_OPTIONS } from '@/core/api/queryCache';
import { useMember } from '@/core/auth/MemberProvider';
import { findByBarcode, getBarcodeKey } from '@/domain/food/barcodes';
import { toFood } from '@/domain/food/library';
import type { Food } from '@/domain/food/types';

const STALE_TIME_MS = 7 * 24 * 60 * 60_000;
const TIMEOUT_MS = 8000;

/** Looks in her custom foods, the cache and then the catalogue. An unknown code gives null. */
export function useBarcodeLookup(): UseMutationResult<Food | null, Error, string> {
  const { api, records } = useMember();
  const queryClient = useQueryClient();

  async function findFood(code: string): Promise<Food | null> {
    const customFood = findByBarcode((await records.list('food')).map(toFood), code);
    if (customFood) return customFood;

    const queryKey = ['food', 'barcode', getBarcodeKey(code)];
    const food = await queryClient
      .fetchQuery<Food>({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey,
        queryFn: () =>
          api.request('get', '/food/barcode/{code}', { path: { code }, timeoutMs: TIMEOUT_MS }),
        staleTime: STALE_TIME_MS,
      })
      .catch((error) => {
        if (hasStatus(error, 404)) return null;
        return queryClient.getQueryData<Food>(queryKey) ?? Promise.reject(error);
      });
    // A cached custom food would outlive its deletion.
    if (!food || food.source === 'member') queryClient.removeQueries({ queryKey });
    return food;
  }

  return useMutation({ mutationFn: findFood });
}
