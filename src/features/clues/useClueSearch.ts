import { useEffect, useMemo, useState } from 'react';
import { useSingleton, type Runtime } from '../../services/runtime';
import { createClueSearch, type ClueMatches, type ClueSearch } from '../search/clueSearch';
import { cluesContent } from './cluesContent';

export function createSharedClueSearch(runtime: Runtime): ClueSearch {
  return createClueSearch(runtime.getSingleton(cluesContent).records);
}

/**
 * The clues that match `query`, best first. The first use loads the content and builds the index in
 * chunks; the result is null until then.
 */
export function useClueSearch(query: string): ClueMatches | null {
  const searchClues = useSingleton(createSharedClueSearch);
  const [isIndexed, setIsIndexed] = useState(false);
  useEffect(() => {
    void searchClues.warmUp().then(() => setIsIndexed(true));
  }, [searchClues]);
  return useMemo(
    () => (isIndexed ? searchClues.findMatches(query) : null),
    [isIndexed, searchClues, query],
  );
}
