import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useToolHost } from '../../host/ToolHost';
import type { Item } from '../../services/PricesApi';
import { useRuntime, type Runtime } from '../../services/runtime';
import {
  MARKET_CACHE_PREFIX,
  readCacheEntry,
  writeCacheEntry,
  type CacheEntry,
} from './marketCache';

const ITEMS_CACHE_KEY = `${MARKET_CACHE_PREFIX}items`;
const ITEMS_STALE_TIME_MS = 24 * 60 * 60_000;

function readSavedItems({ services }: Runtime): CacheEntry<Item[]> | undefined {
  return readCacheEntry(services.cacheStorage, ITEMS_CACHE_KEY);
}

async function fetchItems({ services }: Runtime): Promise<Item[]> {
  const items = await services.pricesApi.getItems();
  writeCacheEntry(services.cacheStorage, ITEMS_CACHE_KEY, { data: items, fetchedAtMs: Date.now() });
  return items;
}

/** Every tradeable item. With `isEnabled` false, it neither reads storage nor requests anything. */
export function useItems(isEnabled = true): UseQueryResult<Item[]> {
  const runtime = useRuntime();
  const isActive = useToolHost().isVisible && isEnabled;
  const savedItems = isEnabled ? runtime.getSingleton(readSavedItems) : undefined;
  return useQuery({
    queryKey: ['item-mapping'],
    queryFn: () => fetchItems(runtime),
    subscribed: isActive,
    enabled: isActive,
    staleTime: ITEMS_STALE_TIME_MS,
    initialData: savedItems?.data,
    initialDataUpdatedAt: savedItems?.fetchedAtMs,
    structuralSharing: false,
  });
}
