import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { favouritePlayersCollection } from '../../../src/features/player/favouritePlayers';
import { migrateUserStorage } from '../../../src/features/player/migrateProgress';
import { settingsDocument } from '../../../src/features/settings/settings';
import { getCollection } from '../../../src/features/storage/collection';
import { addTodos, readTodos } from '../../../src/features/todos/todoList';
import { createTestRuntime } from '../../support/createTestRuntime';
import { exportText, importFile } from '../backup/backupFiles';

const MAIN = { name: 'Oak Tree', mode: 'normal' };
const SEASONAL = { name: 'Oak Tree', mode: 'seasonal' };

function createRuntimeWithGoal() {
  const runtime = createTestRuntime();
  setDefaultPlayer(runtime, MAIN);
  addTodos(runtime, [{ text: 'Get 70 Agility', skillId: 'agility', targetLevel: 70 }]);
  return runtime;
}

/** Version 1 stores the goal under the name alone, whatever the mode. */
function createVersion1Runtime() {
  const { services } = createRuntimeWithGoal();
  const value = {
    ...settingsDocument.defaultValue,
    defaultPlayer: 'Oak Tree',
    defaultMode: 'seasonal',
  };
  services.userStorage.set(
    'settings/default',
    JSON.stringify({ version: 1, updatedAtMs: 1, value }),
  );
  return createTestRuntime(services);
}

function countGoals(runtime, player) {
  setDefaultPlayer(runtime, player);
  return readTodos(runtime).length;
}

test.each(['seasonal', 'deadman', 'tournament', 'hardcoreWorlds'])(
  'a %s character does not share the progress of the main one',
  (mode) => {
    expect(countGoals(createRuntimeWithGoal(), { ...MAIN, mode })).toBe(0);
  },
);

test('a change of table within the main game keeps the progress', () => {
  expect(countGoals(createRuntimeWithGoal(), { ...MAIN, mode: 'ironman' })).toBe(1);
});

describe('version 1 storage with a seasonal default player', () => {
  test.each([SEASONAL, MAIN])('has its progress in $mode mode', (player) => {
    const runtime = createVersion1Runtime();

    migrateUserStorage(runtime);

    expect(countGoals(runtime, player)).toBe(1);
  });
});

test('a later start copies no progress to a seasonal character', () => {
  const runtime = createRuntimeWithGoal();
  migrateUserStorage(runtime);
  setDefaultPlayer(runtime, SEASONAL);

  migrateUserStorage(runtime);

  expect(readTodos(runtime)).toEqual([]);
});

test.each([
  [1, 1],
  [2, 0],
])(
  'a version %d backup gives its seasonal default player %d of the main goals',
  async (version, goalCount) => {
    const file = { ...JSON.parse(exportText(createVersion1Runtime())), version };
    const runtime = createTestRuntime();

    await importFile(runtime, JSON.stringify(file));

    expect(readTodos(runtime)).toHaveLength(goalCount);
  },
);

test('a version 1 backup copies none of the progress that is only on the phone', async () => {
  const { collections, ...header } = JSON.parse(exportText(createVersion1Runtime()));
  const file = { ...header, version: 1, collections: { settings: collections.settings } };
  const runtime = createRuntimeWithGoal();

  await importFile(runtime, JSON.stringify(file));

  expect(countGoals(runtime, SEASONAL)).toBe(0);
});

test('a deadman favourite of version 1 storage keeps its progress', () => {
  const deadman = { ...MAIN, mode: 'deadman' };
  const runtime = createRuntimeWithGoal();
  getCollection(runtime, favouritePlayersCollection).put('deadman:oak tree', deadman);

  migrateUserStorage(runtime);

  expect(countGoals(runtime, deadman)).toBe(1);
});
