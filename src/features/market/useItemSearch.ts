import { useDeferredValue, useEffect, useMemo } from 'react';
import type { Item } from '../../services/PricesApi';
import { useRuntime, type Runtime } from '../../services/runtime';
import { defineContent, type ContentFile } from '../content/content';
import { createItemIndex, type ItemAlias } from '../search/items/itemIndex';
import { defineToolState, useToolState } from '../storage/toolState';
import { useItems } from './useItems';

const MIN_ITEM_QUERY_LENGTH = 2;

const itemAliasesContent = defineContent<ContentFile<ItemAlias>>('item-aliases');

/** `search` stays that of the previous mapping until the index of `items` is complete. */
const itemIndexState = defineToolState<{ items?: Item[]; search?: (query: string) => Item[] }>({});

async function indexItems(runtime: Runtime, items: Item[]): Promise<void> {
  const store = runtime.getSingleton(itemIndexState);
  if (store.getState().items === items) return;
  store.setState({ items });
  const { records: aliases } = runtime.getSingleton(itemAliasesContent);
  const { indexing, search } = createItemIndex(items, aliases);
  await indexing.completeInChunks();
  if (store.getState().items === items) store.setState({ search });
}

export function isItemQuery(text: string): boolean {
  return text.trim().length >= MIN_ITEM_QUERY_LENGTH;
}

/**
 * The items that match `text`, best first; undefined until the mapping is loaded and indexed. That
 * work starts when `isEnabled` first becomes true. `matchedText` is the text that `matches` belongs
 * to, which follows `text` after the keystroke has rendered.
 */
export function useItemSearch(
  text: string,
  isEnabled: boolean,
): { matches: Item[] | undefined; matchedText: string } {
  const runtime = useRuntime();
  const items = useItems(isEnabled).data;
  const [{ search }] = useToolState(itemIndexState);

  useEffect(() => {
    if (isEnabled && items) void indexItems(runtime, items);
  }, [runtime, isEnabled, items]);

  const deferredText = useDeferredValue(text);
  const matches = useMemo(
    () => (isItemQuery(deferredText) ? search?.(deferredText) : undefined),
    [search, deferredText],
  );
  return { matches, matchedText: deferredText };
}
