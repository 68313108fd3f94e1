import { defineScenes } from './defineScenes';

function getRoute(name: string, mode = 'normal') {
  return { toolId: 'hiscores', params: { name, mode } } as const;
}

defineScenes('hiscores', [
  { name: 'first-use', destination: { toolId: 'hiscores' } },
  {
    name: 'saved-players',
    destination: { toolId: 'hiscores' },
    async arrange(app) {
      await app.seedRecord('favourite-players/normal:oak tree', getRoute('Oak Tree').params);
      await app.seedRecord(
        'recent-players/ironman:iron birch',
        getRoute('Iron Birch', 'ironman').params,
      );
    },
  },
  {
    name: 'skills',
    destination: getRoute('Oak Tree'),
    arrange: (app) =>
      app.seedRecord('favourite-players/normal:oak tree', getRoute('Oak Tree').params),
    act: (surface, _app, isWindow) =>
      surface.getByRole('button', { name: 'Slayer, level 87' })[isWindow ? 'waitFor' : 'click'](),
  },
  {
    name: 'withheld',
    destination: getRoute('Hidden Elm'),
    act: (surface) => surface.getByRole('button', { name: 'Magic, level 75' }).click(),
  },
  {
    name: 'bosses',
    destination: getRoute('Oak Tree'),
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: 'Show: Skills' }).click();
      await surface.getByText('Bosses').click();
      await surface.getByText('Kraken').waitFor();
    },
  },
  {
    name: 'menu',
    destination: getRoute('Oak Tree'),
    act: (surface) => surface.getByRole('button', { name: 'More options' }).click(),
  },
  {
    name: 'skill-list',
    destination: getRoute('Oak Tree'),
    async act(surface) {
      await surface.getByRole('button', { name: 'More options' }).click();
      await surface.getByText('List skills with XP and rank').click();
    },
  },
  {
    name: 'modes',
    destination: { toolId: 'hiscores' },
    act: (surface) => surface.getByRole('button', { name: /: Normal$/ }).click(),
  },
  {
    name: 'invalid-name',
    destination: { toolId: 'hiscores' },
    async act(surface) {
      await surface.getByLabel('Player name').fill('Oak Tree the Third!');
      await surface.getByLabel('Player name').press('Enter');
    },
  },
  {
    name: 'offline-no-data',
    destination: { toolId: 'hiscores' },
    async act(surface, app) {
      await app.setOnline(false);
      await surface.getByLabel('Player name').fill('Oak Tree');
      await surface.getByLabel('Player name').press('Enter');
      await surface.getByText('Offline – no saved data').waitFor();
    },
  },
  {
    name: 'not-found',
    destination: getRoute('Oak Tree', 'ultimate'),
    act: (surface) => surface.getByText('Try Normal').waitFor(),
  },
  {
    name: 'loading',
    destination: getRoute('Oak Tree'),
    arrange: async (app) => void (await app.page.route('**/index_lite.json*', () => undefined)),
  },
  {
    name: 'default-player',
    destination: { toolId: 'hiscores', params: { view: 'default-player' } },
    arrange: (app) => app.seedDefaultPlayer('Iron Birch'),
    async act(surface) {
      await surface.getByRole('button', { name: 'Detect the account type' }).click();
      await surface.getByText('Detected: Ironman').waitFor();
    },
  },
  {
    name: 'renamed-player',
    destination: { toolId: 'hiscores', params: { view: 'default-player' } },
    async arrange(app) {
      await app.seedDefaultPlayer('Oak Tre');
      await app.seedRecord('player.quest-states/oak tre/cooks-assistant', 'finished');
    },
    async act(surface) {
      await surface.getByLabel('Player name').fill('Oak Tree');
      await surface.getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'unavailable',
    destination: getRoute('Oak Tree'),
    arrange: async (app) =>
      void (await app.page.route('**/index_lite.json*', (route) => route.abort())),
    act: (surface) => surface.getByText('Hiscores unavailable').waitFor(),
  },
  {
    name: 'offline',
    destination: getRoute('Iron Birch', 'ironman'),
    async act(surface, app) {
      await surface.getByRole('button', { name: /^Slayer, level/ }).waitFor();
      await app.setOnline(false);
    },
  },
]);
