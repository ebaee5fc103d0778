export interface KeyValueStore {
  /** Resolves to null for a missing `key`; rejects if the store is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
