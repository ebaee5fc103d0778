import {StorageFullError} from '../../device/StorageFullError';

const DEFAULT_FREE_BYTES = 32_000_000_000;

/** The storage behind every stand-in whose data outlives the app's process. */
export class FakeDisk {
  freeBytes = DEFAULT_FREE_BYTES;

  setFull(isFull: boolean): void {
    this.freeBytes = isFull ? 0 : DEFAULT_FREE_BYTES;
  }

  assertFreeSpace(sizeBytes: number): void {
    if (sizeBytes > this.freeBytes) {
      throw new StorageFullError(
        `sizeBytes ${sizeBytes} exceeds freeBytes ${this.freeBytes}`,
      );
    }
  }

  /** The preview overrides this to keep the entries across page reloads. */
  createStore<Value>(_storeName: string): Map<string, Value> {
    return new Map();
  }
}
