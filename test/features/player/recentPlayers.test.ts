import {
  recentPlayersCollection,
  recordPlayerLookup,
} from '../../../src/features/player/recentPlayers';
import { getCollection } from '../../../src/features/storage/collection';
import { getValuesNewestFirst } from '../../../src/features/storage/recentRecords';
import { createFakeHiscoresApi, createHiscores } from '../../support/createHiscores';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';

const SPELLINGS = ['Oak_Tree', 'oak tree', 'OAK-TREE', 'Oak\u00A0Tree'];

async function lookUpNames(names, hiscoresApi = { getHiscores: async () => createHiscores() }) {
  const runtime = createTestRuntime(createTestServices({ hiscoresApi }));
  for (const name of names) {
    recordPlayerLookup(runtime, { name, mode: 'normal' });
    await new Promise(setImmediate);
  }
  const records = getCollection(runtime, recentPlayersCollection).getRecords();
  return { runtime, recentNames: getValuesNewestFirst(records).map(({ name }) => name) };
}

test('spellings of one name are one recent player, as first typed', async () => {
  expect((await lookUpNames(SPELLINGS)).recentNames).toEqual(['Oak_Tree']);
});

test('spellings of one name are one cache entry', async () => {
  const { runtime } = await lookUpNames(SPELLINGS);

  expect(runtime.queryClient.getQueryCache().getAll()).toHaveLength(1);
});

test('a name that is not found is not recorded', async () => {
  expect((await lookUpNames(['Typo'], createFakeHiscoresApi({}))).recentNames).toEqual([]);
});

test('only the latest ten names are kept', async () => {
  expect((await lookUpNames([...'abcdefghijkl'])).recentNames).toEqual([...'lkjihgfedc']);
});
