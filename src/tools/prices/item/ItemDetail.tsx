import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PriceQuote } from '../../../features/market/savedPrices';
import type { Market } from '../../../features/market/useMarket';
import { useIsOnline } from '../../../features/query/useDataAgeLabel';
import { BOND_ITEM_ID } from '../../../game/saleTax';
import { useToolHost } from '../../../host/ToolHost';
import type { Item } from '../../../services/PricesApi';
import { useHasTwoPanes } from '../../../ui/adaptiveLayout';
import { Banner } from '../../../ui/Banner';
import { Fill, Row } from '../../../ui/layout';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { SPACING, useTheme } from '../../../ui/theme';
import { getMarketNotice } from '../../../features/market/markets';
import { PriceAgeLabel } from '../PriceAgeLabel';
import { HeadlinePrice } from './HeadlinePrice';
import { BuyLimitTimerButton, WikiButton } from './ItemActions';
import { FlipFigures, ItemFigures } from './ItemFigures';
import { ItemHeader } from './ItemHeader';
import { PriceChartCard } from './PriceChartCard';
import { PriceTiles } from './PriceTiles';
import { usePriceHistory } from './usePriceHistory';

/** Below this content height, the prices precede the chart so that they need no scrolling. */
const CHART_FIRST_MIN_HEIGHT = 500;
const MAX_CHART_LAG_MS = 60 * 60_000;
const BOND_FEE_MESSAGE =
  'Reselling a bought bond costs 10% of its value. The margins leave that fee out.';

interface ItemDetailProps {
  item: Item;
  quote: PriceQuote;
  market: Market;
  query: Pick<UseQueryResult, 'isError'>;
}

export function ItemDetail({ item, quote, market, query }: ItemDetailProps): ReactNode {
  const { contentSize } = useToolHost();
  const { isCompact, gap } = useTheme();
  const { range, historyQuery } = usePriceHistory(market.id, item.id);
  // A saved chart can be weeks older than the price, so no figure combines the two.
  const isChartOutdated =
    historyQuery.data !== undefined &&
    quote.fetchedAtMs - historyQuery.dataUpdatedAt > MAX_CHART_LAG_MS;
  const history = isChartOutdated ? undefined : historyQuery.data;
  const price = quote.data;
  useEffect(() => market.saveQuote(item.id), [market, item.id]);
  const isOutdated = !useIsOnline() || query.isError;
  const ageLabel = (
    <PriceAgeLabel
      subject={isOutdated ? getMarketNotice(market.id) : 'OSRS Wiki prices'}
      fetchedAtMs={quote.fetchedAtMs}
      query={query}
    />
  );
  const isChartFirst = !isCompact && contentSize.height >= CHART_FIRST_MIN_HEIGHT;
  const hasTwoPanes = useHasTwoPanes();
  const tiles = <PriceTiles itemId={item.id} price={price} />;
  const chart = (
    <PriceChartCard historyQuery={historyQuery} range={range} isOutdated={isChartOutdated} />
  );
  const heading = (
    <>
      <ItemHeader item={item} marketId={market.id} notice={isOutdated && ageLabel} />
      {!isCompact && <HeadlinePrice price={price} history={history} range={range} />}
    </>
  );

  return (
    <Screen>
      <ScrollBody>
        {hasTwoPanes ? (
          <Row gap={gap} style={styles.panes}>
            <Fill style={styles.summaryPane}>
              {heading}
              {tiles}
            </Fill>
            <Fill>{chart}</Fill>
          </Row>
        ) : (
          <>
            {heading}
            {isChartFirst ? chart : tiles}
            {isChartFirst ? tiles : chart}
          </>
        )}
        {item.id === BOND_ITEM_ID && <Banner tone="warning" message={BOND_FEE_MESSAGE} />}
        <FlipFigures item={item} price={price} />
        <BuyLimitTimerButton item={item} />
        <ItemFigures item={item} price={price} market={market} history={history} range={range} />
        <WikiButton item={item} />
        {!isOutdated && ageLabel}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  summaryPane: { justifyContent: 'space-between', gap: SPACING.md },
});
