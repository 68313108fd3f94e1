import {
  PERSISTED_QUERY_META,
  persistQueryCache,
} from '../../../src/features/query/persistQueryCache';
import { createTestRuntime } from '../../support/createTestRuntime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPersistedRuntime(services) {
  const runtime = createTestRuntime(services);
  await persistQueryCache(runtime);
  return runtime;
}

async function fetchQuery({ queryClient }, key, queryFn, meta = PERSISTED_QUERY_META) {
  await queryClient.prefetchQuery({ queryKey: [key], queryFn, meta, staleTime: 0 });
  await jest.advanceTimersByTimeAsync(2000);
}

async function readAfterRestart({ services }, key) {
  return (await startPersistedRuntime(services)).queryClient.getQueryData([key]);
}

test('data stays saved after a refetch fails', async () => {
  const runtime = await startPersistedRuntime();
  await fetchQuery(runtime, 'a', () => 'good');

  await fetchQuery(runtime, 'a', () => Promise.reject(new Error('Simulated outage')));

  expect(await readAfterRestart(runtime, 'a')).toBe('good');
});

test('restored data stays saved when another query is written', async () => {
  const firstRuntime = await startPersistedRuntime();
  await fetchQuery(firstRuntime, 'a', () => 'good');
  const secondRuntime = await startPersistedRuntime(firstRuntime.services);

  await fetchQuery(secondRuntime, 'b', () => 'other');

  expect(await readAfterRestart(secondRuntime, 'a')).toBe('good');
});

test('a query without the meta is not saved', async () => {
  const runtime = await startPersistedRuntime();
  await fetchQuery(runtime, 'a', () => 'bulk', {});
  expect(await readAfterRestart(runtime, 'a')).toBeUndefined();
});

test('the oldest query is dropped when the cache is full', async () => {
  const runtime = await startPersistedRuntime();
  await fetchQuery(runtime, 'old', () => 'x'.repeat(400_000));

  await fetchQuery(runtime, 'new', () => 'y'.repeat(400_000));

  expect(await readAfterRestart(runtime, 'old')).toBeUndefined();
  expect(await readAfterRestart(runtime, 'new')).toHaveLength(400_000);
});

test('a restored cache is not written again until its data changes', async () => {
  const firstRuntime = await startPersistedRuntime();
  await fetchQuery(firstRuntime, 'a', () => 'good');
  const secondRuntime = await startPersistedRuntime(firstRuntime.services);
  const setValue = jest.spyOn(secondRuntime.services.cacheStorage, 'set');

  await fetchQuery(secondRuntime, 'unsaved', () => 'bulk', {});

  expect(setValue).not.toHaveBeenCalled();
});
