import starIcon from '@iconify-icons/lucide/star';
import type { ReactNode } from 'react';
import { ItemIcon } from '../../../features/icons/ItemIcon';
import { useToggleWatchedItem } from '../../../features/market/itemLists';
import { watchlistCollection } from '../../../features/market/marketData';
import { useRecord } from '../../../features/storage/storageHooks';
import { formatNumber } from '../../../game/quantity';
import { useToolHeader } from '../../../host/useToolHeader';
import type { Item, MarketId } from '../../../services/PricesApi';
import { IconButton } from '../../../ui/IconButton';
import { Fill, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { getMarketNotice } from '../../../features/market/markets';

const LARGE_ICON_SIZE = 60;

interface ItemHeaderProps {
  item: Item;
  marketId: MarketId;
  /** Replaces the item's facts while its price cannot be refreshed. */
  notice: ReactNode;
}

export function ItemHeader({ item, marketId, notice }: ItemHeaderProps): ReactNode {
  const { isCompact } = useTheme();
  const toggleWatchedItem = useToggleWatchedItem();
  const isWatched = useRecord(watchlistCollection, String(item.id)) !== undefined;
  const watchAction = {
    icon: starIcon,
    label: isWatched ? 'Remove from watchlist' : 'Add to watchlist',
    isActive: isWatched,
    onPress: () => void toggleWatchedItem(item),
  };
  useToolHeader({ action: isCompact ? undefined : watchAction });

  const audience = getMarketNotice(marketId) ?? (item.isMembers ? 'Members' : 'Free-to-play');
  return (
    <Row gap={isCompact ? SPACING.sm : SPACING.md}>
      <ItemIcon itemId={item.id} size={isCompact ? undefined : LARGE_ICON_SIZE} />
      <Fill>
        <Text role="heading" variant="title">
          {item.name}
        </Text>
        {notice || (
          <Text variant="small" color="textMuted">
            {`${audience} · Buy limit ${formatNumber(item.buyLimit)}`}
          </Text>
        )}
      </Fill>
      {isCompact && <IconButton {...watchAction} />}
    </Row>
  );
}
