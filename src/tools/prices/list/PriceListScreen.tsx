import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isItemQuery, useItemSearch } from '../../../features/market/useItemSearch';
import { useToolState } from '../../../features/storage/toolState';
import { useHasStackedLayout } from '../../../ui/adaptiveLayout';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { useTheme } from '../../../ui/theme';
import { searchState } from '../pricesState';
import { MarketButton, MarketPicker } from './MarketPicker';
import { SearchResults } from './SearchResults';
import { Watchlist } from './Watchlist';

export function PriceListScreen(): ReactNode {
  const { isCompact } = useTheme();
  const [{ searchText }, setSearchState] = useToolState(searchState);
  // Indexing starts at the first focus, so that it is usually done by the second character.
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const hasMarketButton = useHasStackedLayout() || isCompact;
  const { matches, matchedText } = useItemSearch(
    searchText,
    hasHadFocus || isItemQuery(searchText),
  );

  const header = (
    <Row gap={hasMarketButton ? 0 : undefined}>
      <SearchField
        label="Search items"
        value={searchText}
        onChangeText={(text) => setSearchState({ searchText: text })}
        onFocus={() => setHasHadFocus(true)}
        containerStyle={styles.field}
      />
      {hasMarketButton ? <MarketButton /> : <MarketPicker />}
    </Row>
  );
  return (
    <Screen header={header}>
      {isItemQuery(matchedText) ? (
        <SearchResults searchText={matchedText} matches={matches} />
      ) : (
        <Watchlist onSearch={(text) => setSearchState({ searchText: text })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, minWidth: 150 } });
