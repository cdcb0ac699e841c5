import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import {
  readCatalogue,
  type StoredCatalogue,
  writeCatalogue,
} from '@/core/exercises/catalogueStorage';
import { useServices } from '@/core/services/ServicesProvider';
import { type Catalogue, createCatalogue } from '@/domain/exercises/catalogue';

import { useSyncStatus } from '../useSyncStatus';

export interface CatalogueState {
  catalogue: Catalogue | undefined;
  /** Why `catalogue` is undefined. */
  status: 'loading' | 'offline' | 'failed';
  retry: () => void;
}

interface CachedCatalogue {
  etag: string | null;
  catalogue: Catalogue;
}

const STORED_QUERY_KEY = ['exercises', 'stored'];
const REVALIDATION_INTERVAL_MS = 60 * 60_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

function indexCatalogue(stored: StoredCatalogue | null): CachedCatalogue | null {
  return stored && { etag: stored.etag, catalogue: createCatalogue(stored.exercises) };
}

/** The catalogue on this phone. It is revalidated with its ETag at most once an hour. */
export function useCatalogue(): CatalogueState {
  const { api } = useMember();
  const { keyValueStore, cryptography } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useSyncStatus('isOnline');

  const { data: cached } = useQuery({
    queryKey: STORED_QUERY_KEY,
    queryFn: async () => indexCatalogue(await readCatalogue(keyValueStore)),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  async function downloadCatalogue(): Promise<null> {
    const etag = queryClient.getQueryData<CachedCatalogue | null>(STORED_QUERY_KEY)?.etag;
    const response = await api.getIfModified('/exercises', etag, DOWNLOAD_TIMEOUT_MS);
    if (!response) return null;
    const stored = { etag: response.etag, exercises: response.body.exercises };
    queryClient.setQueryData(STORED_QUERY_KEY, indexCatalogue(stored));
    await writeCatalogue(keyValueStore, stored, cryptography.createUuid());
    return null;
  }

  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['exercises', 'download'],
    queryFn: downloadCatalogue,
    enabled: cached !== undefined && isOnline,
    staleTime: REVALIDATION_INTERVAL_MS,
    gcTime: Infinity,
    retryOnMount: false,
  });

  function getStatus(): CatalogueState['status'] {
    if (cached !== null || isFetching) return 'loading';
    if (!isOnline) return 'offline';
    return isError ? 'failed' : 'loading';
  }

  return { catalogue: cached?.catalogue, status: getStatus(), retry: () => void refetch() };
}
