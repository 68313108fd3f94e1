import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  recentItemsCollection,
  watchlistCollection,
} from '../../../src/features/market/marketData';
import { getCollection } from '../../../src/features/storage/collection';
import type { Runtime } from '../../../src/services/runtime';
import { ServiceError } from '../../../src/services/ServiceError';
import { createTestServices } from '../../support/createTestRuntime';
import { BOND_ID, createPrice, createPricesApiMock, SHARK_ID, WHIP_ID } from '../../support/prices';
import { renderWindow } from '../../support/renderWindow';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function watchWhip(runtime: Runtime) {
  getCollection(runtime, watchlistCollection).put(String(WHIP_ID), { name: 'Abyssal whip' });
}

async function renderPrices(pricesApi = createPricesApiMock(), arrange?: typeof watchWhip) {
  const services = createTestServices({ pricesApi });
  return { ...(await renderWindow({ toolId: 'prices' }, { services, arrange })), pricesApi };
}

async function typeQuery(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Search items'), text);
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('the recent items can be cleared', async () => {
  await renderPrices(createPricesApiMock(), (runtime) => {
    watchWhip(runtime);
    getCollection(runtime, recentItemsCollection).put(String(SHARK_ID), { name: 'Shark' });
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Clear recent items' }));

  expect(screen.queryByText('Shark')).not.toBeOnTheScreen();
});

describe('search', () => {
  test('requests nothing for one character', async () => {
    const { pricesApi } = await renderPrices();

    await typeQuery('w');
    await advanceTime(1000);

    expect(pricesApi.getItems).not.toHaveBeenCalled();
    expect(pricesApi.getLatestPrices).not.toHaveBeenCalled();
  });

  test('shows the buy price, the sell price and the age for a nickname, without Enter', async () => {
    await renderPrices();

    await typeQuery('whip');

    expect(await screen.findByRole('button', { name: /Abyssal whip/ })).toHaveTextContent(
      /Sell 1,000,000.*Buy 1,010,000.*5 min ago/,
    );
  });

  test('marks only the side that is older than an hour as stale', async () => {
    const price = { ...createPrice(845, 800), lowTimeMs: Date.now() - 61 * MINUTE_MS };
    await renderPrices(createPricesApiMock([[SHARK_ID, price]]));

    await typeQuery('shark');

    expect(await screen.findByText('Sell 800 stale')).toBeOnTheScreen();
    expect(screen.getByText('Buy 845')).toBeOnTheScreen();
  });

  test('shows the age of the buy price, although the item sold since', async () => {
    const price = { ...createPrice(845, 800), highTimeMs: Date.now() - 20 * MINUTE_MS };
    await renderPrices(createPricesApiMock([[SHARK_ID, price]]));

    await typeQuery('shark');

    expect(await screen.findByText('20 min ago')).toBeOnTheScreen();
  });

  test('shows dashes for an item that has never traded', async () => {
    await renderPrices();

    await typeQuery('lobster');

    expect(await screen.findByRole('button', { name: /Lobster/ })).toHaveTextContent(
      /Sell –.*Buy –.*No trades yet/,
    );
  });

  test.each([
    ['an unknown word', 'qqqq'],
    ['emoji', '🐉🐉'],
    ['markup', '<b>x</b>'],
    ['a 100,000-character paste', 'x'.repeat(100_000)],
  ])('finds no items for %s', async (_description, text) => {
    await renderPrices();

    await typeQuery(text);

    expect(await screen.findByText('No items found')).toBeOnTheScreen();
  });

  test('names the cause of a failed request', async () => {
    const pricesApi = createPricesApiMock();
    pricesApi.getLatestPrices.mockRejectedValue(new ServiceError('timeout', 'Timeout'));
    await renderPrices(pricesApi);

    await typeQuery('whip');

    expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  });

  test('one retry repeats both failed requests', async () => {
    const pricesApi = createPricesApiMock();
    const error = new ServiceError('unavailable', 'Status 500');
    pricesApi.getItems.mockRejectedValueOnce(error);
    pricesApi.getLatestPrices.mockRejectedValueOnce(error);
    await renderPrices(pricesApi);
    await typeQuery('whip');

    await fireEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByText('Buy 1,010,000')).toBeOnTheScreen();
  });

  test('reuses the saved mapping after a restart', async () => {
    const { services, pricesApi } = await renderPrices();
    await typeQuery('whip');
    await screen.findByText('Abyssal whip');
    await screen.unmount();

    await renderWindow({ toolId: 'prices' }, { services });
    await typeQuery('shark');

    expect(await screen.findByText('Buy 845')).toBeOnTheScreen();
    expect(pricesApi.getItems).toHaveBeenCalledTimes(1);
  });
});

describe('offline', () => {
  async function searchThenDisconnect() {
    const { services } = await renderPrices();
    await typeQuery('whip');
    await screen.findByText('Abyssal whip');
    await typeQuery('');
    await act(() => services.isOnline.set(false));
    await advanceTime(3 * MINUTE_MS + 1000);
  }

  test('acceptance 10: an earlier search shows its cached result with the age', async () => {
    await searchThenDisconnect();

    await typeQuery('whip');

    expect(await screen.findByText('Buy 1,010,000')).toBeOnTheScreen();
    expect(screen.getByText(/Offline · saved 3 min ago/)).toBeOnTheScreen();
  });

  test('acceptance 10: a new search shows that there is no saved data', async () => {
    await searchThenDisconnect();

    await typeQuery('shark');

    expect(await screen.findByText('Offline – no saved data')).toBeOnTheScreen();
  });
});

describe('watchlist', () => {
  test('shows the margin after tax before any typing', async () => {
    await renderPrices(undefined, watchWhip);

    expect(await screen.findByText('−10,200 after tax')).toBeOnTheScreen();
  });

  test('says that the margin of a bond excludes its fee', async () => {
    await renderPrices(undefined, (runtime) => {
      getCollection(runtime, watchlistCollection).put(String(BOND_ID), { name: 'Bond' });
    });

    expect(await screen.findByText('+100,000 before fee')).toBeOnTheScreen();
  });

  test('refreshes once a minute while visible', async () => {
    const { pricesApi } = await renderPrices(undefined, watchWhip);

    await advanceTime(2.5 * MINUTE_MS);

    expect(pricesApi.getLatestPrices).toHaveBeenCalledTimes(3);
  });

  test('requests nothing while collapsed', async () => {
    const { pricesApi } = await renderPrices(undefined, watchWhip);
    await screen.findByText('Abyssal whip');

    await fireEvent.press(screen.getByLabelText('Collapse'));
    await advanceTime(10 * MINUTE_MS);

    expect(pricesApi.getLatestPrices).toHaveBeenCalledTimes(1);
  });

  test('leaves no timer pending while collapsed', async () => {
    await renderPrices(undefined, watchWhip);
    await screen.findByText('Abyssal whip');

    await fireEvent.press(screen.getByLabelText('Collapse'));
    await advanceTime(5000);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('shows a fresh margin when its bubble is expanded', async () => {
    const { pricesApi } = await renderPrices(undefined, watchWhip);
    await screen.findByText('Abyssal whip');
    await fireEvent.press(screen.getByLabelText('Collapse'));
    await advanceTime(10 * MINUTE_MS);
    pricesApi.getLatestPrices.mockResolvedValue(
      new Map([[WHIP_ID, createPrice(700_000, 682_308)]]),
    );

    await fireEvent.press(screen.getByLabelText('Expand Prices'));

    expect(await screen.findByText('+3,692 after tax')).toBeOnTheScreen();
  });

  test.each(['timeout', 'rateLimited', 'unavailable', 'malformed'] as const)(
    'keeps its prices and shows their age after a refresh fails with %s',
    async (kind) => {
      const { pricesApi } = await renderPrices(undefined, watchWhip);
      await screen.findByText('Abyssal whip');
      pricesApi.getLatestPrices.mockRejectedValue(new ServiceError(kind, kind));

      await advanceTime(1.6 * MINUTE_MS);

      expect(screen.getByText('Buy 1,010,000')).toBeOnTheScreen();
      expect(screen.getByText(/Couldn’t refresh · saved 1 min ago/)).toBeOnTheScreen();
    },
  );

  test("ignores the main market's late reply after a switch to Hardcore Worlds", async () => {
    const pricesApi = createPricesApiMock();
    const mainReply = Promise.withResolvers();
    pricesApi.getLatestPrices.mockImplementation(async (marketId) =>
      marketId === 'main' ? mainReply.promise : new Map([[WHIP_ID, createPrice(2000, 1000)]]),
    );
    await renderPrices(pricesApi, watchWhip);
    await fireEvent.press(screen.getByLabelText('Market'));
    await fireEvent.press(await screen.findByText('Hardcore'));
    await screen.findByText(/^Hardcore Worlds · Updated/);

    mainReply.resolve(new Map([[WHIP_ID, createPrice(9000, 8000)]]));
    await advanceTime(1000);

    expect(screen.getByText('Buy 2,000')).toBeOnTheScreen();
  });

  test('a long press on a result adds it', async () => {
    await renderPrices();
    await typeQuery('whip');

    await fireEvent(await screen.findByText('Abyssal whip'), 'longPress');
    await typeQuery('');

    expect(await screen.findByText(/^Watchlist · /)).toBeOnTheScreen();
  });

  test('an opened item replaces the oldest of ten recent items', async () => {
    const { runtime } = await renderPrices(undefined, (arrangedRuntime) => {
      for (let id = 1; id <= 10; id++) {
        getCollection(arrangedRuntime, recentItemsCollection).put(String(id), { name: 'Old' });
      }
    });
    const recentItems = getCollection(runtime, recentItemsCollection);
    await typeQuery('whip');

    await fireEvent.press(await screen.findByText('Abyssal whip'));

    await waitFor(() => expect(recentItems.get(String(WHIP_ID))).toBeDefined());
    expect(recentItems.get('1')).toBeUndefined();
  });
});
