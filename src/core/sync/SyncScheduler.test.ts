import { createTestServices } from '../../../test/createTestServices';
import { FakeProblem, FakeServer } from '../../../test/fakes/FakeServer';
import { openStores } from '../../../test/openStores';
import { createSampleRecord } from '../../../test/sampleRecords';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => jest.useFakeTimers());

async function createFailingScheduler() {
  const server = new FakeServer();
  server.setHandler('GET /sync', () => {
    throw new FakeProblem(503, 'temporary');
  });
  const { services, engine, queue } = await openStores(createTestServices(server));
  return { server, scheduler: new SyncScheduler(engine, queue, services.clock) };
}

test('retries back off exponentially', async () => {
  const { server, scheduler } = await createFailingScheduler();
  await scheduler.requestSync();

  await jest.advanceTimersByTimeAsync(62_500);

  // Five delays take 31 to 62 s; six take at least 63 s.
  expect(server.requests).toHaveLength(6);
});

test('nothing is sent while offline', async () => {
  const { server, scheduler } = await createFailingScheduler();

  scheduler.setOnline(false);
  await scheduler.requestSync();

  expect(server.requests).toEqual([]);
});

test('a stopped scheduler does not retry', async () => {
  const { server, scheduler } = await createFailingScheduler();
  await scheduler.requestSync();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.requests).toHaveLength(1);
});

test('a save is counted as queued while a request is still in flight', async () => {
  const server = new FakeServer();
  server.setHandler('GET /sync', () => new Promise(() => {}));
  const { services, engine, queue, records } = await openStores(createTestServices(server));
  const scheduler = new SyncScheduler(engine, queue, services.clock);
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  await records.save([createSampleRecord('waterLog', '2026-06-12', 250)]);
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(scheduler.getStatus().queuedCount).toBe(1);
});
