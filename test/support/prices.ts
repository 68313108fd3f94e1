import { SAMPLE_ITEMS } from '../../dev/gameServers/samplePricedItems';
import type { Item, ItemPrice, PriceHistory } from '../../src/services/PricesApi';

export const ITEMS: Item[] = SAMPLE_ITEMS.map(([id, name, isMembers, buyLimit, highAlchValue]) => ({
  id,
  name,
  isMembers,
  buyLimit,
  highAlchValue,
}));

export const WHIP_ID = 4151;
export const SHARK_ID = 385;
export const BOND_ID = 13190;
const NATURE_RUNE_ID = 561;
const HOUR_MS = 3_600_000;

/** Both sides traded five minutes ago. */
export function createPrice(high: number, low: number): ItemPrice {
  const tradedAtMs = Date.now() - 5 * 60_000;
  return { high, highTimeMs: tradedAtMs, low, lowTimeMs: tradedAtMs };
}

export function createHistory(): PriceHistory {
  const endMs = Date.now();
  const points = [
    { timeMs: endMs - 2 * HOUR_MS, high: 808_000, low: 800_000, volume: 700 },
    { timeMs: endMs - HOUR_MS, high: 990_000, low: null, volume: 534 },
  ];
  return { points, startMs: endMs - 2 * HOUR_MS, endMs, stepMs: HOUR_MS };
}

/** `overrides` replaces prices by item id. */
export function createPricesApiMock(overrides: [number, ItemPrice][] = []) {
  const prices = new Map([
    [WHIP_ID, createPrice(1_010_000, 1_000_000)],
    [SHARK_ID, createPrice(845, 800)],
    [BOND_ID, createPrice(10_000_000, 9_900_000)],
    [NATURE_RUNE_ID, createPrice(100, 98)],
    ...overrides,
  ]);
  return {
    getItems: jest.fn().mockResolvedValue(ITEMS),
    getLatestPrices: jest.fn().mockResolvedValue(prices),
    getPriceHistory: jest.fn().mockResolvedValue(createHistory()),
  };
}
