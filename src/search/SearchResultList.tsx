import searchXIcon from '@iconify-icons/lucide/search-x';
import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import type { ToolRoute } from '../host/toolRoutes';
import { EmptyState } from '../ui/EmptyState';
import { HighlightQueryContext } from '../ui/HighlightedText';
import { ListBody } from '../ui/ListBody';
import type { SearchResult } from './SearchResult';
import { SearchResultRow } from './SearchResultRow';
import { getLookupResults } from './textResults';
import { useSearchResults } from './useSearchResults';

export interface SearchResultListProps {
  text: string;
  onOpenRoute: (route: ToolRoute) => void;
}

/** Keeps a result in its cell when its rank changes. Two places can share a route. */
function getResultKey({ route, subtitle }: SearchResult): string {
  return JSON.stringify([route, subtitle]);
}

function NoMatchNotice(): ReactNode {
  return (
    <EmptyState
      icon={searchXIcon}
      title="Nothing else matches"
      message="Try fewer letters of an item, clue, quest or place."
    />
  );
}

const ResultRows = memo(function ResultRows({
  text,
  onOpenRoute,
}: SearchResultListProps): ReactNode {
  const { results, isComplete } = useSearchResults(text);
  const hasOnlyLookups = isComplete && results.length === getLookupResults(text).length;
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
        ListFooterComponent={hasOnlyLookups ? <NoMatchNotice /> : null}
      />
    </HighlightQueryContext>
  );
});

/** The field updates first; the search runs in a later render that typing can interrupt. */
export function SearchResultList({ text, onOpenRoute }: SearchResultListProps): ReactNode {
  return <ResultRows text={useDeferredValue(text)} onOpenRoute={onOpenRoute} />;
}
