import searchXIcon from '@iconify-icons/lucide/search-x';
import { memo, useMemo, type ReactNode } from 'react';
import { useItems } from '../../../features/market/useItems';
import { useMarket } from '../../../features/market/useMarket';
import { useIsOnline } from '../../../features/query/useDataAgeLabel';
import { MAX_QUERY_LENGTH } from '../../../features/search/normalizeSearchText';
import { formatCount } from '../../../game/quantity';
import type { Item } from '../../../services/PricesApi';
import { EmptyState } from '../../../ui/EmptyState';
import { ScrollBody } from '../../../ui/Screen';
import { SkeletonRows } from '../../../ui/Skeleton';
import { PricesFallback } from '../PricesFallback';
import { PriceList } from './PriceList';

interface SearchResultsProps {
  searchText: string;
  /** Undefined until the items are loaded and indexed. */
  matches: Item[] | undefined;
}

export const SearchResults = memo(function SearchResults({
  searchText,
  matches,
}: SearchResultsProps): ReactNode {
  const itemsQuery = useItems();
  const { market, query } = useMarket();
  const isOnline = useIsOnline();
  const items = useMemo(
    () => (market.isComplete ? matches : matches?.filter(({ id }) => market.getQuote(id))),
    [matches, market],
  );

  if (items?.length) {
    return (
      <PriceList
        entries={items}
        subject={formatCount(items.length, 'item')}
        searchText={searchText.slice(0, MAX_QUERY_LENGTH)}
        market={market}
        query={query}
      />
    );
  }
  if (matches?.length === 0 && isOnline) {
    return (
      <ScrollBody>
        <EmptyState
          icon={searchXIcon}
          title="No items found"
          message="Try fewer letters. Untradeable items have no Grand Exchange price."
        />
      </ScrollBody>
    );
  }
  const isIndexing = matches === undefined && itemsQuery.data !== undefined;
  return (
    <PricesFallback queries={[itemsQuery, query]} isWorking={isIndexing}>
      <SkeletonRows rowCount={6} />
    </PricesFallback>
  );
});
