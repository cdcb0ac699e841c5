import { hasChanges } from '@/domain/import/importPlan';
import { createDeletion, type RecordChange } from '@/domain/records';
import { findActivePlan } from '@/domain/workouts/plan';

import { createProfile, createProfileRecord } from '../../../test/createProfile';
import {
  createFlowSample,
  createHealthXml,
  createRituExport,
  createWaterSample,
  createWeightSample,
  NUTRITION_CSV,
} from '../../../test/fixtures/imports';
import { openStores } from '../../../test/openStores';
import { IMPORT_DATE, readImport } from '../../../test/readImport';
import { createSampleRecord, RECORD_TYPES } from '../../../test/sampleRecords';
import type { RecordStore } from '../records/RecordStore';
import { applyImportPlan, loadImportPlan } from './importRunner';

const DATE = '2026-02-03';
const HEALTH_XML = createHealthXml(
  createFlowSample(DATE),
  createWaterSample(DATE, 900),
  createWeightSample(`${DATE} 07:00:00`, 61),
);

async function openAccount(...changes: RecordChange[]) {
  const { records } = await openStores();
  await records.save([createProfileRecord(), ...changes]);
  return records;
}

async function loadPlan(store: RecordStore, content: string) {
  return loadImportPlan(store, await readImport(content), IMPORT_DATE);
}

async function importFile(store: RecordStore, content: string, options = {}) {
  const plan = await loadPlan(store, content);
  await applyImportPlan(store, plan, {
    restoresSettings: false,
    reportProgress: async () => {},
    ...options,
  });
  return plan;
}

async function getProfile(store: RecordStore) {
  return (await store.list('profile'))[0]!.data;
}

test('importing twice changes nothing', async () => {
  const store = await openAccount();
  await importFile(store, HEALTH_XML);
  expect(hasChanges(await loadPlan(store, HEALTH_XML))).toBe(false);
});

test('an interrupted import is completed by running it again', async () => {
  const store = await openAccount();
  const reportProgress = async (progress: number) => {
    if (progress > 0.5) throw new Error('interrupted');
  };
  await expect(importFile(store, HEALTH_XML, { reportProgress })).rejects.toThrow('interrupted');
  const { additions, skipCounts } = await importFile(store, HEALTH_XML);
  expect([additions.length, skipCounts.existing]).toEqual([1, 2]);
});

test('a day that she logged is not overwritten', async () => {
  const cycleDay = createSampleRecord('cycleDay', DATE, 1);
  const store = await openAccount(cycleDay);
  await importFile(store, HEALTH_XML);
  expect(await store.list('cycleDay')).toMatchObject([cycleDay]);
});

test('a day that she deleted does not return', async () => {
  const store = await openAccount(createDeletion(createSampleRecord('cycleDay', DATE, 1)));
  expect((await importFile(store, HEALTH_XML)).skipCounts).toEqual({ deleted: 1 });
  expect(await store.list('cycleDay')).toEqual([]);
});

test.each([
  ['waterLog', HEALTH_XML],
  ['foodLog', NUTRITION_CSV],
] as const)('a total is not added to a date with a %s', async (type, content) => {
  const log = createSampleRecord(type, DATE, 250);
  const store = await openAccount(log);
  await importFile(store, content);
  expect(await store.list(type, { start: DATE, end: DATE })).toMatchObject([log]);
});

test('the profile follows an imported weight that is the latest', async () => {
  const store = await openAccount();
  await importFile(store, HEALTH_XML);
  expect((await getProfile(store)).weightKg).toBe(61);
});

test('the profile ignores an imported weight that is not the latest', async () => {
  const store = await openAccount(createSampleRecord('weightEntry', IMPORT_DATE, 1));
  await importFile(store, HEALTH_XML);
  expect(await getProfile(store)).toEqual(createProfile());
});

describe('Ritu’s export', () => {
  function createPlanRecords(id: string, createdAt: string, marker: number) {
    const plan = createSampleRecord('workoutPlan', DATE, marker);
    const day = createSampleRecord('planDay', IMPORT_DATE, marker);
    return [
      { ...plan, id, data: { ...plan.data, createdAt } },
      { ...day, id: `${id}:${IMPORT_DATE}`, data: { ...day.data, planId: id } },
    ] as RecordChange[];
  }
  const firstPlanRecords = createPlanRecords('first', createProfile().disclaimerAcceptedAt, 1);
  const exportPlan = (id: string) =>
    createRituExport(createPlanRecords(id, '2020-01-01T00:00:00.000Z', 2));

  test.each(RECORD_TYPES)('a %s is imported unchanged', async (type) => {
    const record = createSampleRecord(type, DATE, 7);
    const { records } = await openStores();
    await importFile(records, createRituExport([record]));
    expect(await records.list(type)).toMatchObject([record]);
  });

  test('a log is added beside her other logs of that date', async () => {
    const log = createSampleRecord('waterLog', DATE, 250);
    const store = await openAccount(log);
    await importFile(store, createRituExport([{ ...log, id: 'other' }]));
    expect(await store.list('waterLog')).toHaveLength(2);
  });

  test.each([
    [false, createProfile().diet],
    [true, 'vegan'],
  ])('with restoresSettings %s, the diet is %s', async (restoresSettings, diet) => {
    const store = await openAccount();
    await importFile(store, createRituExport([createProfileRecord({ diet: 'vegan' })]), {
      restoresSettings,
    });
    expect((await getProfile(store)).diet).toBe(diet);
  });

  test.each(['older', 'first'])('the plan "%s" replaces an unused first plan', async (id) => {
    const store = await openAccount();
    await store.importRecords(firstPlanRecords);
    await importFile(store, exportPlan(id));
    expect(await store.list('workoutPlan')).toMatchObject([{ id }]);
    expect(await store.list('planDay')).toMatchObject([{ data: { title: 'Day 2' } }]);
  });

  test('its plan is archived if she has used her current one', async () => {
    const store = await openAccount(...firstPlanRecords);
    await importFile(store, exportPlan('older'));
    expect(findActivePlan(await store.list('workoutPlan'))?.id).toBe('first');
    expect(await store.list('planDay')).toMatchObject([{ data: { planId: 'first' } }]);
  });
});
