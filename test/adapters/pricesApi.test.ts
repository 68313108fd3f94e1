import * as fc from 'fast-check';
import { getGameServerOrigins } from '../../dev/gameServers/gameServerOrigins';
import { startGameServers } from '../../dev/gameServers/startGameServers';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { createPricesApi } from '../../src/adapters/prices/createPricesApi';
import {
  parseLatestResponse,
  parseMappingResponse,
  parseTimeseriesResponse,
} from '../../src/adapters/prices/parsePricesResponses';
import type { PricesApi } from '../../src/services/PricesApi';
import { setUpHttpServers } from '../support/startHttpServer';

const startHttpServer = setUpHttpServers();

const REQUESTS = {
  getItems: (api: PricesApi) => api.getItems(),
  getLatestPrices: (api: PricesApi) => api.getLatestPrices('main'),
  getPriceHistory: (api: PricesApi) => api.getPriceHistory('main', 4151, '7d'),
};

async function startApi(status: number, body: string) {
  const urls: unknown[] = [];
  const origin = await startHttpServer((request, response) => {
    urls.push(request.url);
    response.writeHead(status).end(body);
  });
  return { api: createPricesApi(createHttpClient('test'), origin), urls };
}

describe.each(Object.entries(REQUESTS))('%s', (_name, sendRequest) => {
  test.each([
    ['status 429', 429, '', 'rateLimited'],
    ['status 500', 500, '', 'unavailable'],
    ['an HTML body', 200, '<html>Down for maintenance</html>', 'malformed'],
    ['a truncated body', 200, '{"data":{"2":{"high":24', 'malformed'],
    ['an error object', 200, '{"error":"invalid"}', 'malformed'],
    ['an empty array', 200, '[]', 'malformed'],
    ['an empty table', 200, '{"data":{}}', 'malformed'],
  ])('rejects %s', async (_description, status, body, kind) => {
    const { api } = await startApi(status, body);

    await expect(sendRequest(api)).rejects.toMatchObject({ kind });
  });
});

test("requests a Hardcore Worlds history from that market's path", async () => {
  const body = { data: [], startTimestamp: 0, endTimestamp: 1, timestep: 1 };
  const { api, urls } = await startApi(200, JSON.stringify(body));

  await api.getPriceHistory('hardcore', 4151, '30d');

  expect(urls).toEqual(['/api/v2/osrs-hc/timeseries?id=4151&lookback=30d']);
});

test('the fake server gives a price that traded within the last hour', async () => {
  const { baseUrl, stop } = await startGameServers();
  const api = createPricesApi(createHttpClient('test'), getGameServerOrigins(baseUrl).prices);

  const prices = await api.getLatestPrices('main').finally(stop);

  expect(prices.get(4151)?.highTimeMs).toBeGreaterThan(Date.now() - 3_600_000);
});

test('no parser passes on a field of the wrong type', async () => {
  const field = fc.oneof(
    { arbitrary: fc.nat(), weight: 8 },
    { arbitrary: fc.constantFrom(null, undefined, '5', {}, true), weight: 1 },
  );
  const createRecord = (keys: string) =>
    fc.record(Object.fromEntries(keys.split(' ').map((key) => [key, field])));
  const parseResults = fc.oneof(
    createRecord('id limit highalch').map((row) => () => {
      const [item] = parseMappingResponse([{ ...row, name: 'Pot' }]);
      return [item?.id, item?.buyLimit, item?.highAlchValue];
    }),
    createRecord('high highTime low lowTime').map(
      (row) => () => Object.values(parseLatestResponse({ data: { 2: row } }).get(2) ?? {}),
    ),
    createRecord('timestamp avgHighPrice avgLowPrice highPriceVolume lowPriceVolume').map(
      (row) => () => {
        const body = { data: [row], startTimestamp: 0, endTimestamp: 1, timestep: 1 };
        return parseTimeseriesResponse(body).points.flatMap(Object.values);
      },
    ),
  );

  await fc.assert(
    fc.property(parseResults, (parseValues) => {
      try {
        return parseValues().every((value) => value === null || Number.isFinite(value));
      } catch (error) {
        return error instanceof TypeError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
