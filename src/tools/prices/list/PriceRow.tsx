import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemIcon } from '../../../features/icons/ItemIcon';
import { useOpenItem, useToggleWatchedItem } from '../../../features/market/itemLists';
import { getMarginAfterTax } from '../../../features/market/priceFigures';
import { useSeenQuote, type Market } from '../../../features/market/useMarket';
import type { NamedItem } from '../../../features/search/items/itemDocument';
import { useToolHost } from '../../../host/ToolHost';
import { useHasStackedLayout } from '../../../ui/adaptiveLayout';
import { HighlightedText } from '../../../ui/HighlightedText';
import { ListRow } from '../../../ui/ListRow';
import { BuyPrice, MarginOrAge, RowSubtitle } from './rowFigures';

interface PriceRowProps {
  item: NamedItem;
  market: Market;
  /** A search result shows its age where a watched item shows its margin. */
  isSearchResult: boolean;
}

/** A press opens the item; a long press adds it to the watchlist or removes it. */
export const PriceRow = memo(function PriceRow({
  item,
  market,
  isSearchResult,
}: PriceRowProps): ReactNode {
  const { showToast } = useToolHost();
  const isStacked = useHasStackedLayout();
  const openItem = useOpenItem();
  const toggleWatchedItem = useToggleWatchedItem();
  const price = useSeenQuote(market, item.id)?.data;
  const margin = price && !isSearchResult ? getMarginAfterTax(item.id, price) : null;

  function toggleWithToast(): void {
    showToast({
      message: toggleWatchedItem(item) ? 'Added to watchlist' : 'Removed from watchlist',
      action: { label: 'Undo', onPress: () => void toggleWatchedItem(item) },
    });
  }

  return (
    <ListRow
      leading={<ItemIcon itemId={item.id} />}
      title={<HighlightedText text={item.name} />}
      subtitle={
        price ? (
          <RowSubtitle itemId={item.id} price={price} margin={margin} isStacked={isStacked} />
        ) : (
          'No saved price'
        )
      }
      lineCount={isStacked ? 0 : undefined}
      trailing={
        price &&
        !isStacked && (
          <View style={styles.figures}>
            <BuyPrice price={price} />
            <MarginOrAge itemId={item.id} price={price} margin={margin} />
          </View>
        )
      }
      accessibilityHint="Opens the item. A long press adds it to the watchlist or removes it."
      onPress={() => openItem(item)}
      onLongPress={toggleWithToast}
    />
  );
});

const styles = StyleSheet.create({ figures: { maxWidth: '45%' } });
