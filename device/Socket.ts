import type {Unsubscribe} from '../utils/EventEmitter';

export interface SocketOptions {
  url: string;
  /** Sent as the first text frame once the connection is open. */
  firstMessage: string;
  onMessage(message: string): void;
  onClose(): void;
}

/** Opens a WebSocket; the result closes it without calling `onClose`. */
export type OpenSocket = (options: SocketOptions) => Unsubscribe;
