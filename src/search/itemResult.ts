import { formatAge } from '../features/clock/formatAge';
import { getMarketNotice } from '../features/market/markets';
import { isPriceStale } from '../features/market/priceFigures';
import type { QuotedItem } from '../features/market/useQuotedItems';
import type { ItemPrice } from '../services/PricesApi';
import { formatShortCoins } from '../tools/prices/formatCoins';
import type { SearchResult } from './SearchResult';

function describeSellPrice({ low, lowTimeMs }: ItemPrice, nowMs: number): string {
  return `Sell ${formatShortCoins(low)}${isPriceStale(lowTimeMs, nowMs) ? ' stale' : ''}`;
}

function describeBuyAge({ highTimeMs }: ItemPrice, nowMs: number): string | undefined {
  if (highTimeMs === null) return undefined;
  const age = formatAge(nowMs - highTimeMs);
  return isPriceStale(highTimeMs, nowMs) ? `stale · ${age}` : age;
}

/** The answer is the buy price, with the age of that side. */
export function toItemResult({ item, price, marketId }: QuotedItem, nowMs: number): SearchResult {
  const subtitleParts = price
    ? [getMarketNotice(marketId), describeSellPrice(price, nowMs)]
    : ['Item'];
  return {
    title: item.name,
    subtitle: subtitleParts.filter((part) => part !== null).join(' · '),
    answer: price && {
      label: 'Buy',
      text: formatShortCoins(price.high),
      note: describeBuyAge(price, nowMs),
      isStale: isPriceStale(price.highTimeMs, nowMs),
    },
    icon: { itemId: item.id },
    route: { toolId: 'prices', params: { itemId: String(item.id) } },
  };
}
