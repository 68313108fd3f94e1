import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppProviders } from '../../../src/features/AppProviders';
import { useQuotedItems } from '../../../src/features/market/useQuotedItems';
import { ToolHostContext, type ToolHost } from '../../../src/host/ToolHost';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';
import { createPricesApiMock } from '../../support/prices';

async function renderQuotedItems(text: string) {
  const pricesApi = createPricesApiMock();
  const runtime = createTestRuntime(createTestServices({ pricesApi }));
  const readCache = jest.spyOn(runtime.services.cacheStorage, 'getString');
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders runtime={runtime}>
        <ToolHostContext value={{ isVisible: true } as ToolHost}>{children}</ToolHostContext>
      </AppProviders>
    );
  }
  const hook = await renderHook((query: string) => useQuotedItems(query, 2), {
    initialProps: text,
    wrapper: Wrapper,
  });
  return { ...hook, pricesApi, readCache };
}

test('reads and requests nothing for one character', async () => {
  const { pricesApi, readCache } = await renderQuotedItems(' w ');

  expect(pricesApi.getItems).not.toHaveBeenCalled();
  expect(pricesApi.getLatestPrices).not.toHaveBeenCalled();
  expect(readCache).not.toHaveBeenCalled();
});

test('returns the best item with its price once the query is long enough', async () => {
  const { result, rerender } = await renderQuotedItems('');

  await rerender('whip');

  await waitFor(() =>
    expect(result.current).toMatchObject([
      { item: { name: 'Abyssal whip' }, price: { high: 1_010_000 } },
    ]),
  );
});

test('returns at most maxCount items', async () => {
  const { result } = await renderQuotedItems('dragon');

  await waitFor(() => expect(result.current).toHaveLength(2));
});
