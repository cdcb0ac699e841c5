import { isEqual, noop } from 'es-toolkit';

import { ApiError } from '../api/ApiError';
import { Emitter } from '../Emitter';
import type { PendingEntry } from '../records/entries';
import type { Services } from '../services/services';
import type { SyncEngine } from './SyncEngine';
import type { SyncQueue } from './SyncQueue';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** True if the last attempt failed and another is scheduled. */
  isBackingOff: boolean;
  /** ISO time of the last complete sync since the app started. */
  lastSyncedAt: string | null;
  queuedCount: number;
  failedEntries: PendingEntry[];
  hasRecentRecords: boolean;
  hasDataLossNotice: boolean;
}

/** Exponential backoff with jitter, or the server's Retry-After if that is longer. */
function getBackoffMs(failureCount: number, error: unknown): number {
  const ceiling = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max((ceiling * (1 + Math.random())) / 2, retryAfterSeconds * 1000);
}

/** Runs one sync at a time, retries failures, and publishes the status that screens show. */
export class SyncScheduler {
  readonly changes = new Emitter();
  private status: SyncStatus;
  private activeRun: Promise<void> | undefined;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly engine: SyncEngine,
    private readonly queue: SyncQueue,
    private readonly clock: Services['clock'],
  ) {
    const { hasRecentRecords, hasDataLossNotice } = engine.getState();
    this.status = {
      isOnline: true,
      isSyncing: false,
      isBackingOff: false,
      lastSyncedAt: null,
      queuedCount: 0,
      failedEntries: [],
      hasRecentRecords,
      hasDataLossNotice,
    };
    engine.changes.subscribe(() => void this.refreshStatus());
  }

  getStatus(): SyncStatus {
    return this.status;
  }

  /** Resolves when a run that began after this call has ended. Never rejects. */
  requestSync(): Promise<void> {
    this.isRunRequested = true;
    // A run can wait 30 s for the server, and signing out relies on `queuedCount` meanwhile.
    if (this.activeRun) void this.refreshStatus();
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  setOnline(isOnline: boolean): void {
    this.updateStatus({ isOnline });
    void this.requestSync();
  }

  async retryFailedEntries(entries: PendingEntry[]): Promise<void> {
    await this.queue.requeueFailedEntries(entries);
    await this.requestSync();
  }

  /** Needs a connection, because it restores the server's copy. */
  async discardFailedEntry(entry: PendingEntry): Promise<void> {
    await this.engine.discardFailedEntry(entry);
    await this.refreshStatus();
  }

  dismissDataLossNotice(): Promise<void> {
    return this.engine.dismissDataLossNotice();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimer);
      await this.refreshStatus();
      if (this.status.isOnline) await this.run();
      // If the write fails, the next run repeats it.
      else await this.engine.resetCursorAfterQuarantine().catch(noop);
    }
    // Cleared synchronously, so that no request arrives between the loop's last check and this.
    this.activeRun = undefined;
  }

  private async run(): Promise<void> {
    this.updateStatus({ isSyncing: true });
    try {
      await this.engine.synchronize();
      this.failureCount = 0;
      this.updateStatus({ lastSyncedAt: this.clock.now().toISOString() });
    } catch (error) {
      this.failureCount += 1;
      if (this.isStopped) return;
      this.retryTimer = setTimeout(
        () => this.requestSync(),
        getBackoffMs(this.failureCount, error),
      );
    }
    await this.refreshStatus();
    this.updateStatus({ isSyncing: false, isBackingOff: this.failureCount > 0 });
  }

  private async refreshStatus(): Promise<void> {
    // A storage read error leaves the counts as they were; the sync run meets it too and retries.
    const entries = await this.queue.listEntries().catch(() => undefined);
    if (!entries) return;
    const failedEntries = entries.filter((entry) => entry.pending.failure);
    const { hasRecentRecords, hasDataLossNotice } = this.engine.getState();
    this.updateStatus({
      queuedCount: entries.length - failedEntries.length,
      failedEntries,
      hasRecentRecords,
      hasDataLossNotice,
    });
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    const status = { ...this.status, ...changes };
    if (isEqual(status, this.status)) return;
    this.status = status;
    this.changes.emit();
  }
}
