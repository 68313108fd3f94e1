import type {
  Item,
  ItemPrice,
  LatestPrices,
  PriceHistory,
  PricePoint,
} from '../../services/PricesApi';
import { readArray, readNumber, readObject, type JsonObject } from '../jsonFields';

function readNullableNumber(value: unknown, fieldName: string): number | null {
  return value === null ? null : readNumber(value, fieldName);
}

function parseItem(row: unknown): Item {
  const { id, name, members, limit, highalch } = readObject(row, 'row');
  if (typeof id !== 'number' || typeof name !== 'string') {
    throw new TypeError('A mapping row needs a numeric "id" and a string "name"');
  }
  return {
    id,
    name,
    isMembers: members === true,
    buyLimit: typeof limit === 'number' ? limit : null,
    highAlchValue: typeof highalch === 'number' ? highalch : null,
  };
}

/** An empty mapping is an error, so that it never replaces the saved one. */
export function parseMappingResponse(body: unknown): Item[] {
  const items = readArray(body, 'body').map(parseItem);
  if (items.length === 0) throw new TypeError('The mapping has no rows');
  return items;
}

/** Runs for thousands of rows a minute, so it checks the fields without a call for each. */
function parseItemPrice(row: unknown): ItemPrice {
  const { high, highTime, low, lowTime } = row as JsonObject;
  const hasHigh = typeof high === 'number' && typeof highTime === 'number';
  const hasLow = typeof low === 'number' && typeof lowTime === 'number';
  if ((!hasHigh && high !== null) || (!hasLow && low !== null)) {
    throw new TypeError('Fields "high" and "low" must each be null, or a number with its time');
  }
  return {
    high: hasHigh ? high : null,
    highTimeMs: hasHigh ? highTime * 1000 : null,
    low: hasLow ? low : null,
    lowTimeMs: hasLow ? lowTime * 1000 : null,
  };
}

/** An empty table is an error, so that it never replaces the saved prices. */
export function parseLatestResponse(body: unknown): LatestPrices {
  const rows = readObject(readObject(body, 'body').data, 'data');
  const prices = new Map<number, ItemPrice>();
  for (const itemId of Object.keys(rows)) prices.set(Number(itemId), parseItemPrice(rows[itemId]));
  if (prices.size === 0) throw new TypeError('"data" has no prices');
  return prices;
}

function parsePricePoint(row: unknown): PricePoint {
  const fields = readObject(row, 'row');
  return {
    timeMs: readNumber(fields.timestamp, 'timestamp') * 1000,
    high: readNullableNumber(fields.avgHighPrice, 'avgHighPrice'),
    low: readNullableNumber(fields.avgLowPrice, 'avgLowPrice'),
    volume:
      readNumber(fields.highPriceVolume, 'highPriceVolume') +
      readNumber(fields.lowPriceVolume, 'lowPriceVolume'),
  };
}

export function parseTimeseriesResponse(body: unknown): PriceHistory {
  const { data, startTimestamp, endTimestamp, timestep } = readObject(body, 'body');
  return {
    points: readArray(data, 'data')
      .map(parsePricePoint)
      .filter(({ high, low }) => high !== null || low !== null)
      .sort((first, second) => first.timeMs - second.timeMs),
    startMs: readNumber(startTimestamp, 'startTimestamp') * 1000,
    endMs: readNumber(endTimestamp, 'endTimestamp') * 1000,
    stepMs: readNumber(timestep, 'timestep') * 1000,
  };
}
