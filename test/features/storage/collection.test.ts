import { object, string } from 'yup';
import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { definePlayerCollection } from '../../../src/features/player/playerCollection';
import { defineCollection, getCollection } from '../../../src/features/storage/collection';
import { createStorageStatus } from '../../../src/features/storage/storageStatus';
import { retryPendingWrites } from '../../../src/features/storage/userStorageWrites';
import { createTestRuntime } from '../../support/createTestRuntime';

const config = {
  name: 'memos',
  version: 1,
  schema: object({ text: string().required() }),
};
const memos = defineCollection(config);

function readAfterRestart(runtime, definition = memos) {
  const records = getCollection(createTestRuntime(runtime.services), definition).getRecords();
  return Object.fromEntries(records.map(({ id, value }) => [id, value.text]));
}

test('a record survives a restart', () => {
  const runtime = createTestRuntime();
  getCollection(runtime, memos).put('a', { text: 'first' });
  expect(readAfterRestart(runtime)).toEqual({ a: 'first' });
});

test('a removed record is gone after a restart', () => {
  const runtime = createTestRuntime();
  getCollection(runtime, memos).put('a', { text: 'first' });
  getCollection(runtime, memos).remove('a');
  expect(readAfterRestart(runtime)).toEqual({});
});

describe.each([
  ['truncated JSON', '{"version":1,"upd'],
  ['a wrong field type', '{"version":1,"updatedAtMs":1,"value":{"text":7}}'],
  ['no value', '{"version":1,"updatedAtMs":1}'],
  ['an unknown version', '{"version":2,"updatedAtMs":1,"value":{"text":"b"}}'],
])('a record with %s', (_description, corruptText) => {
  function createRuntimeWithCorruptRecord() {
    const runtime = createTestRuntime();
    getCollection(runtime, memos).put('a', { text: 'first' });
    runtime.services.userStorage.set('memos/b', corruptText);
    return createTestRuntime(runtime.services);
  }

  test('leaves the others intact', () => {
    expect(readAfterRestart(createRuntimeWithCorruptRecord())).toEqual({ a: 'first' });
  });

  test('is kept under a recovery key and reported', () => {
    const runtime = createRuntimeWithCorruptRecord();
    const { userStorage } = runtime.services;

    getCollection(runtime, memos);

    expect(
      userStorage.getString(userStorage.getAllKeys().find((key) => key.startsWith('recovery/'))),
    ).toBe(corruptText);
    expect(runtime.getSingleton(createStorageStatus).getState().recoveredRecordCount).toBe(1);
  });
});

describe('a failed write', () => {
  function writeToFullStorage() {
    const runtime = createTestRuntime();
    runtime.services.userStorage.isFull = true;
    expect(getCollection(runtime, memos).put('a', { text: 'unsaved' })).toBe(false);
    return runtime;
  }

  test('stays in memory, also across a reload', () => {
    const collection = getCollection(writeToFullStorage(), memos);
    collection.reload();
    expect(collection.get('a')).toEqual({ text: 'unsaved' });
  });

  test('is saved with the next write that succeeds', () => {
    const runtime = writeToFullStorage();
    runtime.services.userStorage.isFull = false;

    getCollection(runtime, memos).put('b', { text: 'later' });

    expect(readAfterRestart(runtime)).toEqual({ a: 'unsaved', b: 'later' });
  });

  test('is saved by a retry', () => {
    const runtime = writeToFullStorage();
    runtime.services.userStorage.isFull = false;

    retryPendingWrites(runtime);

    expect(readAfterRestart(runtime)).toEqual({ a: 'unsaved' });
  });
});

test('progress made without a player moves to the first one chosen', () => {
  const progress = definePlayerCollection(config);
  const runtime = createTestRuntime();
  getCollection(runtime, progress).put('_/quest', { text: 'done' });

  setDefaultPlayer(runtime, { name: 'Oak_Tree', mode: 'normal' });
  setDefaultPlayer(runtime, { name: 'Iron Birch', mode: 'ironman' });

  expect(readAfterRestart(runtime, progress)).toEqual({ 'oak tree/quest': 'done' });
});

test('a guest record that the first player already has does not move to the second', () => {
  const progress = definePlayerCollection(config);
  const runtime = createTestRuntime();
  getCollection(runtime, progress).put('_/quest', { text: 'started' });
  getCollection(runtime, progress).put('oak tree/quest', { text: 'done' });

  setDefaultPlayer(runtime, { name: 'Oak Tree', mode: 'normal' });
  setDefaultPlayer(runtime, { name: 'Iron Birch', mode: 'ironman' });

  expect(readAfterRestart(runtime, progress)).not.toHaveProperty(['iron birch/quest']);
});
