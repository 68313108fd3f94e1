import { string } from 'yup';
import { defineCollection, getCollection } from '../../../src/features/storage/collection';
import { putRecentRecord } from '../../../src/features/storage/recentRecords';
import { createTestRuntime } from '../../support/createTestRuntime';

const searches = defineCollection({ name: 'searches', version: 1, schema: string().required() });

afterEach(() => jest.restoreAllMocks());

function putAtTimes(timesMs, maxRecordCount) {
  const collection = getCollection(createTestRuntime(), searches);
  for (const timeMs of timesMs) {
    jest.spyOn(Date, 'now').mockReturnValue(timeMs);
    putRecentRecord(collection, String(timeMs), 'whip', maxRecordCount);
  }
  return collection.getRecords().map(({ updatedAtMs }) => updatedAtMs);
}

test('a full list loses its oldest record', () => {
  expect(putAtTimes([10, 20, 30], 2)).toEqual([20, 30]);
});

test('a full list keeps a record that is written after the clock was set back', () => {
  expect(putAtTimes([20, 30, 10], 2)).toEqual([30, 10]);
});
