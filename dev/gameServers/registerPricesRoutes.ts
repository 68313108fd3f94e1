import type { FastifyInstance } from 'fastify';
import { readRecording } from './referenceData';
import { createSampleHistory, LOOKBACKS } from './samplePriceHistory';
import { SAMPLE_ITEMS } from './samplePricedItems';

/** The Unix time of the `/latest` recording. All trade times move by its distance from the present. */
const RECORDING_TIME = 1798480574;
const PRICE_FACTORS_BY_MARKET = { osrs: 1, 'osrs-hc': 1.6 };
/** A sample item above this price last sold hours ago. */
const MIN_RARELY_TRADED_PRICE = 2_000_000_000;

type LatestRow = Record<'high' | 'highTime' | 'low' | 'lowTime', number | null>;

function readMapping(): string {
  const rows = SAMPLE_ITEMS.map(([id, name, members, limit, highalch]) => ({
    id,
    name,
    members,
    examine: '',
    icon: `${name}.png`,
    limit: limit ?? undefined,
    highalch: highalch ?? undefined,
  }));
  return readRecording('prices/v2-mapping-2026-12-28.json') ?? JSON.stringify(rows);
}

function readLatestRows(): Record<string, LatestRow> {
  const recording = readRecording('prices/v2-latest-2026-12-28.json');
  if (recording !== null)
    return (JSON.parse(recording) as { data: Record<string, LatestRow> }).data;
  return Object.fromEntries(
    SAMPLE_ITEMS.map(([id, , , , , price]) => [
      id,
      {
        high: price,
        highTime: RECORDING_TIME - (id % 200),
        low: Math.round(price * (0.995 - (id % 4) / 100)),
        lowTime: RECORDING_TIME - (price > MIN_RARELY_TRADED_PRICE ? 20_000 : id % 400),
      },
    ]),
  );
}

function toPresentRow(row: LatestRow, priceFactor: number): LatestRow {
  const timeOffset = Math.floor(Date.now() / 1000) - RECORDING_TIME;
  return {
    high: row.high && Math.round(row.high * priceFactor),
    highTime: row.highTime && row.highTime + timeOffset,
    low: row.low && Math.round(row.low * priceFactor),
    lowTime: row.lowTime && row.lowTime + timeOffset,
  };
}

export function registerPricesRoutes(app: FastifyInstance): void {
  const mapping = readMapping();
  const latestRows = readLatestRows();

  for (const [market, priceFactor] of Object.entries(PRICE_FACTORS_BY_MARKET)) {
    const basePath = `/api/v2/${market}`;

    app.get(`${basePath}/mapping`, (_request, reply) =>
      reply.type('application/json').send(mapping),
    );

    app.get(`${basePath}/latest`, () => ({
      data: Object.fromEntries(
        Object.entries(latestRows).map(([id, row]) => [id, toPresentRow(row, priceFactor)]),
      ),
    }));

    app.get<{ Querystring: { id?: string; lookback?: string } }>(
      `${basePath}/timeseries`,
      ({ query: { id = '', lookback = '' } }, reply) => {
        const range = LOOKBACKS.get(lookback);
        if (range === undefined) return reply.code(400).send({ error: 'Invalid lookback' });
        const price = latestRows[id]?.high ?? latestRows[id]?.low ?? null;
        return reply.send(createSampleHistory(Number(id), price && price * priceFactor, range));
      },
    );
  }
}
