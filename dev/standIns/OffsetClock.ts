import type {Clock} from '../../device/Clock';
import type {Unsubscribe} from '../../utils/EventEmitter';

/** Real time plus `offsetMs`, for the preview and for use with a real server. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  }
}
