import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import type { ToolRoute } from '../host/toolRoutes';
import { HighlightQueryContext } from '../ui/HighlightedText';
import { ListBody } from '../ui/ListBody';
import type { SearchResult } from './SearchResult';
import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './useSearchResults';

export interface SearchResultListProps {
  text: string;
  onOpenRoute: (route: ToolRoute) => void;
}

/** Keeps a result in its cell when its rank changes. Two places can share a route. */
function getResultKey({ route, subtitle }: SearchResult): string {
  return JSON.stringify([route, subtitle]);
}

const ResultRows = memo(function ResultRows({
  text,
  onOpenRoute,
}: SearchResultListProps): ReactNode {
  const results = useSearchResults(text);
  const renderResult = useCallback(
    ({ item }: { item: SearchResult }) => (
      <SearchResultRow result={item} onOpenRoute={onOpenRoute} />
    ),
    [onOpenRoute],
  );
  return (
    <HighlightQueryContext value={text}>
      <ListBody
        scrollResetKey={text}
        data={results}
        keyExtractor={getResultKey}
        renderItem={renderResult}
      />
    </HighlightQueryContext>
  );
});

/** The field updates first; the search runs in a later render that typing can interrupt. */
export function SearchResultList({ text, onOpenRoute }: SearchResultListProps): ReactNode {
  return <ResultRows text={useDeferredValue(text)} onOpenRoute={onOpenRoute} />;
}
