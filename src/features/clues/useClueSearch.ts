import { useEffect, useMemo, useState } from 'react';
import type { Clue } from '../../game/clue';
import { useSingleton, type Runtime } from '../../services/runtime';
import { createClueSearch } from '../search/clueSearch';
import type { TextSearch } from '../search/textSearch';
import { cluesContent } from './cluesContent';

export function createSharedClueSearch(runtime: Runtime): TextSearch<Clue> {
  return createClueSearch(runtime.getSingleton(cluesContent).records);
}

/**
 * The clues that match `query`, best first. The first use loads the content and builds the index in
 * chunks; the result is null until then.
 */
export function useClueSearch(query: string): Clue[] | null {
  const searchClues = useSingleton(createSharedClueSearch);
  const [isIndexed, setIsIndexed] = useState(false);
  useEffect(() => {
    void searchClues.warmUp().then(() => setIsIndexed(true));
  }, [searchClues]);
  return useMemo(() => (isIndexed ? searchClues(query) : null), [isIndexed, searchClues, query]);
}
