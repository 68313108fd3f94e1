import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { favouritePlayersCollection } from '../../../src/features/player/favouritePlayers';
import { getCollection } from '../../../src/features/storage/collection';
import { ServiceError } from '../../../src/services/ServiceError';
import { createFakeHiscoresApi, createHiscores } from '../../support/createHiscores';
import { createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

const NOT_FOUND_MESSAGE = 'Player not found in this mode';
const OAK_TREE_URL = '/tools/hiscores?name=Oak%20Tree';

function createServices(tables = { 'normal:oak tree': createHiscores({ level: 50 }) }) {
  return createTestServices({ hiscoresApi: createFakeHiscoresApi(tables) });
}

function renderHiscores(tables?, url = '/tools/hiscores') {
  return renderApp(url, { services: createServices(tables) });
}

async function lookUp(name) {
  await fireEvent.changeText(await screen.findByLabelText('Player name'), name);
  await fireEvent(screen.getByLabelText('Player name'), 'submitEditing');
}

async function chooseFromMenu(label) {
  await fireEvent.press(await screen.findByRole('button', { name: 'More options' }));
  await fireEvent.press(await screen.findByText(label));
}

function findSkillCells(level) {
  return screen.findAllByRole('button', { name: new RegExp(`, level ${level}$`) });
}

test('acceptance 5: an existing name shows 24 skills with levels', async () => {
  await renderHiscores();

  await lookUp('Oak Tree');

  expect(await findSkillCells(50)).toHaveLength(24);
});

test('acceptance 5: a nonexistent name is not found in this mode', async () => {
  await renderHiscores();

  await lookUp('Nobody');

  expect(await screen.findByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
});

test('a player who is missing from the selected mode can be tried in Normal', async () => {
  await renderHiscores(undefined, `${OAK_TREE_URL}&mode=ultimate`);

  await fireEvent.press(await screen.findByRole('button', { name: 'Try Normal' }));

  expect(await findSkillCells(50)).toHaveLength(24);
});

test('choosing a mode looks the player up in that table', async () => {
  await renderHiscores({
    'normal:oak tree': createHiscores({ level: 50 }),
    'seasonal:oak tree': createHiscores({ level: 70 }),
  });
  await lookUp('Oak Tree');

  await fireEvent.press(await screen.findByRole('button', { name: 'Game mode: Normal' }));
  await fireEvent.press(await screen.findByText('Seasonal'));

  expect(await findSkillCells(70)).toHaveLength(24);
});

test.each(['timeout', 'rateLimited', 'unavailable', 'malformed'])(
  'a failure of kind %s is unavailable, and not a missing player',
  async (kind) => {
    await renderHiscores({ 'normal:oak tree': new ServiceError(kind, kind) }, OAK_TREE_URL);

    expect(await screen.findByText('Hiscores unavailable')).toBeOnTheScreen();
  },
);

test('an outage page leaves the cached copy, with its age', async () => {
  const tables = { 'normal:oak tree': createHiscores({ level: 50 }) };
  await renderHiscores(tables, OAK_TREE_URL);
  await findSkillCells(50);

  tables['normal:oak tree'] = new ServiceError('malformed', 'HTML body');
  await chooseFromMenu('Refresh');

  expect(await screen.findByText(/Couldn’t refresh · saved just now/)).toBeOnTheScreen();
  expect(await findSkillCells(50)).toHaveLength(24);
});

test('offline, a new name has no saved data', async () => {
  const { services } = await renderHiscores();
  await act(async () => services.isOnline.set(false));

  await lookUp('Oak Tree');

  expect(await screen.findByText('Offline – no saved data')).toBeOnTheScreen();
});

test('a late response does not replace a newer lookup', async () => {
  const slowResponse = Promise.withResolvers();
  await renderHiscores({
    'normal:a': slowResponse.promise,
    'normal:b': createHiscores({ level: 20 }),
  });
  await lookUp('A');
  await lookUp('B');
  await findSkillCells(20);

  await act(async () => slowResponse.resolve(createHiscores({ level: 90 })));

  expect(await findSkillCells(20)).toHaveLength(24);
});

test.each([
  ['   ', 'Enter a player name'],
  ['Oak 🌳', 'Use only letters, numbers, spaces, - and _'],
  ['שלום', 'Use only letters, numbers, spaces, - and _'],
  ['<b>Oak</b>', 'Use only letters, numbers, spaces, - and _'],
  ['a'.repeat(100_000), 'Names have at most 12 characters'],
])('invalid name %# gets a message that names the cause', async (name, expectedMessage) => {
  await renderHiscores();

  await lookUp(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a selected skill shows its XP and rank', async () => {
  await renderHiscores(undefined, OAK_TREE_URL);

  await fireEvent.press(await screen.findByRole('button', { name: 'Slayer, level 50' }));

  expect(screen.getByText('101,333 XP · Rank 2,000')).toBeOnTheScreen();
});

test('a 26th skill row appears under its own name', async () => {
  const skills = { necromancy: { rank: 5, level: 42, xp: 46_000 } };
  await renderHiscores({ 'normal:oak tree': createHiscores({ skills }) }, OAK_TREE_URL);

  expect(await screen.findByText('Necromancy')).toBeOnTheScreen();
});

test('an unknown activity before Zulrah appears with its own score', async () => {
  const scores = { 'Collections Logged': 1, 'Yew Golem': 77, Zulrah: 529 };
  await renderHiscores({ 'normal:oak tree': createHiscores({ scores }) }, OAK_TREE_URL);

  await fireEvent.press(await screen.findByRole('tab', { name: 'Bosses' }));

  expect(await screen.findByRole('button', { name: /Yew Golem/ })).toHaveTextContent(/77$/);
});

test('a boss links to the wiki', async () => {
  const tables = { 'normal:oak tree': createHiscores({ scores: { Zulrah: 529 } }) };
  const { services } = await renderHiscores(tables, OAK_TREE_URL);

  await fireEvent.press(await screen.findByRole('tab', { name: 'Bosses' }));
  await fireEvent.press(await screen.findByText('Zulrah'));

  expect(services.system.browserUrls).toEqual([expect.stringContaining('search=Zulrah')]);
});

test('virtual levels continue beyond 99', async () => {
  const skills = { magic: { rank: 1, level: 99, xp: 200_000_000 } };
  await renderHiscores({ 'normal:oak tree': createHiscores({ skills }) }, OAK_TREE_URL);

  await chooseFromMenu('Show virtual levels');

  expect(await screen.findByRole('button', { name: 'Magic, level 126' })).toBeOnTheScreen();
});

test('another spelling of a favourite is the same favourite, as first typed', async () => {
  await renderHiscores();
  await lookUp('Oak_Tree');
  await fireEvent.press(await screen.findByLabelText('Add Oak_Tree to favourites'));

  await lookUp('OAK-TREE');

  expect(await screen.findByLabelText('Remove Oak_Tree from favourites')).toBeOnTheScreen();
});

test('Set as my player also makes the player a favourite for the quick switch', async () => {
  await renderHiscores(undefined, OAK_TREE_URL);

  await chooseFromMenu('Set as my player');

  expect(await screen.findByLabelText('Remove Oak Tree from favourites')).toBeOnTheScreen();
});

test('each activity icon is prefetched once, whichever player is shown', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockClear();
  const { services } = await renderHiscores({
    'normal:a': createHiscores({ level: 20, scores: { Zulrah: 0 } }),
    'normal:b': createHiscores({ level: 30, scores: { Zulrah: 9 } }),
  });

  await lookUp('A');
  await findSkillCells(20);
  await lookUp('B');
  await findSkillCells(30);

  expect(prefetch.mock.calls).toEqual([[services.getGameImageUrl('metrics', 'zulrah')]]);
});

test('Compare carries the name and the mode', async () => {
  await renderHiscores({ 'ironman:oak tree': createHiscores() }, `${OAK_TREE_URL}&mode=ironman`);

  await fireEvent.press(await screen.findByRole('button', { name: 'Compare' }));

  expect(await screen.findByRole('button', { name: /^First player: Oak Tree/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Game mode: Ironman' })).toBeOnTheScreen();
});

test('Track gains carries the name and the mode', async () => {
  await renderHiscores({ 'deadman:oak tree': createHiscores() }, `${OAK_TREE_URL}&mode=deadman`);

  await fireEvent.press(await screen.findByRole('button', { name: 'Track gains' }));

  expect(await screen.findByText(/not Deadman gains/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Oak Tree');
});

test('a window opens a favourite without typing', async () => {
  const player = { name: 'Oak Tree', mode: 'normal' };
  await renderWindow(
    { toolId: 'hiscores' },
    {
      services: createServices(),
      arrange: (runtime) =>
        getCollection(runtime, favouritePlayersCollection).put('normal:oak tree', player),
    },
  );

  await fireEvent.press(await screen.findByText('Oak Tree'));

  expect(await findSkillCells(50)).toHaveLength(24);
});

test('the recent players can be cleared', async () => {
  await renderHiscores();
  await lookUp('Oak Tree');
  await findSkillCells(50);
  await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Clear recent players' }));

  expect(await screen.findByText('Look up any player')).toBeOnTheScreen();
});

test('a player who left the table is not found, although an earlier response is cached', async () => {
  const { runtime, services } = await renderHiscores(undefined, OAK_TREE_URL);
  await findSkillCells(50);
  services.hiscoresApi.getHiscores = () => Promise.reject(new ServiceError('notFound', 'HTTP 404'));

  await act(() => runtime.queryClient.invalidateQueries());

  expect(await screen.findByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
});
