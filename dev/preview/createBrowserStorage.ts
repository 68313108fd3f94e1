import type { FakeStorage } from '../fakes/createFakeStorage';

/** Keeps values in `localStorage` under `<name>:<key>`, so that a reload acts as an app restart. */
export function createBrowserStorage(name: string): FakeStorage {
  const prefix = `${name}:`;
  const storage: FakeStorage = {
    isFull: false,
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set(key, value) {
      if (storage.isFull) throw new Error(`No space left for key "${key}"`);
      localStorage.setItem(prefix + key, value);
    },
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
  return storage;
}
