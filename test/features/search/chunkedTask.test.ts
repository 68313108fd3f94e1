import { createChunkedTask } from '../../../src/features/search/chunkedTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTask() {
  const processedRecords: string[] = [];
  const task = createChunkedTask([...'abcde'], (record) => processedRecords.push(record), 2);
  return { task, processedRecords };
}

test('completeInChunks processes nothing before it yields', () => {
  const { task, processedRecords } = createTask();

  void task.completeInChunks();

  expect(processedRecords).toEqual([]);
});

test('completeInChunks lets another timer run between two chunks', async () => {
  const { task, processedRecords } = createTask();

  void task.completeInChunks();
  setTimeout(() => processedRecords.push('key'), 0);
  await jest.runAllTimersAsync();

  expect(processedRecords).toEqual(['a', 'b', 'key', 'c', 'd', 'e']);
});
