import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClient,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import type { Runtime } from '../../services/runtime';

/** As the `meta` of a query, saves its data for offline reading. The data must be plain JSON. */
export const PERSISTED_QUERY_META = { isPersisted: true };

/** Changing it discards the saved cache; do so when the shape of persisted query data changes. */
const CACHE_FORMAT_VERSION = '1';
const MAX_CACHE_LENGTH = 600_000;

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters. */
function serializeClient({ timestamp, buster, clientState }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const texts: string[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    // A failed refetch keeps the earlier data; its error is not worth restoring.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const text = JSON.stringify({ ...query, state });
    totalLength += text.length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    texts.push(text);
  }
  return `{"timestamp":${timestamp},"buster":"${buster}","clientState":{"mutations":[],"queries":[${texts.join(',')}]}}`;
}

/** Changes exactly when a query is added, removed or fetched again. */
function getDataSignature(client: PersistedClient | undefined): string {
  return (client?.clientState.queries ?? [])
    .map(({ queryHash, state }) => queryHash + state.dataUpdatedAt)
    .join();
}

/** The library persists after every cache event, most of which change no data. */
function skipUnchangedWrites(persister: Persister): Persister {
  let savedSignature = '';
  return {
    ...persister,
    async restoreClient() {
      const client = await persister.restoreClient();
      savedSignature = getDataSignature(client);
      return client;
    },
    async persistClient(client) {
      const signature = getDataSignature(client);
      if (signature === savedSignature) return;
      savedSignature = signature;
      await persister.persistClient(client);
    },
  };
}

/** Restores the saved queries, then saves each change. Resolves when the restore has finished. */
export function persistQueryCache({ queryClient, services }: Runtime): Promise<void> {
  const { cacheStorage } = services;
  const persister = createAsyncStoragePersister({
    key: 'query-cache',
    serialize: serializeClient,
    storage: {
      getItem: (key) => cacheStorage.getString(key),
      setItem: (key, value) => cacheStorage.set(key, value),
      removeItem: (key) => cacheStorage.remove(key),
    },
  });
  const [, restorePromise] = persistQueryClient({
    queryClient,
    persister: skipUnchangedWrites(persister),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
  // The library deletes an unreadable cache before it rejects, which is all that is needed.
  return restorePromise.catch(() => undefined);
}
