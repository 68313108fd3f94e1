import type { SecureStorage } from '../../src/services/deviceServices';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  /** While true, `set` throws. */
  isFull: boolean;
}

export function createFakeStorage(entries: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(entries));
  const storage: FakeStorage = {
    isFull: false,
    getString: (key) => values.get(key),
    set(key, value) {
      if (storage.isFull) throw new Error(`No space left for key "${key}"`);
      values.set(key, value);
    },
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
  return storage;
}

export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(storage.getString(key) ?? null),
    setItem: (key, value) => Promise.resolve(storage.set(key, value)),
    removeItem: (key) => Promise.resolve(storage.remove(key)),
  };
}
