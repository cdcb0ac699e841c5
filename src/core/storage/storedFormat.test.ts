import { createTestServices } from '../../../test/createTestServices';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { createMemoryStore } from '../../../test/fakes/memoryStore';
import fixture from '../../../test/fixtures/phone-storage-v1.json';
import { openStores } from '../../../test/openStores';

/** The fixture is never regenerated: every later version must open it. */
function openVersion1Phone() {
  return openStores({
    ...createTestServices(new FakeServer()),
    keyValueStore: createMemoryStore(new Map(Object.entries(fixture.keyValueStore))),
    secureStore: createMemoryStore(new Map(Object.entries(fixture.secureStore))),
  });
}

test('every record of format version 1 opens whole', async () => {
  const { records } = await openVersion1Phone();

  const storedRecords = [];
  for await (const partition of records.iterateAll()) storedRecords.push(...partition);

  expect(storedRecords).toEqual(fixture.expectedRecords);
});

test('the unsent changes of format version 1 are still queued, in order', async () => {
  const { queue } = await openVersion1Phone();

  expect((await queue.listEntries()).map(({ record }) => record.id)).toEqual([
    'waterLog-2026-07-01',
    'foodLog-2026-07-01',
  ]);
});

test('the sync cursor of format version 1 is kept', async () => {
  const { engine } = await openVersion1Phone();

  expect(engine.getState()).toMatchObject({ cursor: 17, hasRecentRecords: true });
});
