import type {Unsubscribe} from '../utils/EventEmitter';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Runs `callback` once after `delayMs`; the result cancels it. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
