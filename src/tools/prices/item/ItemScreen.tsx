import searchXIcon from '@iconify-icons/lucide/search-x';
import { useMemo, type ReactNode } from 'react';
import { useItems } from '../../../features/market/useItems';
import { useMarket } from '../../../features/market/useMarket';
import { useToolHost } from '../../../host/ToolHost';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { SkeletonBlock, SkeletonPanes, SkeletonRows } from '../../../ui/Skeleton';
import { useTheme } from '../../../ui/theme';
import { PricesFallback } from '../PricesFallback';
import { ItemDetail } from './ItemDetail';

/** Loads the item that the route names. `itemId` can be any text. */
export function ItemScreen({ itemId }: { itemId: string }): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const { isCompact } = useTheme();
  const itemsQuery = useItems();
  const { market, query } = useMarket();
  const items = itemsQuery.data;
  const item = useMemo(() => items?.find(({ id }) => String(id) === itemId), [items, itemId]);
  const quote = item && market.getQuote(item.id);

  if (item && quote) return <ItemDetail item={item} quote={quote} market={market} query={query} />;
  if (items && !item && !itemsQuery.isFetching) {
    return (
      <ScrollBody>
        <EmptyState
          icon={searchXIcon}
          title="Item not found"
          message="It isn’t traded on the Grand Exchange."
          action={{ label: 'Search items', onPress: navigateToToolRoot }}
        />
      </ScrollBody>
    );
  }
  return (
    <Screen>
      <PricesFallback queries={[itemsQuery, query]}>
        <SkeletonPanes
          summary={
            <>
              <SkeletonRows rowCount={1} />
              <SkeletonBlock width="50%" height={36} />
            </>
          }
        >
          <SkeletonBlock height={isCompact ? 96 : 260} />
        </SkeletonPanes>
        {!isCompact && <SkeletonBlock height={88} />}
      </PricesFallback>
    </Screen>
  );
}
