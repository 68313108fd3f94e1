import type { ItemPrice, PriceHistory } from '../../../services/PricesApi';

export function getTotalVolume({ points }: PriceHistory): number {
  return points.reduce((total, { volume }) => total + volume, 0);
}

/** The instant-buy price, or the instant-sell price of an item that nobody has bought instantly. */
export function getHeadlineSide({ high }: ItemPrice): 'high' | 'low' {
  return high === null ? 'low' : 'high';
}

/** From the first trade of `history` on the headline side to `price`; null without either. */
export function getChangePercent(price: ItemPrice, { points }: PriceHistory): number | null {
  const side = getHeadlineSide(price);
  const firstPrice = points.find((point) => point[side] !== null)?.[side];
  const lastPrice = price[side];
  return firstPrice && lastPrice !== null ? (lastPrice / firstPrice - 1) * 100 : null;
}
