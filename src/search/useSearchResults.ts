import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useNow } from '../features/clock/useNow';
import { useQuotedItems } from '../features/market/useQuotedItems';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '../features/search/normalizeSearchText';
import { useToolHost } from '../host/ToolHost';
import { useRuntime, useSingleton, type Runtime } from '../services/runtime';
import { toItemResult } from './itemResult';
import { rankResults } from './rankResults';
import type { SearchResult, SearchSource } from './SearchResult';
import { MAX_RESULTS_PER_SOURCE, SEARCH_SOURCE_FACTORIES } from './searchSources';
import { getArithmeticResults, getLookupResults } from './textResults';

/** One letter matches most of every list. */
function isSingleLetter(text: string): boolean {
  return normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH)).length === 1;
}

function createIndexedSources(): StoreApi<SearchSource[]> {
  return createStore<SearchSource[]>(() => []);
}

/** Loads and indexes one source after another, yielding in between. Each is searchable once done. */
export async function indexSearchSources(runtime: Runtime): Promise<void> {
  const indexedSources = runtime.getSingleton(createIndexedSources);
  for (const createSource of SEARCH_SOURCE_FACTORIES) {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    const source = createSource(runtime);
    await source.warmUp?.();
    indexedSources.setState((sources) => [...sources, source], true);
    source.subscribe?.(() => indexedSources.setState((sources) => [...sources], true));
  }
}

/** The sources indexed so far. A covered list does not search again for each edit of a note. */
function useIndexedSources(): SearchSource[] {
  const store = useSingleton(createIndexedSources);
  const { isVisible } = useToolHost();
  return useSyncExternalStore(isVisible ? store.subscribe : skipSubscription, store.getState);
}

function skipSubscription(): () => void {
  return () => undefined;
}

interface SearchResults {
  results: SearchResult[];
  /** True when every source was searched. */
  isComplete: boolean;
}

/** The results for `text`, which is trimmed and not empty. The first call starts the indexing. */
export function useSearchResults(text: string): SearchResults {
  const runtime = useRuntime();
  const nowMs = useNow();
  const sources = useIndexedSources();
  const quotedItems = useQuotedItems(text, MAX_RESULTS_PER_SOURCE);
  useEffect(() => void runtime.getSingleton(indexSearchSources), [runtime]);

  const sourceResults = useMemo(
    () => (isSingleLetter(text) ? [] : sources.map((source) => source.findResults(text))),
    [sources, text],
  );
  const results = useMemo(() => {
    const [toolResults = [], ...otherResults] = sourceResults;
    const itemResults = quotedItems.map((quotedItem) => toItemResult(quotedItem, nowMs));
    return [
      ...getArithmeticResults(text),
      ...rankResults([toolResults, itemResults, ...otherResults], text, getLookupResults(text)),
    ];
  }, [sourceResults, quotedItems, nowMs, text]);
  return { results, isComplete: sourceResults.length === SEARCH_SOURCE_FACTORIES.length };
}
