import type {Unsubscribe} from '../utils/EventEmitter';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` when the result of `isForeground` changes. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
