import { memo, type ReactNode } from 'react';
import { formatAge } from '../../../features/clock/formatAge';
import { useNow } from '../../../features/clock/useNow';
import { getLastTradeTimeMs, isPriceStale } from '../../../features/market/priceFigures';
import { formatChange } from '../../../game/quantity';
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

function TradeAge({ price }: { price: ItemPrice }): ReactNode {
  const nowMs = useNow();
  const tradedAtMs = getLastTradeTimeMs(price);
  return tradedAtMs === null ? 'No trades yet' : formatAge(nowMs - tradedAtMs);
}

interface FigureProps {
  price: ItemPrice;
  margin: number | null;
}

/** The margin after tax, or the age of the last trade for a row without one. */
export const MarginOrAge = memo(function MarginOrAge({ price, margin }: FigureProps): ReactNode {
  return (
    <Text variant="small" align="right" color={getChangeColor(margin)}>
      {margin === null ? (
        <TradeAge price={price} />
      ) : (
        `${formatChange(margin, formatShortCoins)} after tax`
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
  price,
  margin,
  isStacked,
}: FigureProps & { isStacked: boolean }): ReactNode {
  const hasRoomForAge = useScaledContentSize().width >= MIN_WIDTH_FOR_MARGIN_AND_AGE;
  if (isStacked) {
    return (
      <>
        <BuyPrice price={price} />
        {'\n'}
        <SellPrice price={price} />
        {'\n'}
        <MarginOrAge price={price} margin={margin} />
      </>
    );
  }
  return (
    <>
      <SellPrice price={price} />
      {margin !== null && hasRoomForAge && (
        <>
          {' · '}
          <TradeAge price={price} />
        </>
      )}
    </>
  );
});
