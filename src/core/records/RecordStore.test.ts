import { createDeletion } from '@/domain/records';

import { openStores } from '../../../test/openStores';
import { createSampleRecord } from '../../../test/sampleRecords';

const JUNE = { start: '2026-06-01', end: '2026-06-30' };
const createWaterLog = (date: string, ml = 250) => createSampleRecord('waterLog', date, ml);

test('the same day in two years has separate records', async () => {
  const { records } = await openStores();
  await records.save([createWaterLog('2025-11-05', 100), createWaterLog('2026-11-05', 200)]);

  const logs = await records.list('waterLog', { start: '2026-11-05', end: '2026-11-05' });

  expect(logs.map((log) => log.data.ml)).toEqual([200]);
});

test('records are listed by date', async () => {
  const { records } = await openStores();
  await records.save(
    ['2026-07-01', '2026-06-20', '2026-06-03'].map((date) => createWaterLog(date)),
  );

  const logs = await records.list('waterLog');

  expect(logs.map((log) => log.date)).toEqual(['2026-06-03', '2026-06-20', '2026-07-01']);
});

test('listing one month reads no other month', async () => {
  const { services, records } = await openStores();
  await records.save([createWaterLog('2020-01-01'), createWaterLog('2026-06-12')]);
  const reopened = await openStores(services);
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');

  await reopened.records.list('waterLog', JUNE);

  expect(getItem.mock.calls).toEqual([[expect.stringContaining('waterLog/2026-06')]]);
});

test('a snapshot keeps its identity when another month changes', async () => {
  const { records } = await openStores();
  await records.save([createWaterLog('2026-06-12')]);
  const snapshot = records.getSnapshot('waterLog', JUNE);

  await records.save([createWaterLog('2026-07-01')]);

  expect(records.getSnapshot('waterLog', JUNE)).toBe(snapshot);
});

test('the changes that save returns undo it', async () => {
  const { records } = await openStores();
  await records.save([createWaterLog('2026-06-12', 100)]);
  const inverseChanges = await records.save([
    createWaterLog('2026-06-12', 200),
    createWaterLog('2026-06-13'),
  ]);

  await records.save(inverseChanges);

  expect((await records.list('waterLog')).map((log) => log.data.ml)).toEqual([100]);
});

test('an edit is stamped after the previous one when the clock has moved back', async () => {
  const { services, records } = await openStores();
  services.clock.set('2027-05-04T10:00:00Z');
  await records.save([createWaterLog('2026-06-12')]);
  services.clock.set('2027-05-04T09:00:00Z');

  await records.save([createWaterLog('2026-06-12')]);

  expect((await records.list('waterLog'))[0].updatedAt).toBe('2027-05-04T10:00:00.001Z');
});

test('concurrent saves to one month are all kept', async () => {
  const { services, records } = await openStores();

  await Promise.all(
    ['2026-06-01', '2026-06-02', '2026-06-03'].map((date) => records.save([createWaterLog(date)])),
  );

  expect(await (await openStores(services)).records.list('waterLog')).toHaveLength(3);
});

test('an import does not bring back a deleted record', async () => {
  const { records } = await openStores();
  await records.save([createDeletion(createWaterLog('2026-06-12'))]);

  await records.importRecords([createWaterLog('2026-06-12')]);

  expect(await records.list('waterLog')).toEqual([]);
});
