import { formatNumber, formatQuantity } from '../../game/quantity';

const MIN_ABBREVIATED_COIN_COUNT = 10_000_000;

/** For a row or a window: exact up to seven digits, then `14.6m`. */
export function formatShortCoins(value: number | null): string {
  const isLong = value !== null && Math.abs(value) >= MIN_ABBREVIATED_COIN_COUNT;
  return isLong ? formatQuantity(value) : formatNumber(value);
}
