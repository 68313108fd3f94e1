import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Market } from '../../../features/market/useMarket';
import type { NamedItem } from '../../../features/search/items/itemDocument';
import { HighlightQueryContext } from '../../../ui/HighlightedText';
import { Divider, SectionHeading } from '../../../ui/layout';
import { ListBody } from '../../../ui/ListBody';
import { RESIZE_HANDLE_SIZE } from '../../../ui/resizeHandle';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { getMarketNotice } from '../../../features/market/markets';
import { PriceAgeLabel } from '../PriceAgeLabel';
import { PriceRow } from './PriceRow';

/** A string is the heading of a section. */
type ListEntry = NamedItem | string;

interface PriceListProps {
  entries: readonly ListEntry[];
  /** Names the list in the footer. */
  subject: string | null;
  /** Set for search results. */
  searchText?: string;
  /** Scrolls with the list, below its last entry. */
  listFooter?: ReactElement | null;
  market: Market;
  query: Pick<UseQueryResult, 'isError'>;
}

/** Saved prices differ in age, and the footer must not understate it. */
function getOldestFetchTimeMs(entries: readonly ListEntry[], market: Market): number {
  const items = entries.filter((entry) => typeof entry !== 'string');
  // The quotes of a complete market are all from one response.
  const sampledItems = market.isComplete ? items.slice(0, 1) : items;
  return Math.min(...sampledItems.map(({ id }) => market.getQuote(id)?.fetchedAtMs ?? Infinity));
}

/** At least one item of `entries` must have a quote. */
export function PriceList({
  entries,
  subject,
  searchText,
  listFooter,
  market,
  query,
}: PriceListProps): ReactNode {
  const styles = useStyles();
  const isSearchResult = searchText !== undefined;
  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry }) =>
      typeof entry === 'string' ? (
        <View style={styles.heading}>
          <SectionHeading title={entry} />
        </View>
      ) : (
        <PriceRow item={entry} market={market} isSearchResult={isSearchResult} />
      ),
    [styles, market, isSearchResult],
  );

  return (
    <>
      <HighlightQueryContext value={searchText ?? ''}>
        <ListBody
          scrollResetKey={searchText}
          data={entries}
          keyExtractor={(entry) => (typeof entry === 'string' ? entry : String(entry.id))}
          getItemType={(entry) => typeof entry}
          renderItem={renderEntry}
          ListFooterComponent={listFooter}
          ItemSeparatorComponent={Divider}
        />
      </HighlightQueryContext>
      <Divider />
      <View style={styles.footer}>
        <PriceAgeLabel
          subject={getMarketNotice(market.id) ?? subject}
          fetchedAtMs={getOldestFetchTimeMs(entries, market)}
          query={query}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  heading: {
    paddingHorizontal: gutter,
    paddingTop: isCompact ? 0 : SPACING.md,
    paddingBottom: isCompact ? SPACING.xs : SPACING.sm,
  },
  footer: {
    paddingLeft: gutter,
    paddingRight: RESIZE_HANDLE_SIZE,
    paddingVertical: isCompact ? 2 : SPACING.sm,
  },
}));
