import type {
  Item,
  ItemPrice,
  LatestPrices,
  PriceHistory,
  PricePoint,
} from '../../services/PricesApi';

// These bodies have thousands of rows. A schema library would take 50 times as long as JSON.parse.

type Fields = Record<string, unknown>;

function readFields(value: unknown): Fields {
  if (typeof value === 'object' && value !== null) return value as Fields;
  throw new TypeError(`Expected an object, received ${typeof value}`);
}

function readArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new TypeError(`Expected an array, received ${typeof value}`);
}

function readNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  throw new TypeError(`Expected a number, received ${typeof value}`);
}

function readNullableNumber(value: unknown): number | null {
  return value === null ? null : readNumber(value);
}

function parseItem(row: unknown): Item {
  const { id, name, members, limit, highalch } = readFields(row);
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
  const items = readArray(body).map(parseItem);
  if (items.length === 0) throw new TypeError('The mapping has no rows');
  return items;
}

function parseItemPrice(row: unknown): ItemPrice {
  const { high, highTime, low, lowTime } = readFields(row);
  return {
    high: high === null ? null : readNumber(high),
    highTimeMs: high === null ? null : readNumber(highTime) * 1000,
    low: low === null ? null : readNumber(low),
    lowTimeMs: low === null ? null : readNumber(lowTime) * 1000,
  };
}

/** An empty table is an error, so that it never replaces the saved prices. */
export function parseLatestResponse(body: unknown): LatestPrices {
  const rows = readFields(readFields(body).data);
  const prices = new Map<number, ItemPrice>();
  for (const itemId of Object.keys(rows)) prices.set(Number(itemId), parseItemPrice(rows[itemId]));
  if (prices.size === 0) throw new TypeError('"data" has no prices');
  return prices;
}

function parsePricePoint(row: unknown): PricePoint {
  const fields = readFields(row);
  return {
    timeMs: readNumber(fields.timestamp) * 1000,
    high: readNullableNumber(fields.avgHighPrice),
    low: readNullableNumber(fields.avgLowPrice),
    volume: readNumber(fields.highPriceVolume) + readNumber(fields.lowPriceVolume),
  };
}

export function parseTimeseriesResponse(body: unknown): PriceHistory {
  const { data, startTimestamp, endTimestamp, timestep } = readFields(body);
  return {
    points: readArray(data)
      .map(parsePricePoint)
      .filter(({ high, low }) => high !== null || low !== null)
      .sort((first, second) => first.timeMs - second.timeMs),
    startMs: readNumber(startTimestamp) * 1000,
    endMs: readNumber(endTimestamp) * 1000,
    stepMs: readNumber(timestep) * 1000,
  };
}
