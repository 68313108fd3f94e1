import { Fragment, type ReactNode } from 'react';
import {
  getHighAlchProfit,
  getMargin,
  getMarginAfterTax,
} from '../../../features/market/priceFigures';
import { useSeenQuote, type Market } from '../../../features/market/useMarket';
import { formatChange, formatNumber } from '../../../game/quantity';
import { getBreakEvenPrice, getSaleTax, isTaxExempt, MAX_SALE_TAX } from '../../../game/saleTax';
import type { Item, ItemPrice, PriceHistory } from '../../../services/PricesApi';
import type { ColorName } from '../../../ui/colors';
import { getChangeColor, ValueRow } from '../../../ui/figures';
import { Card, Divider } from '../../../ui/layout';
import { getTotalVolume } from './historyFigures';
import type { PriceRange } from './priceRanges';

const NATURE_RUNE_ID = 561;

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

interface ItemFiguresProps {
  item: Item;
  price: ItemPrice;
  market: Market;
  history: PriceHistory | undefined;
  range: PriceRange;
}

function getAfterTaxLabel(itemId: number, { high }: ItemPrice): string {
  if (isTaxExempt(itemId)) return 'After tax (exempt)';
  return getSaleTax(itemId, high ?? 0) === MAX_SALE_TAX ? 'After tax (5m cap)' : 'After 2% tax';
}

function createProfitFigure(label: string, profit: number | null): Figure {
  return { label, value: formatChange(profit), color: getChangeColor(profit) };
}

function FigureCard({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Card isPadded={false}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <Divider />}
          <ValueRow {...figure} />
        </Fragment>
      ))}
    </Card>
  );
}

/** What a flip earns: bought at the sell price, and sold at the buy price. */
export function FlipFigures({ item, price }: Pick<ItemFiguresProps, 'item' | 'price'>): ReactNode {
  const breakEvenPrice = price.low === null ? null : getBreakEvenPrice(item.id, price.low);
  return (
    <FigureCard
      figures={[
        { label: 'Margin', value: formatNumber(getMargin(price)) },
        createProfitFigure(getAfterTaxLabel(item.id, price), getMarginAfterTax(item.id, price)),
        { label: 'Break-even sale', value: formatNumber(breakEvenPrice) },
      ]}
    />
  );
}

export function ItemFigures({ item, price, market, history, range }: ItemFiguresProps): ReactNode {
  const natureRunePrice = useSeenQuote(market, NATURE_RUNE_ID)?.data.high ?? null;
  const margin = getMarginAfterTax(item.id, price);
  const limitProfit = margin === null || item.buyLimit === null ? null : margin * item.buyLimit;
  return (
    <FigureCard
      figures={[
        { label: 'Buy limit', value: formatNumber(item.buyLimit) },
        createProfitFigure('Profit per buy limit', limitProfit),
        {
          label: `Volume ${range.period}`,
          value: formatNumber(history && getTotalVolume(history)),
        },
        { label: 'High alch', value: formatNumber(item.highAlchValue) },
        createProfitFigure('High alch profit', getHighAlchProfit(item, price, natureRunePrice)),
      ]}
    />
  );
}
