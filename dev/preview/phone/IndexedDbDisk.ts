import {del, entries, keys, set} from 'idb-keyval';
import {FakeDisk} from '../../standIns/FakeDisk';

type StoredEntry = [[storeName: string, key: string], unknown];

class PersistentMap<Value> extends Map<string, Value> {
  constructor(
    private readonly storeName: string,
    storedEntries: StoredEntry[],
  ) {
    super();
    storedEntries
      .filter(([[name]]) => name === storeName)
      .forEach(([[, key], value]) => super.set(key, value as Value));
  }

  set(key: string, value: Value): this {
    set([this.storeName, key], value);
    return super.set(key, value);
  }

  delete(key: string): boolean {
    del([this.storeName, key]);
    return super.delete(key);
  }
}

/** Keeps the phone's data across page reloads. */
export class IndexedDbDisk extends FakeDisk {
  private constructor(private readonly storedEntries: StoredEntry[]) {
    super();
  }

  static async load(): Promise<IndexedDbDisk> {
    return new IndexedDbDisk(await entries<[string, string]>());
  }

  createStore<Value>(storeName: string): Map<string, Value> {
    return new PersistentMap(storeName, this.storedEntries);
  }
}

/** IndexedDB runs a read only after the writes that were requested before it. */
export async function waitForDiskWrites(): Promise<void> {
  await keys();
}
