import { useCallback, useMemo } from 'react';
import { useToolHost } from '../../host/ToolHost';
import type { NamedItem } from '../search/items/itemDocument';
import type { StoredRecord } from '../storage/collection';
import { putRecentRecord } from '../storage/recentRecords';
import { useCollection, useRecords } from '../storage/storageHooks';
import { recentItemsCollection, watchlistCollection } from './marketData';

const MAX_RECENT_ITEM_COUNT = 10;

function toItemsOldestFirst(records: readonly StoredRecord<{ name: string }>[]): NamedItem[] {
  return [...records]
    .sort((first, second) => first.updatedAtMs - second.updatedAtMs)
    .map(({ id, value }) => ({ id: Number(id), name: value.name }));
}

/** In the order in which they were added. */
export function useWatchedItems(): NamedItem[] {
  const records = useRecords(watchlistCollection);
  return useMemo(() => toItemsOldestFirst(records), [records]);
}

/** Newest first. */
export function useRecentItems(): NamedItem[] {
  const records = useRecords(recentItemsCollection);
  return useMemo(() => toItemsOldestFirst(records).reverse(), [records]);
}

/** The returned function gives true when it added the item, and false when it removed it. */
export function useToggleWatchedItem(): (item: NamedItem) => boolean {
  const watchlist = useCollection(watchlistCollection);
  return useCallback(
    ({ id, name }) => {
      const wasWatched = watchlist.get(String(id)) !== undefined;
      if (wasWatched) watchlist.remove(String(id));
      else watchlist.put(String(id), { name });
      return !wasWatched;
    },
    [watchlist],
  );
}

/** The returned function shows an item in Prices, and adds it to the recent items. */
export function useOpenItem(): (item: NamedItem) => void {
  const recentItems = useCollection(recentItemsCollection);
  const { navigateToTool } = useToolHost();
  return useCallback(
    ({ id, name }) => {
      putRecentRecord(recentItems, String(id), { name }, MAX_RECENT_ITEM_COUNT);
      navigateToTool({ toolId: 'prices', params: { itemId: String(id) } });
    },
    [recentItems, navigateToTool],
  );
}
