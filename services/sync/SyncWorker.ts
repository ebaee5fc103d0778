import type {OutboxItemState} from '../../models/outbox';
import {ApiError} from '../api/ApiError';
import type {ChangeTopic} from '../changes';
import {
  findNextAttemptTime,
  findNextOutboxItem,
  hasDueExhaustedItems,
} from '../database/repositories/outboxRepository';
import {
  buildRequeueExhaustedStatement,
  buildSkipBackoffStatement,
  type OutboxQueue,
} from '../database/repositories/outboxStatements';
import {ChangeBuffer} from './ChangeBuffer';
import {TOPICS_BY_ENTITY} from './entityTopics';
import {OutboxSender} from './OutboxSender';
import {pullPage} from './pullPage';
import type {SyncContext, SyncHandlers} from './syncTypes';
import {UploadThrottle} from './UploadThrottle';

export interface SyncAccess {
  canUpload(): boolean;
  canPull(): boolean;
}

/** Does the sync work that is due: records first, then pulls, then photos. */
export class SyncWorker {
  /** Topics whose last pull failed and should be tried again. */
  readonly failedTopics = new Set<ChangeTopic>();
  private readonly dueTopics = new Set<string>();
  private readonly uploadedTopics = new Set<ChangeTopic>();
  private readonly statesToResume = new Set<OutboxItemState>();
  private readonly sender: OutboxSender;
  private readonly throttle: UploadThrottle;
  private readonly changeBuffer: ChangeBuffer;
  private lastStepStartedAt = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly handlers: SyncHandlers,
    private readonly access: SyncAccess,
    private readonly signal: AbortSignal,
  ) {
    this.sender = new OutboxSender(context, handlers.uploaders);
    this.throttle = new UploadThrottle(context.device.clock);
    this.changeBuffer = new ChangeBuffer(context);
  }

  canRun(): boolean {
    const isOnline = this.context.device.network.isOnline();
    return isOnline && !this.signal.aborted && this.access.canUpload();
  }

  requestPull(topics: Iterable<string>): void {
    [...topics].forEach(topic => this.dueTopics.add(topic));
  }

  /** Makes the next step skip the backoff of the items in `states`. */
  skipBackoff(states: OutboxItemState[]): void {
    states.forEach(state => this.statesToResume.add(state));
  }

  async runUntilIdle(): Promise<void> {
    try {
      let hasWorked = true;
      while (hasWorked && this.canRun()) {
        this.lastStepStartedAt = this.context.device.clock.now();
        hasWorked =
          (await this.resumeItems()) ||
          (await this.uploadNextItem('records')) ||
          (await this.pullNextPage()) ||
          (await this.uploadNextItem('photos')) ||
          this.requestPullOfUploads();
      }
    } finally {
      this.changeBuffer.flush();
    }
  }

  /** Resolves to the time until an upload is due, or to Infinity if none waits. */
  async getUploadDelayMs(): Promise<number> {
    const {database, device} = this.context;
    const nextAttemptAt = await findNextAttemptTime(
      database,
      this.lastStepStartedAt,
    );
    const backoffMs = Math.max(
      0,
      (nextAttemptAt ?? Infinity) - device.clock.now(),
    );
    return this.throttle.getRemainingPauseMs() || backoffMs;
  }

  private async resumeItems(): Promise<boolean> {
    const states = [...this.statesToResume];
    if (states.length === 0) {
      return false;
    }
    this.statesToResume.clear();
    this.throttle.reset();
    await this.context.database.executeBatch(
      states.map(buildSkipBackoffStatement),
    );
    await this.requeueExhaustedItems();
    return true;
  }

  private async uploadNextItem(queue: OutboxQueue): Promise<boolean> {
    const {database, device} = this.context;
    if (this.throttle.getRemainingPauseMs() > 0) {
      return false;
    }
    const item = await findNextOutboxItem(database, queue, device.clock.now());
    if (!item) {
      return false;
    }
    const error = await this.sender.sendItem(item, this.signal);
    const topics = TOPICS_BY_ENTITY[item.entity];
    this.throttle.recordOutcome(error);
    this.changeBuffer.add(['outbox', ...topics]);
    if (!error) {
      topics.forEach(topic => this.uploadedTopics.add(topic));
    }
    return true;
  }

  /** Fetches the server's version of uploaded records once, after the last upload. */
  private requestPullOfUploads(): boolean {
    const hasUploaded = this.uploadedTopics.size > 0;
    this.requestPull(this.uploadedTopics);
    this.uploadedTopics.clear();
    return hasUploaded;
  }

  private async pullNextPage(): Promise<boolean> {
    const source = this.handlers.pullSources.find(({topic}) =>
      this.dueTopics.has(topic),
    );
    if (!source) {
      return false;
    }
    this.dueTopics.delete(source.topic);
    this.failedTopics.delete(source.topic);
    try {
      if (this.access.canPull()) {
        const {itemCount, hasMore} = await pullPage(
          this.context,
          source,
          this.signal,
        );
        this.changeBuffer.add(itemCount > 0 ? [source.topic] : []);
        this.requestPull(hasMore ? [source.topic] : []);
      }
      // Also when the licence blocks pulls, because uploads must continue then.
      await this.requeueExhaustedItems();
    } catch (error) {
      if (!(error instanceof ApiError && error.isRejection)) {
        this.failedTopics.add(source.topic);
      }
    }
    return true;
  }

  private async requeueExhaustedItems(): Promise<void> {
    const {database, device} = this.context;
    if (await hasDueExhaustedItems(database, device.clock.now())) {
      await database.executeBatch([
        buildRequeueExhaustedStatement(device.clock.now()),
      ]);
      this.changeBuffer.add([
        'outbox',
        ...Object.values(TOPICS_BY_ENTITY).flat(),
      ]);
    }
  }
}
