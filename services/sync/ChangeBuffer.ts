import type {ChangeTopic} from '../changes';
import {Timer} from '../Timer';
import type {SyncContext} from './syncTypes';

const FLUSH_DELAY_MS = 500;

/** Batches announcements, so that a long sync does not reload lists for each item. */
export class ChangeBuffer {
  private readonly topics = new Set<ChangeTopic>();
  private readonly timer: Timer;

  constructor(private readonly context: SyncContext) {
    this.timer = new Timer(context.device.clock, () => this.flush());
  }

  add(topics: ChangeTopic[]): void {
    topics.forEach(topic => this.topics.add(topic));
    if (!this.timer.isActive) {
      this.timer.start(FLUSH_DELAY_MS);
    }
  }

  flush(): void {
    const topics = [...this.topics];
    this.topics.clear();
    this.timer.cancel();
    if (topics.length > 0) {
      this.context.changes.emit(topics);
    }
  }
}
