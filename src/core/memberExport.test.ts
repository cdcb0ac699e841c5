import { TZDate } from '@date-fns/tz';
import { sumBy } from 'es-toolkit';

import { toLocalDate } from '@/domain/dates';
import { createFoodLogChanges, createQuickPortion } from '@/domain/food/foodLogs';
import type { RecordChange } from '@/domain/records';

import { createTestServices } from '../../test/createTestServices';
import { FakeServer } from '../../test/fakes/FakeServer';
import { createFood, createFoodLog, createPortionLog } from '../../test/fixtures/food';
import { openStores } from '../../test/openStores';
import { IMPORT_DATE, readImport } from '../../test/readImport';
import { ApiClient } from './api/ApiClient';
import { applyImportPlan, loadImportPlan } from './import/importRunner';
import { createMemberExport } from './memberExport';

/** Saves `changes` on one phone and syncs them to a second phone, which is returned. */
async function syncToSecondPhone(changes: RecordChange[]) {
  const server = new FakeServer();
  server.setHandler('GET /export', () => ({ records: server.listRecords('foodLog') }));
  const firstPhone = await openStores(createTestServices(server));
  const secondPhone = await openStores(createTestServices(server));
  await firstPhone.records.save(changes);
  await firstPhone.engine.synchronize();
  await secondPhone.engine.synchronize();
  return secondPhone;
}

async function exportJson({ services, records }: Awaited<ReturnType<typeof openStores>>) {
  const api = new ApiClient(services);
  const { chunks } = await createMemberExport({ api, records }, services.clock.now());
  return [...chunks].join('');
}

describe.each([
  ['Europe/Berlin', '2027-06-12T00:30:00+02:00'],
  ['America/Los_Angeles', '2027-06-12T23:30:00-07:00'],
  ['Asia/Kolkata', '2027-06-12T01:00:00+05:30'],
])('lunch that is logged in %s at %s', (timeZone, instant) => {
  const now = new TZDate(instant, timeZone);
  const changes = createFoodLogChanges(
    [createQuickPortion(500)],
    { date: toLocalDate(now), meal: 'lunch', method: 'quick' },
    { now, createId: () => 'lunch' },
  );

  test('is listed for 12 June on a second phone', async () => {
    const { records } = await syncToSecondPhone(changes);

    const logs = await records.list('foodLog', { start: '2027-06-12', end: '2027-06-12' });

    expect(logs).toMatchObject([{ id: 'lunch' }]);
  });

  test('is dated 12 June in the export', async () => {
    const json = await exportJson(await syncToSecondPhone(changes));

    expect(JSON.parse(json).records).toMatchObject([{ id: 'lunch', date: '2027-06-12' }]);
  });
});

test('an exported catalogue entry and quick add import as 2 entries of 430 kcal', async () => {
  const phone = await syncToSecondPhone([
    createFoodLog('2027-05-03', 'lunch', createFood('Dal', 120), 150),
    createPortionLog('2027-05-03', 'snack', createQuickPortion(250)),
  ]);
  const { records } = await openStores();

  const plan = await loadImportPlan(
    records,
    await readImport(await exportJson(phone)),
    IMPORT_DATE,
  );
  await applyImportPlan(records, plan, { restoresSettings: false, reportProgress: async () => {} });

  const logs = await records.list('foodLog');
  expect(logs).toHaveLength(2);
  expect(sumBy(logs, (log) => log.data.kcal)).toBe(430);
});
