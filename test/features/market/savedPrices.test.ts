import { watchlistCollection } from '../../../src/features/market/marketData';
import { getSavedPrices } from '../../../src/features/market/savedPrices';
import { getCollection } from '../../../src/features/storage/collection';
import type { Runtime } from '../../../src/services/runtime';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createPrice } from '../../support/prices';

const QUOTE = { data: createPrice(10, 9), fetchedAtMs: 1000 };

function saveItems(runtime: Runtime, firstId: number, lastId: number) {
  for (let id = firstId; id <= lastId; id++) getSavedPrices(runtime, 'main').save(id, QUOTE);
}

test('a saved price survives a restart', () => {
  const runtime = createTestRuntime();
  saveItems(runtime, 1, 1);

  expect(getSavedPrices(createTestRuntime(runtime.services), 'main').get(1)).toEqual(QUOTE);
});

test('a price saved in one market is absent from the other', () => {
  const runtime = createTestRuntime();
  saveItems(runtime, 1, 1);

  expect(getSavedPrices(runtime, 'hardcore').get(1)).toBeUndefined();
});

test('storage keeps 500 seen items', () => {
  const runtime = createTestRuntime();
  saveItems(runtime, 1, 520);

  expect(runtime.services.cacheStorage.getAllKeys()).toHaveLength(500);
});

test('the least recently seen item is evicted first', () => {
  const runtime = createTestRuntime();
  saveItems(runtime, 1, 500);
  saveItems(runtime, 1, 1);
  saveItems(runtime, 501, 501);

  const savedPrices = getSavedPrices(runtime, 'main');
  expect([savedPrices.get(1), savedPrices.get(2)]).toEqual([QUOTE, undefined]);
});

test('a watched item is never evicted', () => {
  const runtime = createTestRuntime();
  getCollection(runtime, watchlistCollection).put('1', { name: 'Watched' });
  saveItems(runtime, 1, 600);

  expect(getSavedPrices(runtime, 'main').get(1)).toEqual(QUOTE);
});

test('an unreadable entry counts as missing', () => {
  const runtime = createTestRuntime();
  const { cacheStorage } = runtime.services;
  saveItems(runtime, 1, 1);
  cacheStorage.getAllKeys().forEach((key) => cacheStorage.set(key, '{"data":'));

  expect(getSavedPrices(createTestRuntime(runtime.services), 'main').get(1)).toBeUndefined();
});

test('a price stays in memory when storage is full', () => {
  const runtime = createTestRuntime();
  runtime.services.cacheStorage.isFull = true;
  saveItems(runtime, 1, 1);

  expect(getSavedPrices(runtime, 'main').get(1)).toEqual(QUOTE);
});
