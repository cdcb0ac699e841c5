import { ApiClient } from '@/core/api/ApiClient';
import { RecordStore } from '@/core/records/RecordStore';
import { EncryptedStore } from '@/core/storage/EncryptedStore';
import { SyncEngine } from '@/core/sync/SyncEngine';
import { SyncQueue } from '@/core/sync/SyncQueue';

import { createTestServices } from './createTestServices';
import { FakeServer, USER_ID } from './fakes/FakeServer';

/** Opens a member's stores as the app does at start, but syncs only when the test asks. */
export async function openStores(services = createTestServices(new FakeServer())) {
  const { clock } = services;
  const storage = await EncryptedStore.open(services, USER_ID);
  const records = new RecordStore(storage, clock);
  const queue = new SyncQueue(records);
  const engine = await SyncEngine.open({ api: new ApiClient(services), queue, storage, clock });
  return { services, storage, records, queue, engine };
}
