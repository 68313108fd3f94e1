import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../../features/clock/formatAge';
import { useNow } from '../../../features/clock/useNow';
import { ItemIcon } from '../../../features/icons/ItemIcon';
import { useOpenItem, useToggleWatchedItem } from '../../../features/market/itemLists';
import {
  getLastTradeTimeMs,
  getMarginAfterTax,
  isPriceStale,
} from '../../../features/market/priceFigures';
import { useSeenQuote, type Market } from '../../../features/market/useMarket';
import type { NamedItem } from '../../../features/search/items/itemDocument';
import { formatChange } from '../../../game/quantity';
import { useToolHost } from '../../../host/ToolHost';
import type { ItemPrice } from '../../../services/PricesApi';
import { getChangeColor } from '../../../ui/figures';
import { HighlightedText } from '../../../ui/HighlightedText';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { formatShortCoins } from '../formatCoins';

const MIN_WIDTH_FOR_MARGIN_AND_AGE = 360;

interface PriceRowProps {
  item: NamedItem;
  market: Market;
  /** Set for a search result, which shows its age where a watched item shows its margin. */
  searchText?: string;
}

function StaleMark({ tradedAtMs }: { tradedAtMs: number | null }): ReactNode {
  if (!isPriceStale(tradedAtMs, useNow())) return null;
  return (
    <Text variant="small" color="accent">
      {' stale'}
    </Text>
  );
}

function TradeAge({ price }: { price: ItemPrice }): ReactNode {
  const nowMs = useNow();
  const tradedAtMs = getLastTradeTimeMs(price);
  return tradedAtMs === null ? 'No trades yet' : formatAge(nowMs - tradedAtMs);
}

function BuyFigures({ price, margin }: { price: ItemPrice; margin: number | null }): ReactNode {
  return (
    <View style={styles.figures}>
      <Text variant="strong" align="right">
        <Text variant="small" color="textMuted">
          {'Buy '}
        </Text>
        {formatShortCoins(price.high)}
        <StaleMark tradedAtMs={price.highTimeMs} />
      </Text>
      <Text variant="small" align="right" color={getChangeColor(margin)}>
        {margin === null ? (
          <TradeAge price={price} />
        ) : (
          `${formatChange(margin, formatShortCoins)} after tax`
        )}
      </Text>
    </View>
  );
}

/** A press opens the item; a long press adds it to the watchlist or removes it. */
export const PriceRow = memo(function PriceRow({
  item,
  market,
  searchText,
}: PriceRowProps): ReactNode {
  const { showToast, contentSize } = useToolHost();
  const openItem = useOpenItem();
  const toggleWatchedItem = useToggleWatchedItem();
  const price = useSeenQuote(market, item.id)?.data;
  const margin = price && searchText === undefined ? getMarginAfterTax(item.id, price) : null;

  function toggleWithToast(): void {
    showToast({
      message: toggleWatchedItem(item) ? 'Added to watchlist' : 'Removed from watchlist',
      action: { label: 'Undo', onPress: () => void toggleWatchedItem(item) },
    });
  }

  const subtitle = price && (
    <>
      {`Sell ${formatShortCoins(price.low)}`}
      <StaleMark tradedAtMs={price.lowTimeMs} />
      {margin !== null && contentSize.width >= MIN_WIDTH_FOR_MARGIN_AND_AGE && (
        <>
          {' · '}
          <TradeAge price={price} />
        </>
      )}
    </>
  );
  return (
    <ListRow
      leading={<ItemIcon itemId={item.id} />}
      title={<HighlightedText text={item.name} query={searchText ?? ''} />}
      subtitle={subtitle ?? 'No saved price'}
      trailing={price && <BuyFigures price={price} margin={margin} />}
      onPress={() => openItem(item)}
      onLongPress={toggleWithToast}
    />
  );
});

const styles = StyleSheet.create({ figures: { maxWidth: '45%' } });
