import type {Clock} from '../../device/Clock';
import type {Unsubscribe} from '../../utils/EventEmitter';

const DEFAULT_START_TIME = Date.parse('2027-01-15T08:00:00Z');

interface Timer {
  dueAt: number;
  callback(): void;
}

/** Resolves once every promise chain that needs no I/O has finished. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A clock for tests: time passes only in `advance`. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private startTime = DEFAULT_START_TIME) {}

  now(): number {
    return this.startTime + this.elapsedMs;
  }

  /** A timer without a delay needs no `advance`: it runs in the next task. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = {dueAt: this.elapsedMs + Math.max(delayMs, 0), callback};
    this.timers.add(timer);
    if (delayMs <= 0) {
      setImmediate(() => this.runTimer(timer));
    }
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Sets the wall clock, as a user can. Timers keep their remaining delay. */
  setTime(time: number): void {
    this.startTime = time - this.elapsedMs;
  }

  /** Runs each timer due within `durationMs`, and the promises it starts. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await flushPromises();
    let timer = this.findNextTimer(endMs);
    while (timer) {
      this.runTimer(timer);
      await flushPromises();
      timer = this.findNextTimer(endMs);
    }
    this.elapsedMs = Math.max(this.elapsedMs, endMs);
  }

  private runTimer(timer: Timer): void {
    if (this.timers.delete(timer)) {
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueAt);
      timer.callback();
    }
  }

  private findNextTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueAt <= endMs)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }
}
