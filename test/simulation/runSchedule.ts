import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { ApiClient } from '@/core/api/ApiClient';
import { AuthController } from '@/core/auth/AuthController';
import type { SyncRecord } from '@/domain/records';

import { createTestServices } from '../createTestServices';
import { FakeServer } from '../fakes/FakeServer';
import { createSampleRecord, RECORD_TYPES } from '../sampleRecords';
import { createRandom, type Random } from './random';
import { type Account, SimulatedPhone } from './SimulatedPhone';
import { getRecordKey, WriteLog } from './WriteLog';

const STEP_COUNT = 36;
const DATES = ['2019-02-28', '2026-06-12', new Date().toISOString().slice(0, 10)];

function createAccount(apiUrl: string, random: Random): Account {
  const body = { email: `simulation-${randomUUID()}@ritu.test`, code: '000000' };
  // Few distinct records make conflicts frequent.
  const targets = Array.from(
    { length: 5 },
    () => [random.pickItem(RECORD_TYPES), random.pickItem(DATES)] as const,
  );
  let marker = 0;
  return {
    apiUrl,
    writeLog: new WriteLog(),
    delayedRequests: [],
    signIn: () => new ApiClient({ apiUrl }).request('post', '/auth/verify', { body }),
    createChange: (phoneRandom) => createSampleRecord(...phoneRandom.pickItem(targets), ++marker),
  };
}

async function runStep(random: Random, phones: SimulatedPhone[], account: Account) {
  const phone = random.pickItem(phones);
  if (random.hasChance(0.45)) await phone.editRecord();
  else if (random.hasChance(0.5)) await phone.synchronize();
  else {
    await random.pickItem<() => unknown>([
      () => Promise.all(phones.map((eachPhone) => eachPhone.synchronize())),
      () => account.delayedRequests.shift()?.(),
      () => phone.importRecord(),
      () => phone.killApp(),
      () => phone.changeClock(),
      () => phone.signOutAndIn(),
    ])();
  }
}

/** Each phone starts the app after the deletion and must end with empty stores. */
async function verifyAccountDeletion(api: ApiClient, apiUrl: string, phones: SimulatedPhone[]) {
  await api.request('delete', '/account');
  for (const { keyValueStore, secureStore, session } of phones) {
    await secureStore.setItem('ritu.session', JSON.stringify(session));
    const services = { ...createTestServices(new FakeServer()), apiUrl, httpAdapter: undefined };
    const auth = new AuthController({ ...services, keyValueStore, secureStore });
    const signedOut = new Promise<void>((resolve) =>
      auth.changes.subscribe(() => auth.getState().status !== 'signedIn' && resolve()),
    );
    await auth.restoreSession();
    await signedOut;
    assert.deepEqual(
      [...keyValueStore.values.keys(), ...secureStore.values.keys()],
      ['ritu.key.guest'],
    );
  }
}

/** Runs the schedule that `seed` determines. Rejects if a write is lost or the phones diverge. */
export async function runSchedule(apiUrl: string, seed: number) {
  const random = createRandom(`schedule ${seed}`);
  const account = createAccount(apiUrl, random);
  const phones: SimulatedPhone[] = [];
  for (const name of ['A', 'B', 'C']) {
    phones.push(
      new SimulatedPhone(
        name,
        createRandom(`phone ${name} ${seed}`),
        account,
        await account.signIn(),
      ),
    );
  }
  for (let step = 0; step < STEP_COUNT; step++) await runStep(random, phones, account);

  for (const phone of phones) phone.areFaultsEnabled = false;
  for (const deliverRequest of account.delayedRequests) await deliverRequest();
  for (const phone of [...phones, ...phones]) await phone.synchronize();

  const api = new ApiClient({ apiUrl }, { token: phones[0].session.token, onUnauthorized() {} });
  const { records } = await api.request('get', '/sync', { query: { since: 0 } });
  const serverRecords = new Map(
    (records as SyncRecord[]).map((record) => [getRecordKey(record), record]),
  );
  account.writeLog.verify(serverRecords);
  for (const phone of phones) {
    phone.killApp();
    assert.equal(await phone.countUnsentEntries(), 0, 'An entry is still queued or has failed');
    assert.deepEqual(await phone.listRecords(), serverRecords, 'A phone differs from the server');
  }
  if (random.hasChance(0.2)) await verifyAccountDeletion(api, apiUrl, phones);
}
