import type {Clock} from '../device/Clock';
import type {Unsubscribe} from '../utils/EventEmitter';

/** A restartable timeout. */
export class Timer {
  private cancelTimeout: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  get isActive(): boolean {
    return this.cancelTimeout !== null;
  }

  start(delayMs: number): void {
    this.cancel();
    this.cancelTimeout = this.clock.setTimeout(() => {
      this.cancelTimeout = null;
      this.callback();
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
