import type {KeyValueStore} from '../../device/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  /** Makes every call reject, as the keychain does before the first unlock. */
  isLocked = false;

  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    this.assertUnlocked(key);
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertUnlocked(key);
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertUnlocked(key);
    this.entries.delete(key);
  }

  private assertUnlocked(key: string): void {
    if (this.isLocked) {
      throw new Error(`Cannot access key "${key}": the store is locked`);
    }
  }
}
