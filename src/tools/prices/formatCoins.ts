import { formatNumber, formatQuantity } from '../../game/quantity';

export const MILLION = 1_000_000;
export const BILLION = 1_000_000_000;

/** The exact form below `minAbbreviatedValue`, then `14.6m`, and `1.012b` for billions. */
export function formatCoins(value: number | null, minAbbreviatedValue: number): string {
  if (value === null || Math.abs(value) < minAbbreviatedValue) return formatNumber(value);
  return Math.abs(value) < BILLION ? formatQuantity(value) : `${formatNumber(value / BILLION, 3)}b`;
}

/** For a row or a window: exact up to seven digits. */
export function formatShortCoins(value: number | null): string {
  return formatCoins(value, 10 * MILLION);
}
