import { memo, useMemo, type ReactNode } from 'react';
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
  /** Set for a search result, which shows its age where a watched item shows its margin. */
  searchText?: string;
}

/** A press opens the item; a long press adds it to the watchlist or removes it. */
export const PriceRow = memo(function PriceRow({
  item,
  market,
  searchText,
}: PriceRowProps): ReactNode {
  const { showToast } = useToolHost();
  const isStacked = useHasStackedLayout();
  const openItem = useOpenItem();
  const toggleWatchedItem = useToggleWatchedItem();
  const price = useSeenQuote(market, item.id)?.data;
  const margin = price && searchText === undefined ? getMarginAfterTax(item.id, price) : null;
  // A keystroke changes only the highlighted part of the name.
  const icon = useMemo(() => <ItemIcon itemId={item.id} />, [item.id]);

  function toggleWithToast(): void {
    showToast({
      message: toggleWatchedItem(item) ? 'Added to watchlist' : 'Removed from watchlist',
      action: { label: 'Undo', onPress: () => void toggleWatchedItem(item) },
    });
  }

  return (
    <ListRow
      leading={icon}
      title={<HighlightedText text={item.name} query={searchText ?? ''} />}
      subtitle={
        price ? (
          <RowSubtitle price={price} margin={margin} isStacked={isStacked} />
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
            <MarginOrAge price={price} margin={margin} />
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
