import {getRetryDelayMs} from '../../models/outbox';
import type {Unsubscribe} from '../../utils/EventEmitter';
import {ObservableValue} from '../../utils/ObservableValue';
import {MINUTE_MS} from '../../utils/time';
import {CHANGE_TOPICS} from '../changes';
import {findLastPullTime} from '../database/repositories/pullCursorRepository';
import {Timer} from '../Timer';
import type {Outbox} from './Outbox';
import type {SyncContext, SyncHandlers} from './syncTypes';
import {type SyncAccess, SyncWorker} from './SyncWorker';

const PULL_INTERVAL_MS = 5 * MINUTE_MS;

export interface SyncStatus {
  isRunning: boolean;
  hasFailed: boolean;
  lastSyncedAt: number | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isRunning: false,
  hasFailed: false,
  lastSyncedAt: null,
};

/** Decides when `SyncWorker` runs, and lets only one run be active at a time. */
export class SyncEngine {
  readonly status = new ObservableValue(INITIAL_SYNC_STATUS);
  private readonly abortController = new AbortController();
  private readonly worker: SyncWorker;
  private readonly retryTimer: Timer;
  private readonly pullTimer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private activeLoop: Promise<void> | null = null;
  private isRunRequested = false;
  private failedRunCount = 0;

  constructor(
    private readonly context: SyncContext & {outbox: Outbox},
    handlers: SyncHandlers,
    access: SyncAccess,
  ) {
    const {clock} = context.device;
    this.worker = new SyncWorker(
      context,
      handlers,
      access,
      this.abortController.signal,
    );
    this.retryTimer = new Timer(clock, () =>
      this.pullTopics([...this.worker.failedTopics]),
    );
    this.pullTimer = new Timer(clock, () => this.pullAll());
  }

  start(): void {
    const {device, outbox} = this.context;
    this.subscriptions = [
      outbox.itemsQueued.subscribe(() => this.run()),
      device.network.subscribe(isOnline => isOnline && this.resume()),
      device.lifecycle.subscribe(
        isForeground => isForeground && this.pullAll(),
      ),
    ];
    this.pullAll();
  }

  /** Cancels the active request and resolves when the database is no longer used. */
  async stop(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.abortController.abort();
    await this.activeLoop;
    this.retryTimer.cancel();
    this.pullTimer.cancel();
  }

  /** Does all the work that is due. It never rejects. */
  run(): Promise<void> {
    this.isRunRequested = true;
    this.activeLoop ??= this.runLoop();
    return this.activeLoop;
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeLoop;
  }

  pullTopics(topics: readonly string[]): Promise<void> {
    this.worker.requestPull(topics);
    return this.run();
  }

  pullAll(): Promise<void> {
    this.pullTimer.start(PULL_INTERVAL_MS);
    return this.pullTopics(CHANGE_TOPICS);
  }

  /** Continues without backoff after the connection or the sign-in is back. */
  resume(): Promise<void> {
    this.worker.skipBackoff(['pending']);
    return this.pullAll();
  }

  syncNow(): Promise<void> {
    this.worker.skipBackoff(['pending', 'exhausted']);
    return this.pullAll();
  }

  private async runLoop(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      await this.runWorker();
    }
    this.activeLoop = null;
  }

  private async runWorker(): Promise<void> {
    if (!this.worker.canRun()) {
      return;
    }
    this.retryTimer.cancel();
    this.updateStatus({isRunning: true});
    try {
      await this.worker.runUntilIdle();
      const lastSyncedAt = await findLastPullTime(this.context.database);
      const uploadDelayMs = await this.worker.getUploadDelayMs();
      const hasFailed = this.worker.failedTopics.size > 0;
      this.scheduleNextRun(hasFailed, uploadDelayMs);
      this.updateStatus({isRunning: false, hasFailed, lastSyncedAt});
    } catch {
      // The database failed, as on a full disk. Unacknowledged items stay queued.
      this.scheduleNextRun(true, Infinity);
      this.updateStatus({isRunning: false, hasFailed: true});
    }
  }

  /** Failed runs back off, because on a full disk each one uploads the same photo again. */
  private scheduleNextRun(hasFailed: boolean, uploadDelayMs: number): void {
    this.failedRunCount = hasFailed ? this.failedRunCount + 1 : 0;
    const runDelayMs = hasFailed
      ? getRetryDelayMs(this.failedRunCount)
      : PULL_INTERVAL_MS;
    this.retryTimer.start(Math.min(uploadDelayMs, runDelayMs));
  }

  private updateStatus(fields: Partial<SyncStatus>): void {
    this.status.set({...this.status.get(), ...fields});
  }
}
