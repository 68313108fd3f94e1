import type { ItemPrice, MarketId } from '../../services/PricesApi';
import type { Runtime } from '../../services/runtime';
import { getCollection } from '../storage/collection';
import {
  MARKET_CACHE_PREFIX,
  readCacheEntry,
  writeCacheEntry,
  type CacheEntry,
} from './marketCache';
import { watchlistCollection } from './marketData';

/** Per market, besides the items of the watchlist. */
const MAX_SEEN_ITEM_COUNT = 500;

/** An item's price, and when the app received it. */
export type PriceQuote = CacheEntry<ItemPrice>;

/** The prices that stay available offline: those of the watchlist and of the latest items seen. */
export interface SavedPrices {
  get: (itemId: number) => PriceQuote | undefined;
  save: (itemId: number, quote: PriceQuote) => void;
}

/** Each item has its own storage key, so that showing a row writes only that row. */
function createSavedPrices(runtime: Runtime, marketId: MarketId): SavedPrices {
  const { cacheStorage } = runtime.services;
  const watchlist = getCollection(runtime, watchlistCollection);
  const keyPrefix = `${MARKET_CACHE_PREFIX}${marketId}/`;
  const storedEntries = cacheStorage
    .getAllKeys()
    .filter((key) => key.startsWith(keyPrefix))
    .flatMap((key): [number, PriceQuote][] => {
      const quote = readCacheEntry<ItemPrice>(cacheStorage, key);
      return quote ? [[Number(key.slice(keyPrefix.length)), quote]] : [];
    })
    .sort(([, first], [, second]) => first.fetchedAtMs - second.fetchedAtMs);
  // The insertion order is least recently seen first.
  const quotes = new Map(storedEntries);

  function removeExcessQuotes(): void {
    if (quotes.size <= MAX_SEEN_ITEM_COUNT) return;
    const unwatchedIds = [...quotes.keys()].filter((id) => !watchlist.get(String(id)));
    for (const itemId of unwatchedIds.slice(0, -MAX_SEEN_ITEM_COUNT)) {
      quotes.delete(itemId);
      cacheStorage.remove(keyPrefix + itemId);
    }
  }

  return {
    get: (itemId) => quotes.get(itemId),
    save(itemId, quote) {
      const isStored = quotes.get(itemId)?.fetchedAtMs === quote.fetchedAtMs;
      quotes.delete(itemId);
      quotes.set(itemId, quote);
      if (isStored) return;
      writeCacheEntry(cacheStorage, keyPrefix + itemId, quote);
      removeExcessQuotes();
    },
  };
}

function createSavedPricesByMarket(): Partial<Record<MarketId, SavedPrices>> {
  return {};
}

/** Reads the market's saved prices from storage on first use. */
export function getSavedPrices(runtime: Runtime, marketId: MarketId): SavedPrices {
  const savedPricesByMarket = runtime.getSingleton(createSavedPricesByMarket);
  return (savedPricesByMarket[marketId] ??= createSavedPrices(runtime, marketId));
}
