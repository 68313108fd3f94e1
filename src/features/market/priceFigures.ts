import { getSaleTax } from '../../game/saleTax';
import type { Item, ItemPrice } from '../../services/PricesApi';

const MAX_FRESH_PRICE_AGE_MS = 60 * 60_000;

/** A side that has never traded is missing, not stale. */
export function isPriceStale(tradedAtMs: number | null, nowMs: number): boolean {
  return tradedAtMs !== null && nowMs - tradedAtMs > MAX_FRESH_PRICE_AGE_MS;
}

/** The profit of buying at the low price and selling at the high price, before tax. */
export function getMargin({ high, low }: ItemPrice): number | null {
  return high === null || low === null ? null : high - low;
}

export function getMarginAfterTax(itemId: number, { high, low }: ItemPrice): number | null {
  return high === null || low === null ? null : high - getSaleTax(itemId, high) - low;
}

/** The profit of High Level Alchemy when the item and one nature rune are bought instantly. */
export function getHighAlchProfit(
  { highAlchValue }: Item,
  { high }: ItemPrice,
  natureRunePrice: number | null,
): number | null {
  if (highAlchValue === null || high === null || natureRunePrice === null) return null;
  return highAlchValue - high - natureRunePrice;
}
