import { chunk } from 'es-toolkit';

import { addDays, toLocalDate } from '@/domain/dates';
import type { SyncRecord } from '@/domain/records';

import type { ApiClient } from '../api/ApiClient';
import { hasStatus, isRejection } from '../api/ApiError';
import { Emitter } from '../Emitter';
import type { PendingEntry } from '../records/entries';
import type { Services } from '../services/services';
import type { EncryptedStore } from '../storage/EncryptedStore';
import type { PushResult, SyncQueue } from './SyncQueue';

const STATE_NAME = 'syncState';
const MAX_BATCH_SIZE = 500;
const RECENT_DAY_COUNT = 35;
const SYNC_TIMEOUT_MS = 30_000;

export interface SyncState {
  cursor: number;
  /** Identifies the server's database; it changes when a backup is restored. */
  generation: string | null;
  /** True once the undated and recent records have arrived. */
  hasRecentRecords: boolean;
  /** The number of quarantined values for which `cursor` has been reset. */
  quarantinedCount: number;
  /** True from a quarantine until the member dismisses its notice. */
  hasDataLossNotice: boolean;
}

const INITIAL_STATE: SyncState = {
  cursor: 0,
  generation: null,
  hasRecentRecords: false,
  quarantinedCount: 0,
  hasDataLossNotice: false,
};

interface Dependencies {
  api: ApiClient;
  queue: SyncQueue;
  storage: EncryptedStore;
  clock: Services['clock'];
}

/** The sync protocol. `SyncScheduler` decides when it runs. */
export class SyncEngine {
  readonly changes = new Emitter();

  private constructor(
    private readonly dependencies: Dependencies,
    private state: SyncState,
  ) {}

  static async open(dependencies: Dependencies): Promise<SyncEngine> {
    const state = await dependencies.storage.read<SyncState>(STATE_NAME);
    return new SyncEngine(dependencies, state ?? INITIAL_STATE);
  }

  getState(): SyncState {
    return this.state;
  }

  /** Pushes and pulls until both sides are current. Calls must not overlap. */
  async synchronize(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      await this.resetCursorAfterQuarantine();
      await this.pushQueue();
      if (!this.state.hasRecentRecords) await this.pullRecentRecords();
      hasMore = (await this.pullPage()) || this.hasNewQuarantine();
    }
  }

  async discardFailedEntry(entry: PendingEntry): Promise<void> {
    const { api, queue } = this.dependencies;
    const { type, id } = entry.record;
    const serverRecord = await api
      .request('get', '/records/{type}/{id}', { path: { type, id } })
      .catch((error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
      });
    await queue.discardFailedEntry(entry, serverRecord as SyncRecord | undefined);
  }

  dismissDataLossNotice(): Promise<void> {
    return this.updateState({ hasDataLossNotice: false });
  }

  /** Needs no connection. It must not overlap `synchronize`, which calls it too. */
  async resetCursorAfterQuarantine(): Promise<void> {
    if (!this.hasNewQuarantine()) return;
    await this.updateState({
      cursor: 0,
      hasRecentRecords: false,
      quarantinedCount: this.dependencies.storage.countQuarantinedValues(),
      hasDataLossNotice: true,
    });
  }

  private hasNewQuarantine(): boolean {
    return this.dependencies.storage.countQuarantinedValues() > this.state.quarantinedCount;
  }

  private async pushQueue(): Promise<void> {
    const { queue } = this.dependencies;
    for (;;) {
      const entries = (await queue.listEntries()).filter((entry) => !entry.pending.failure);
      if (entries.length === 0) return queue.compact();
      for (const batch of chunk(entries, MAX_BATCH_SIZE)) {
        await queue.applyPushResults(batch, await this.sendBatch(batch));
        this.changes.emit();
      }
    }
  }

  /** A batch that is refused whole is bisected, so only the entries at fault fail. */
  private async sendBatch(entries: PendingEntry[]): Promise<PushResult[]> {
    try {
      const { results } = await this.dependencies.api.request('post', '/records/batch', {
        body: { records: entries.map((entry) => entry.record) },
        timeoutMs: SYNC_TIMEOUT_MS,
      });
      return results as PushResult[];
    } catch (error) {
      if (!isRejection(error)) throw error;
      if (entries.length === 1) {
        return [{ status: 'rejected', problem: { code: error.code, detail: error.message } }];
      }
      const middleIndex = Math.ceil(entries.length / 2);
      return [
        ...(await this.sendBatch(entries.slice(0, middleIndex))),
        ...(await this.sendBatch(entries.slice(middleIndex))),
      ];
    }
  }

  /** Fetches what Today needs ahead of the history, without advancing the cursor. */
  private async pullRecentRecords(): Promise<void> {
    const { api, queue, clock } = this.dependencies;
    const minDate = addDays(toLocalDate(clock.now()), -RECENT_DAY_COUNT);
    let since = 0;
    for (;;) {
      const page = await api.request('get', '/sync', {
        query: { since, minDate },
        timeoutMs: SYNC_TIMEOUT_MS,
      });
      await queue.applyPulledRecords(page.records as SyncRecord[]);
      if (!page.hasMore) {
        return this.updateState({
          hasRecentRecords: true,
          generation: this.state.generation ?? page.generation,
        });
      }
      since = page.cursor;
    }
  }

  /** Resolves to true if another round is needed. */
  private async pullPage(): Promise<boolean> {
    const { api, queue } = this.dependencies;
    const page = await api.request('get', '/sync', {
      query: { since: this.state.cursor },
      timeoutMs: SYNC_TIMEOUT_MS,
    });
    if (page.generation !== this.state.generation) {
      await queue.requeueAll();
      await this.updateState({ cursor: 0, generation: page.generation });
      return true;
    }
    await queue.applyPulledRecords(page.records as SyncRecord[]);
    if (page.cursor !== this.state.cursor) await this.updateState({ cursor: page.cursor });
    return page.hasMore;
  }

  private async updateState(changes: Partial<SyncState>): Promise<void> {
    await this.dependencies.storage.write(STATE_NAME, { ...this.state, ...changes });
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }
}
