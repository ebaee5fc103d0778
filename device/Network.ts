import type {Unsubscribe} from '../utils/EventEmitter';

export interface Network {
  isOnline(): boolean;
  /** Calls `listener` when the result of `isOnline` changes. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
