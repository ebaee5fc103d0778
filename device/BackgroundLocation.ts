import type {Fix} from '../models/position';
import type {Unsubscribe} from '../utils/EventEmitter';

export interface BufferedFix extends Fix {
  id: string;
}

export interface RecordingNotification {
  title: string;
  text: string;
}

/** Collects fixes in a native buffer, also while JavaScript is not running. */
export interface BackgroundLocation {
  start(notification: RecordingNotification): Promise<void>;
  stop(): Promise<void>;
  /** The oldest fixes, in order. A fix stays in the buffer until `deleteFixes` names it. */
  readFixes(maxCount: number): Promise<BufferedFix[]>;
  deleteFixes(ids: string[]): Promise<void>;
  /** Calls `listener` after a fix is added to the buffer. */
  subscribe(listener: () => void): Unsubscribe;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
