import { memo, type ReactNode } from 'react';
import { formatAge } from '../../../features/clock/formatAge';
import { useNow } from '../../../features/clock/useNow';
import { isPriceStale } from '../../../features/market/priceFigures';
import { formatChange } from '../../../game/quantity';
import { BOND_ITEM_ID } from '../../../game/saleTax';
import { useToolHost } from '../../../host/ToolHost';
import type { ItemPrice } from '../../../services/PricesApi';
import { useScaledContentSize } from '../../../ui/adaptiveLayout';
import { getChangeColor } from '../../../ui/figures';
import { Text } from '../../../ui/Text';
import { formatCoins, formatShortCoins, MILLION } from '../formatCoins';

const MIN_WIDTH_FOR_MARGIN_AND_AGE = 360;
const MIN_WIDTHS_FOR_EXACT_STALE_PRICE = { regular: 360, compact: 280 };

interface SidePriceProps {
  coinCount: number | null;
  tradedAtMs: number | null;
}

/** On a narrow screen, a stale price is abbreviated from a million to make room for its mark. */
function SidePrice({ coinCount, tradedAtMs }: SidePriceProps): ReactNode {
  const { density } = useToolHost();
  const { width } = useScaledContentSize();
  if (!isPriceStale(tradedAtMs, useNow())) return formatShortCoins(coinCount);
  const isNarrow = width < MIN_WIDTHS_FOR_EXACT_STALE_PRICE[density];
  return (
    <>
      {isNarrow ? formatCoins(coinCount, MILLION) : formatShortCoins(coinCount)}
      <Text variant="small" color="accent">
        {' stale'}
      </Text>
    </>
  );
}

function TradeAge({ tradedAtMs }: { tradedAtMs: number | null }): ReactNode {
  const nowMs = useNow();
  return tradedAtMs === null ? 'No trades yet' : formatAge(nowMs - tradedAtMs);
}

interface FigureProps {
  itemId: number;
  price: ItemPrice;
  margin: number | null;
}

/** The margin after tax, or the age of the buy price for a row without one. */
export const MarginOrAge = memo(function MarginOrAge({
  itemId,
  price,
  margin,
}: FigureProps): ReactNode {
  // A bond's margin excludes the fee for reselling it, so it is not shown as a profit.
  const isBond = itemId === BOND_ITEM_ID;
  return (
    <Text variant="small" align="right" color={getChangeColor(isBond ? null : margin)}>
      {margin === null ? (
        <TradeAge tradedAtMs={price.highTimeMs ?? price.lowTimeMs} />
      ) : (
        `${formatChange(margin, formatShortCoins)} ${isBond ? 'before fee' : 'after tax'}`
      )}
    </Text>
  );
});

export const BuyPrice = memo(function BuyPrice({ price }: { price: ItemPrice }): ReactNode {
  return (
    <Text variant="strong" align="right">
      <Text variant="small" color="textMuted">
        {'Buy '}
      </Text>
      <SidePrice coinCount={price.high} tradedAtMs={price.highTimeMs} />
    </Text>
  );
});

function SellPrice({ price }: { price: ItemPrice }): ReactNode {
  return (
    <>
      Sell <SidePrice coinCount={price.low} tradedAtMs={price.lowTimeMs} />
    </>
  );
}

/** The row's text below the name. With large text, it holds the trailing figures too. */
export const RowSubtitle = memo(function RowSubtitle({
  itemId,
  price,
  margin,
  isStacked,
}: FigureProps & { isStacked: boolean }): ReactNode {
  const hasRoomForAge = useScaledContentSize().width >= MIN_WIDTH_FOR_MARGIN_AND_AGE;
  if (isStacked) {
    // The age follows the buy price that it belongs to; a margin follows both prices.
    const marginOrAge = <MarginOrAge itemId={itemId} price={price} margin={margin} />;
    return (
      <>
        <BuyPrice price={price} />
        {margin === null && (
          <>
            {'\n'}
            {marginOrAge}
          </>
        )}
        {'\n'}
        <SellPrice price={price} />
        {margin !== null && (
          <>
            {'\n'}
            {marginOrAge}
          </>
        )}
      </>
    );
  }
  return (
    <>
      <SellPrice price={price} />
      {margin !== null && hasRoomForAge && (
        <>
          {' · '}
          <TradeAge tradedAtMs={price.lowTimeMs} />
        </>
      )}
    </>
  );
});
