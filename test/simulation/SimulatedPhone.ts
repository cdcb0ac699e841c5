import { ApiClient } from '@/core/api/ApiClient';
import { ApiError } from '@/core/api/ApiError';
import type { Session } from '@/core/auth/member';
import { getPartitionName } from '@/core/records/partitionNames';
import { RecordStore } from '@/core/records/RecordStore';
import { EncryptedStore } from '@/core/storage/EncryptedStore';
import { SyncEngine } from '@/core/sync/SyncEngine';
import { SyncQueue } from '@/core/sync/SyncQueue';
import type { RecordChange, SyncRecord } from '@/domain/records';

import { createMemoryStore } from '../fakes/memoryStore';
import { nodeCryptography } from '../fakes/nodeCryptography';
import { createFaultyAdapter, createFaultyStore, InjectedFault, type AppProcess } from './faults';
import type { Random } from './random';
import { getRecordKey, type WriteLog } from './WriteLog';

const CLOCK_SKEWS_MS = [0, 0, 30_000, -30_000, 3_600_000, -3_600_000];

export interface Account {
  apiUrl: string;
  writeLog: WriteLog;
  /** Duplicated requests that are still to be delivered. */
  delayedRequests: (() => Promise<unknown>)[];
  signIn(): Promise<Session>;
  createChange(random: Random): RecordChange;
}

/** The app's real store and sync code on a faulty disk, network and clock. */
export class SimulatedPhone {
  areFaultsEnabled = true;
  readonly keyValueStore = createMemoryStore();
  readonly secureStore = createMemoryStore();
  private clockSkewMs = 0;
  private app: Awaited<ReturnType<SimulatedPhone['startApp']>> | undefined;

  constructor(
    private readonly name: string,
    private readonly random: Random,
    private readonly account: Account,
    public session: Session,
  ) {
    this.changeClock();
  }

  changeClock() {
    this.clockSkewMs = this.random.pickItem(CLOCK_SKEWS_MS);
  }

  killApp() {
    this.app = undefined;
  }

  editRecord() {
    const change = this.account.createChange(this.random);
    const isDeletion = this.random.hasChance(0.25);
    return this.writeRecord(change, (records) =>
      records.save([isDeletion ? { ...change, data: null } : change]),
    );
  }

  importRecord() {
    const change = this.account.createChange(this.random);
    return this.writeRecord(change, (records) => records.importRecords([change]));
  }

  /** Resolves to whether the sync completed. */
  async synchronize() {
    const { engine } = await this.getApp();
    try {
      await engine.synchronize();
      return true;
    } catch (error) {
      const isExpected = error instanceof InjectedFault || error instanceof ApiError;
      if (!isExpected || !this.areFaultsEnabled) throw error;
      if (error instanceof ApiError && error.status === 401) await this.signInAgain();
      return false;
    }
  }

  /** Signs out as the app lets her without a warning: only when nothing is unsent. */
  async signOutAndIn() {
    if (!(await this.synchronize()) || (await this.countUnsentEntries()) > 0) return;
    await (await this.getApp()).storage.destroy();
    await this.signInAgain();
  }

  async countUnsentEntries() {
    return (await (await this.getApp()).queue.listEntries()).length;
  }

  async listRecords() {
    const records = new Map<string, SyncRecord>();
    for await (const partition of (await this.getApp()).records.iterateAll()) {
      for (const record of partition) records.set(getRecordKey(record), record);
    }
    return records;
  }

  private async signInAgain() {
    this.killApp();
    this.session = await this.account.signIn();
  }

  private async writeRecord(
    change: RecordChange,
    write: (records: RecordStore) => Promise<unknown>,
  ) {
    // An edit during a sync must use that sync's process even if it is killed, and not a new one.
    const { records } = this.app ?? (await this.getApp());
    const readRecord = async () =>
      (await records.partitions.load(getPartitionName(change))).get(change.id)?.record;
    const previousRecord = await readRecord();
    try {
      await write(records);
    } catch (error) {
      if (error instanceof InjectedFault) return;
      throw error;
    }
    const record = (await readRecord())!;
    if (record !== previousRecord) {
      this.account.writeLog.addWrite(this.name, record, previousRecord);
    }
  }

  private async getApp() {
    if (!this.app || this.app.appProcess.isKilled) this.app = await this.startApp();
    return this.app;
  }

  private async startApp() {
    const { random, account, name } = this;
    const appProcess: AppProcess = {
      isKilled: false,
      hasFault: (probability) => this.areFaultsEnabled && random.hasChance(probability),
    };
    const httpAdapter = createFaultyAdapter({
      appProcess,
      random,
      onSend: ({ data }) =>
        account.writeLog.addSentRecords(name, data ? JSON.parse(data).records : []),
      onInFlight: () => this.editRecord(),
      onDuplicate: (deliver) => account.delayedRequests.push(deliver),
    });
    const api = new ApiClient(
      { apiUrl: account.apiUrl, httpAdapter },
      { token: this.session.token, onUnauthorized() {} },
    );
    const clock = { now: () => new Date(Date.now() + this.clockSkewMs) };
    const keyValueStore = createFaultyStore(this.keyValueStore, appProcess);
    const services = {
      keyValueStore,
      secureStore: this.secureStore,
      cryptography: nodeCryptography,
    };
    const storage = await EncryptedStore.open(services, this.session.userId);
    const records = new RecordStore(storage, clock);
    const queue = new SyncQueue(records);
    return {
      appProcess,
      storage,
      records,
      queue,
      engine: await SyncEngine.open({ api, queue, storage, clock }),
    };
  }
}
