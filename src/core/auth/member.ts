import type { QueryClient } from '@tanstack/react-query';

import { ApiClient } from '../api/ApiClient';
import type { ApiError } from '../api/ApiError';
import { openQueryCache } from '../api/queryCache';
import { RecordStore } from '../records/RecordStore';
import type { Services } from '../services/services';
import { EncryptedStore } from '../storage/EncryptedStore';
import { SyncEngine } from '../sync/SyncEngine';
import { SyncQueue } from '../sync/SyncQueue';
import { SyncScheduler } from '../sync/SyncScheduler';

export interface Session {
  userId: string;
  token: string;
}

/** Everything that belongs to the signed-in member. Nothing in it is shared with another. */
export interface Member {
  userId: string;
  api: ApiClient;
  storage: EncryptedStore;
  records: RecordStore;
  sync: SyncScheduler;
  queryClient: QueryClient;
  close(): void;
}

export async function openMember(
  services: Services,
  { userId, token }: Session,
  onUnauthorized: (error: ApiError) => void,
): Promise<Member> {
  const { clock, network } = services;
  const api = new ApiClient(services, { token, onUnauthorized });
  const storage = await EncryptedStore.open(services, userId);
  const records = new RecordStore(storage, clock);
  const queue = new SyncQueue(records);
  const sync = new SyncScheduler(
    await SyncEngine.open({ api, queue, storage, clock }),
    queue,
    clock,
  );
  const queryCache = await openQueryCache(storage);

  records.edits.subscribe(() => void sync.requestSync());
  storage.quarantines.subscribe(() => void sync.requestSync());
  const unsubscribeFromNetwork = network.subscribe((isOnline) => sync.setOnline(isOnline));

  return {
    userId,
    api,
    storage,
    records,
    sync,
    queryClient: queryCache.queryClient,
    close() {
      unsubscribeFromNetwork();
      sync.stop();
      queryCache.close();
      storage.close();
    },
  };
}
