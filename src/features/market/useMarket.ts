import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useToolHost } from '../../host/ToolHost';
import type { ItemPrice, LatestPrices, MarketId } from '../../services/PricesApi';
import { useRuntime, type Runtime } from '../../services/runtime';
import { useIsOnline } from '../query/useDataAgeLabel';
import { getCollection } from '../storage/collection';
import { useDocument } from '../storage/storageHooks';
import { marketChoiceDocument, watchlistCollection } from './marketData';
import { getSavedPrices, type PriceQuote } from './savedPrices';

const REFRESH_INTERVAL_MS = 60_000;
const NO_TRADES: ItemPrice = { high: null, highTimeMs: null, low: null, lowTimeMs: null };

/** The prices of the chosen market. The object keeps its identity until a price may have changed. */
export interface Market {
  id: MarketId;
  /** False while offline and before the first response: only saved prices are known then. */
  isComplete: boolean;
  getQuote: (itemId: number) => PriceQuote | undefined;
  /** Keeps the item's current price for offline use. */
  saveQuote: (itemId: number) => void;
}

function createMarket(
  runtime: Runtime,
  id: MarketId,
  prices: LatestPrices | undefined,
  fetchedAtMs: number,
): Market {
  function getQuote(itemId: number): PriceQuote | undefined {
    if (prices === undefined) return getSavedPrices(runtime, id).get(itemId);
    return { data: prices.get(itemId) ?? NO_TRADES, fetchedAtMs };
  }
  function saveQuote(itemId: number): void {
    const quote = getQuote(itemId);
    if (quote) getSavedPrices(runtime, id).save(itemId, quote);
  }
  return { id, isComplete: prices !== undefined, getQuote, saveQuote };
}

/** One bulk request a minute serves every visible caller. With `isEnabled` false, it requests nothing. */
export function useMarket(isEnabled = true): {
  market: Market;
  query: UseQueryResult<LatestPrices>;
} {
  const runtime = useRuntime();
  const [{ marketId }] = useDocument(marketChoiceDocument);
  const isActive = useToolHost().isVisible && isEnabled;
  const query = useQuery({
    queryKey: ['latest-prices', marketId],
    queryFn: () => runtime.services.pricesApi.getLatestPrices(marketId),
    // An observer that is subscribed runs timers even while it is disabled.
    subscribed: isActive,
    enabled: isActive,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const { data, dataUpdatedAt } = query;
  const prices = useIsOnline() ? data : undefined;
  const market = useMemo(
    () => createMarket(runtime, marketId, prices, dataUpdatedAt),
    [runtime, marketId, prices, dataUpdatedAt],
  );

  useEffect(() => {
    if (!market.isComplete) return;
    const watchedRecords = getCollection(runtime, watchlistCollection).getRecords();
    for (const { id } of watchedRecords) market.saveQuote(Number(id));
  }, [runtime, market]);

  return { market, query };
}

/** The quote of an item that is on screen, which is therefore saved for offline use. */
export function useSeenQuote(market: Market, itemId: number): PriceQuote | undefined {
  useEffect(() => market.saveQuote(itemId), [market, itemId]);
  return market.getQuote(itemId);
}
