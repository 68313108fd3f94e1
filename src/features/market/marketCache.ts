import type { KeyValueStorage } from '../../services/KeyValueStorage';

/** Changing it discards the saved entries; do so when the shape of `Item` or `ItemPrice` changes. */
export const MARKET_CACHE_PREFIX = 'prices-1/';

export interface CacheEntry<Data> {
  data: Data;
  fetchedAtMs: number;
}

/** Returns undefined for an entry that is missing or unreadable. */
export function readCacheEntry<Data>(
  storage: KeyValueStorage,
  key: string,
): CacheEntry<Data> | undefined {
  try {
    const { data, fetchedAtMs } = JSON.parse(storage.getString(key) ?? '{}') as Partial<
      CacheEntry<Data>
    >;
    return data && typeof fetchedAtMs === 'number' ? { data, fetchedAtMs } : undefined;
  } catch {
    return undefined;
  }
}

export function writeCacheEntry<Data>(
  storage: KeyValueStorage,
  key: string,
  entry: CacheEntry<Data>,
): void {
  try {
    storage.set(key, JSON.stringify(entry));
  } catch {
    // A full disk costs only the offline copy; the fetched data must still be shown.
  }
}
