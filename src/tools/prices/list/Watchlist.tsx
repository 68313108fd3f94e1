import { useMemo, type ReactNode } from 'react';
import { useRecentItems, useWatchedItems } from '../../../features/market/itemLists';
import { recentItemsCollection } from '../../../features/market/marketData';
import { useMarket } from '../../../features/market/useMarket';
import { clearRecentRecords } from '../../../features/storage/recentRecords';
import { useCollection } from '../../../features/storage/storageHooks';
import { Button } from '../../../ui/Button';
import { SkeletonRows } from '../../../ui/Skeleton';
import { useTheme } from '../../../ui/theme';
import { PricesFallback } from '../PricesFallback';
import { FirstUse } from './FirstUse';
import { PriceList } from './PriceList';

/** What Prices shows before any typing: the watched items, then the other recent ones. */
export function Watchlist({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const { isCompact } = useTheme();
  const watchedItems = useWatchedItems();
  const recentItems = useRecentItems();
  const recentItemRecords = useCollection(recentItemsCollection);
  const items = [...watchedItems, ...recentItems];
  const { market, query } = useMarket(items.length > 0);

  const entries = useMemo(() => {
    const watchedIds = new Set(watchedItems.map(({ id }) => id));
    const sections = [
      { title: 'Watchlist', sectionItems: watchedItems },
      { title: 'Recent', sectionItems: recentItems.filter(({ id }) => !watchedIds.has(id)) },
    ].filter(({ sectionItems }) => sectionItems.length > 0);
    // In a window the footer names the first section, which leaves room for a third row.
    return sections
      .flatMap(({ title, sectionItems }) => [title, ...sectionItems])
      .slice(isCompact ? 1 : 0);
  }, [watchedItems, recentItems, isCompact]);

  if (items.length === 0) return <FirstUse onSearch={onSearch} />;
  if (!items.some(({ id }) => market.getQuote(id))) {
    return (
      <PricesFallback queries={[query]}>
        <SkeletonRows rowCount={Math.min(items.length, 6)} />
      </PricesFallback>
    );
  }
  const hasRecentSection = recentItems.some(
    ({ id }) => !watchedItems.some((item) => item.id === id),
  );
  const firstTitle = watchedItems.length > 0 ? 'Watchlist' : 'Recent';
  return (
    <PriceList
      entries={entries}
      subject={isCompact ? firstTitle : null}
      market={market}
      query={query}
      listFooter={
        hasRecentSection ? (
          <Button
            variant="text"
            label="Clear recent items"
            onPress={() => clearRecentRecords(recentItemRecords)}
          />
        ) : null
      }
    />
  );
}
