import { useEffect, useMemo } from 'react';
import type { Item, ItemPrice, MarketId } from '../../services/PricesApi';
import { isItemQuery, useItemSearch } from './useItemSearch';
import { useMarket } from './useMarket';

export interface QuotedItem {
  item: Item;
  /** Undefined while prices load, and offline for an item without a saved price. */
  price: ItemPrice | undefined;
  marketId: MarketId;
}

/**
 * The best `maxCount` items for `text` with their prices, for a search outside the Prices tool. It
 * reads and requests nothing until `text` has two characters, and gives no items until they load.
 */
export function useQuotedItems(text: string, maxCount: number): QuotedItem[] {
  const isEnabled = isItemQuery(text);
  const { matches } = useItemSearch(text, isEnabled);
  const { market } = useMarket(isEnabled);
  const quotedItems = useMemo(
    () =>
      (matches ?? [])
        .slice(0, maxCount)
        .map((item) => ({ item, price: market.getQuote(item.id)?.data, marketId: market.id })),
    [matches, maxCount, market],
  );

  useEffect(() => {
    for (const { item } of quotedItems) market.saveQuote(item.id);
  }, [quotedItems, market]);

  return quotedItems;
}
