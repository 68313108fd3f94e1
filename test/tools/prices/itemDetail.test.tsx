import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { watchlistCollection } from '../../../src/features/market/marketData';
import { getCollection } from '../../../src/features/storage/collection';
import { timersCollection } from '../../../src/features/timers/timersCollection';
import { openWindows } from '../../../src/overlay/openWindows';
import { ServiceError } from '../../../src/services/ServiceError';
import { DEFAULT_LOOKBACK } from '../../../src/tools/prices/pricesState';
import { createTestServices } from '../../support/createTestRuntime';
import {
  BOND_ID,
  createHistory,
  createPrice,
  createPricesApiMock,
  WHIP_ID,
} from '../../support/prices';
import { renderApp } from '../../support/renderApp';

async function renderItem(itemId: number | string = WHIP_ID, pricesApi = createPricesApiMock()) {
  const services = createTestServices({ pricesApi });
  return { ...(await renderApp(`/tools/prices?itemId=${itemId}`, { services })), pricesApi };
}

async function expectFigure(label: string, value: string) {
  await waitFor(() =>
    expect(screen.getByText(label).parent?.parent).toHaveTextContent(label + value),
  );
}

test.each([
  ['Margin', '10,000'],
  ['After 2% tax', '−10,200'],
  ['Break-even sale', '1,020,408'],
  ['Buy limit', '70'],
  ['Profit per buy limit', '−714,000'],
  ['Volume in 7 days', '1,234'],
  ['High alch profit', '−938,100'],
])('shows %s as %s', async (label, value) => {
  await renderItem();

  await expectFigure(label, value);
});

test('says that an item is exempt from tax', async () => {
  await renderItem(BOND_ID);

  await expectFigure('After tax (exempt)', '+100,000');
});

test('names the fee for reselling a bond', async () => {
  await renderItem(BOND_ID);

  expect(await screen.findByText(/costs 10% of its value/)).toBeOnTheScreen();
});

test('says that the tax is capped', async () => {
  await renderItem(WHIP_ID, createPricesApiMock([[WHIP_ID, createPrice(300e6, 290e6)]]));

  await expectFigure('After tax (5m cap)', '+5,000,000');
});

test('shows the change since the start of the range', async () => {
  await renderItem();

  expect(await screen.findByText('+25% in 7 days')).toBeOnTheScreen();
});

test('requests the history of the selected range', async () => {
  const { pricesApi } = await renderItem();

  await fireEvent.press(await screen.findByRole('tab', { name: '1Y' }));

  expect(pricesApi.getPriceHistory).toHaveBeenLastCalledWith('main', WHIP_ID, '1y');
});

test('a screen reader can step through the chart', async () => {
  await renderItem();
  const chart = await screen.findByLabelText('Price history');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /Buy 808,000, Sell 800,000, Volume 700$/ });
});

test('says that the range has no trades', async () => {
  const pricesApi = createPricesApiMock();
  pricesApi.getPriceHistory.mockResolvedValue({ ...createHistory(), points: [] });

  await renderItem(WHIP_ID, pricesApi);

  expect(await screen.findByText('No trades in 7 days')).toBeOnTheScreen();
});

test('retries a failed chart', async () => {
  const pricesApi = createPricesApiMock();
  pricesApi.getPriceHistory.mockRejectedValueOnce(new ServiceError('unavailable', 'Status 500'));
  await renderItem(WHIP_ID, pricesApi);

  await fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByLabelText('Price history')).toBeOnTheScreen();
});

test('shows the age of the saved price when the device goes offline', async () => {
  const { services } = await renderItem();
  await screen.findByText('Abyssal whip');

  await act(() => services.isOnline.set(false));

  expect(screen.getByText('Offline · saved just now')).toBeOnTheScreen();
});

test('the star adds the item to the watchlist', async () => {
  const { runtime } = await renderItem();

  await fireEvent.press(await screen.findByLabelText('Add to watchlist'));

  expect(getCollection(runtime, watchlistCollection).get('4151')).toEqual({ name: 'Abyssal whip' });
});

test('starts a four-hour timer that names the item', async () => {
  const { runtime } = await renderItem();

  await fireEvent.press(await screen.findByText('Start 4 h buy-limit timer'));

  expect(getCollection(runtime, timersCollection).getRecords()).toMatchObject([
    { value: { name: 'Buy limit: Abyssal whip', durationSeconds: 14_400 } },
  ]);
});

test("opens the item's wiki page", async () => {
  const { services } = await renderItem();
  const openBrowser = jest.spyOn(services.browser, 'openUrl');

  await fireEvent.press(await screen.findByText('Open on the wiki'));

  expect(openBrowser.mock.calls[0]?.[0]).toContain('type=item&id=4151');
});

test('the app and a window share one request a minute', async () => {
  const { runtime, pricesApi } = await renderItem();
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  await act(() => openWindows(runtime, { toolId: 'prices', params: { itemId: String(BOND_ID) } }));

  await act(() => jest.advanceTimersByTimeAsync(130_000));

  expect(pricesApi.getLatestPrices).toHaveBeenCalledTimes(3);
});

test.each(['999999', 'abc', '-1'])('shows "Item not found" for the id %s', async (itemId) => {
  await renderItem(itemId);

  expect(await screen.findByText('Item not found')).toBeOnTheScreen();
});

describe('a saved chart that is a month older than the price', () => {
  async function renderWithSavedChart() {
    const pricesApi = createPricesApiMock();
    pricesApi.getPriceHistory.mockRejectedValue(new ServiceError('timeout', 'Timed out'));
    const updatedAt = Date.now() - 30 * 24 * 60 * 60_000;
    await renderApp(`/tools/prices?itemId=${WHIP_ID}`, {
      services: createTestServices({ pricesApi }),
      arrange: ({ queryClient }) =>
        queryClient.setQueryData(
          ['price-history', 'main', WHIP_ID, DEFAULT_LOOKBACK],
          createHistory(),
          { updatedAt },
        ),
    });
  }

  test('shows its age', async () => {
    await renderWithSavedChart();

    expect(await screen.findByText(/^Chart saved .* ago$/)).toBeOnTheScreen();
  });

  test('gives no change in percent', async () => {
    await renderWithSavedChart();
    await screen.findByText(/^Chart saved/);

    expect(screen.queryByText(/\d%$/)).not.toBeOnTheScreen();
  });
});
