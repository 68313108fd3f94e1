import aliasFile from '../../content/item-aliases.json';
import { readRecording } from '../../dev/gameServers/referenceData';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { createPricesApi } from '../../src/adapters/prices/createPricesApi';
import { getMargin, isPriceStale } from '../../src/features/market/priceFigures';
import { splitItemWords } from '../../src/features/search/items/itemDocument';
import { SLANG_WORDS } from '../../src/features/search/items/slangWords';
import { createItemSearch } from '../../src/features/search/itemSearch';
import { describeWithReferenceData } from '../support/describeWithReferenceData';
import { setUpHttpServers } from '../support/startHttpServer';

const NEWEST_TRADE_TIME_MS = 1798480499_000;
const startHttpServer = setUpHttpServers();

async function startApi(fileName: string) {
  const body = readRecording(`prices/${fileName}`);
  const origin = await startHttpServer((_request, response) => response.end(body));
  return createPricesApi(createHttpClient('test'), origin);
}

async function getItems() {
  return (await startApi('v2-mapping-2026-12-28.json')).getItems();
}

async function getPrices() {
  return (await startApi('v2-latest-2026-12-28.json')).getLatestPrices('main');
}

async function getHistory() {
  const api = await startApi('v2-timeseries-4151-lookback-24h-2026-12-15.json');
  return api.getPriceHistory('main', 4151, '24h');
}

describeWithReferenceData('/mapping', () => {
  test('has 4,682 items', async () => {
    expect(await getItems()).toHaveLength(4682);
  });

  test('maps the fields of an item', async () => {
    expect(await getItems()).toContainEqual({
      id: 4151,
      name: 'Abyssal whip',
      isMembers: true,
      buyLimit: 70,
      highAlchValue: 72_000,
    });
  });

  test('has a null buy limit for the 516 items without one', async () => {
    expect((await getItems()).filter(({ buyLimit }) => buyLimit === null)).toHaveLength(516);
  });
});

describeWithReferenceData('/latest', () => {
  test('maps the fields of a price, with times in ms', async () => {
    expect((await getPrices()).get(2)).toEqual({
      high: 247,
      highTimeMs: 1798480481_000,
      low: 242,
      lowTimeMs: 1798480488_000,
    });
  });

  test('keeps a price above 32 bits', async () => {
    expect((await getPrices()).get(20014)?.high).toBe(8_200_000_000);
  });

  test('has no margin for the 14 items with one side missing', async () => {
    const margins = [...(await getPrices()).values()].map(getMargin);

    expect(margins.filter((margin) => margin === null)).toHaveLength(14);
  });

  test('keeps the negative margins of 521 items', async () => {
    const margins = [...(await getPrices()).values()].map(getMargin);

    expect(margins.filter((margin) => margin !== null && margin < 0)).toHaveLength(521);
  });

  test('has a stale side for 2,347 items at the time of its newest trade', async () => {
    const stalePrices = [...(await getPrices()).values()].filter(({ highTimeMs, lowTimeMs }) =>
      [highTimeMs, lowTimeMs].some((timeMs) => isPriceStale(timeMs, NEWEST_TRADE_TIME_MS)),
    );

    expect(stalePrices).toHaveLength(2347);
  });
});

describeWithReferenceData('/timeseries', () => {
  test('has the range and the step of the response', async () => {
    expect(await getHistory()).toMatchObject({
      startMs: 1797274500_000,
      endMs: 1797360900_000,
      stepMs: 300_000,
    });
  });

  test('has the 283 intervals with a trade', async () => {
    expect((await getHistory()).points).toHaveLength(283);
  });

  test('keeps decimal averages and adds the volumes of both sides', async () => {
    expect((await getHistory()).points[0]).toEqual({
      timeMs: 1797274500_000,
      high: 763030.71,
      low: 743896.75,
      volume: 15,
    });
  });
});

describeWithReferenceData('item search on the recorded mapping', () => {
  test('each alias puts the item that it names first', async () => {
    const search = createItemSearch(await getItems());

    const wrongRecords = aliasFile.records.filter(({ alias, itemId, name }) => {
      const [item] = search(alias);
      return item?.id !== itemId || item.name !== name;
    });

    expect(wrongRecords).toEqual([]);
  });

  test('each name puts its own item first', async () => {
    const items = await getItems();
    const search = createItemSearch(items);

    expect(items.filter((item) => search(item.name)[0] !== item)).toEqual([]);
  });

  test('each meaning of a slang word is a word of some item', async () => {
    const itemWords = new Set((await getItems()).flatMap(({ name }) => splitItemWords(name)));

    expect([...SLANG_WORDS.values()].flat().filter((word) => !itemWords.has(word))).toEqual([]);
  });

  test('brew(3) lists three-dose brews first', async () => {
    const results = createItemSearch(await getItems())('brew(3)').slice(0, 5);

    expect(results.filter(({ name }) => name.endsWith(' brew(3)'))).toHaveLength(5);
  });

  test.each([
    ['pot', 'Pot'],
    ['d scim', 'Dragon scimitar'],
    ['addy ore', 'Adamantite ore'],
    ['rune bar', 'Runite bar'],
    ['black d hide body', "Black d'hide body"],
    ['cammy tab', 'Camelot teleport (tablet)'],
  ])('%s puts %s first', async (query, expectedName) => {
    expect(createItemSearch(await getItems())(query)[0]?.name).toBe(expectedName);
  });
});
