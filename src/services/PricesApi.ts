export const MARKET_IDS = ['main', 'hardcore'] as const;
export type MarketId = (typeof MARKET_IDS)[number];

export type Lookback = '24h' | '7d' | '30d' | '6m' | '1y';

export interface Item {
  id: number;
  name: string;
  isMembers: boolean;
  /** How many one player may buy in four hours; null when it is not known. */
  buyLimit: number | null;
  highAlchValue: number | null;
}

/** The last trade on each side. A side without any trade has a null price and a null time. */
export interface ItemPrice {
  /** The last instant-buy price. It can be below `low`. */
  high: number | null;
  highTimeMs: number | null;
  /** The last instant-sell price. */
  low: number | null;
  lowTimeMs: number | null;
}

/** By item id. An item that has never traded is absent. */
export type LatestPrices = ReadonlyMap<number, ItemPrice>;

/** The averages of one interval. A side without a trade in it is null. */
export interface PricePoint {
  timeMs: number;
  high: number | null;
  low: number | null;
  volume: number;
}

export interface PriceHistory {
  /** Oldest first. An interval without any trade is omitted. */
  points: PricePoint[];
  startMs: number;
  endMs: number;
  stepMs: number;
}

export interface PricesApi {
  /** Every tradeable item. */
  getItems(): Promise<Item[]>;
  getLatestPrices(marketId: MarketId): Promise<LatestPrices>;
  getPriceHistory(marketId: MarketId, itemId: number, lookback: Lookback): Promise<PriceHistory>;
}
