import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import type { Services } from '@/core/services/services';
import { useServices } from '@/core/services/ServicesProvider';
import type { Exercise } from '@/domain/exercises/catalogue';

import { useSyncStatus } from '../useSyncStatus';

function createClipQuery(
  { apiUrl, clipCache }: Services,
  { animationUrl }: Exercise,
): UseQueryOptions<string> {
  return {
    queryKey: ['clip', animationUrl],
    queryFn: () => clipCache.loadClip(apiUrl + animationUrl),
    staleTime: Infinity,
    gcTime: 60 * 60_000,
  };
}

/** The local URI of the exercise's clip. It fails offline unless the clip is cached. */
export function useClip(exercise: Exercise): UseQueryResult<string> {
  return useQuery(createClipQuery(useServices(), exercise));
}

/** Caches the clips and posters of `exercises` whenever the phone is online. */
export function useClipPrefetch(exercises: readonly Exercise[]): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useSyncStatus('isOnline');
  useEffect(() => {
    if (!isOnline || exercises.length === 0) return;
    for (const exercise of exercises)
      void queryClient.prefetchQuery(createClipQuery(services, exercise));
    void Image.prefetch(exercises.map(({ posterUrl }) => services.apiUrl + posterUrl));
  }, [exercises, isOnline, queryClient, services]);
}
