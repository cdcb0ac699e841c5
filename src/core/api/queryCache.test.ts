import { notifyManager, QueryObserver } from '@tanstack/react-query';

import { createTestServices } from '../../../test/createTestServices';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { EncryptedStore } from '../storage/EncryptedStore';
import { openQueryCache } from './queryCache';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

test('a subscriber is notified of new data before any timer fires', async () => {
  const storage = await EncryptedStore.open(createTestServices(new FakeServer()), 'member');
  const { queryClient } = await openQueryCache(storage);
  const listener = jest.fn();
  const observer = new QueryObserver(queryClient, { queryKey: ['phase'], enabled: false });
  observer.subscribe(notifyManager.batchCalls(listener));

  queryClient.setQueryData(['phase'], 'rest');
  await new Promise(setImmediate);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ data: 'rest' }));
});
