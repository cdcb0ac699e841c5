import { createTestServices } from '../../../test/createTestServices';
import { FakeProblem, FakeServer, USER_ID } from '../../../test/fakes/FakeServer';
import { openStores } from '../../../test/openStores';
import { createSampleRecord } from '../../../test/sampleRecords';

const createWaterLog = (date: string, ml = 250) => createSampleRecord('waterLog', date, ml);

async function openPhone(server = new FakeServer()) {
  return { server, ...(await openStores(createTestServices(server))) };
}

test('logs made offline on two phones add up on both', async () => {
  const first = await openPhone();
  const second = await openPhone(first.server);
  await first.records.save([{ ...createWaterLog('2026-06-12', 500), id: 'first' }]);
  await second.records.save([{ ...createWaterLog('2026-06-12', 250), id: 'second' }]);

  for (const phone of [first, second, first]) await phone.engine.synchronize();

  expect(await first.records.list('waterLog')).toHaveLength(2);
  expect(await second.records.list('waterLog')).toHaveLength(2);
});

test('edits are pushed in the order in which they were made', async () => {
  const { server, records, engine } = await openPhone();
  const dates = ['2026-06-12', '2020-01-01', '2026-06-01'];
  for (const date of dates) await records.save([createWaterLog(date)]);

  await engine.synchronize();

  expect(server.listRecords('waterLog').map((log) => log.date)).toEqual(dates);
});

test.each([408, 429, 500, 503])('status %i leaves the entry queued', async (status) => {
  const { server, records, queue, engine } = await openPhone();
  await records.save([createWaterLog('2026-06-12')]);
  server.setHandler('POST /records/batch', () => {
    throw new FakeProblem(status, 'temporary');
  });

  await expect(engine.synchronize()).rejects.toMatchObject({ status });

  expect((await queue.listEntries()).map((entry) => entry.pending.failure)).toEqual([undefined]);
});

test('a batch that is refused whole fails only the entry at fault', async () => {
  const { server, records, queue, engine } = await openPhone();
  await records.save([
    createWaterLog('2026-06-01'),
    createWaterLog('2026-06-02', 13),
    createWaterLog('2026-06-03'),
  ]);
  const storeBatch = server.setHandler('POST /records/batch', (request) => {
    if (JSON.stringify(request.body).includes('"ml":13')) throw new FakeProblem(413, 'too_large');
    return storeBatch(request);
  });

  await engine.synchronize();

  expect((await queue.listEntries()).map((entry) => entry.record.date)).toEqual(['2026-06-02']);
});

test('a second clock_skew refusal fails the entry', async () => {
  const { server, records, queue, engine } = await openPhone();
  await records.save([createWaterLog('2026-06-12')]);
  const problem = { code: 'clock_skew', detail: '', serverTime: '2027-01-01T00:00:00.000Z' };
  server.setHandler('POST /records/batch', () => ({ results: [{ status: 'rejected', problem }] }));

  await engine.synchronize();

  expect((await queue.listEntries())[0].pending.failure?.code).toBe('clock_skew');
});

test('discarding a failed edit restores the server’s copy', async () => {
  const { server, records, queue, engine } = await openPhone();
  server.addRecords([createWaterLog('2026-06-12', 100)]);
  await records.save([createWaterLog('2026-06-12', 200)]);

  await engine.discardFailedEntry((await queue.listEntries())[0]);

  expect((await records.list('waterLog'))[0].data.ml).toBe(100);
});

test('a new phone has its recent records before the history arrives', async () => {
  const { server, engine } = await openPhone();
  const pull = server.setHandler('GET /sync', (request) => {
    if (!request.query.minDate) throw new FakeProblem(503, 'temporary');
    return pull(request);
  });

  await expect(engine.synchronize()).rejects.toThrow();

  expect(engine.getState()).toMatchObject({ hasRecentRecords: true, cursor: 0 });
});

test('after a first sync with no edits, a restart reads no month to find the queue', async () => {
  const { server, services, engine } = await openPhone();
  server.addRecords([createWaterLog('2020-01-01')]);
  await engine.synchronize();
  const { queue } = await openStores(services);
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');

  await queue.listEntries();

  expect(getItem.mock.calls).toEqual([[expect.stringContaining('pendingIndex')]]);
});

test('after a backup is restored, the phone uploads what it lacks', async () => {
  const { server, records, engine } = await openPhone();
  await records.save([createWaterLog('2026-06-12')]);
  await engine.synchronize();
  server.deleteAllRecords();
  server.generation = 'restored';

  await engine.synchronize();

  expect(server.listRecords('waterLog')).toHaveLength(1);
});

describe('with an unreadable month', () => {
  async function reopenWithUnreadableMonth() {
    const { services, records, engine } = await openPhone();
    await records.save([createWaterLog('2026-06-12')]);
    await engine.synchronize();
    services.keyValueStore.values.set(`ritu/${USER_ID}/records/waterLog/2026-06`, '1:AAAA');
    const phone = await openStores(services);
    await phone.records.list('waterLog');
    await phone.engine.synchronize();
    return phone;
  }

  test('its records are pulled again', async () => {
    const { records } = await reopenWithUnreadableMonth();

    expect(await records.list('waterLog')).toHaveLength(1);
  });

  test('the member is told', async () => {
    const { engine } = await reopenWithUnreadableMonth();

    expect(engine.getState().hasDataLossNotice).toBe(true);
  });
});

test('queued entries upload even if the pending index is unreadable', async () => {
  const { server, services, records } = await openPhone();
  await records.save([createWaterLog('2020-01-01')]);
  services.keyValueStore.values.set(`ritu/${USER_ID}/pendingIndex`, '1:AAAA');

  await (await openStores(services)).engine.synchronize();

  expect(server.listRecords('waterLog')).toHaveLength(1);
});
