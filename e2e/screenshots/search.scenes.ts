import { defineScenes } from './defineScenes';

function createSearchScene(name, text) {
  return [
    {
      name: `${name}-home`,
      destination: 'home',
      act: (surface, app) => searchFor(surface, app, text),
    },
    {
      name: `${name}-window`,
      destination: { toolId: 'calculator' },
      isWindowOnly: true,
      async act(surface, app) {
        await surface.getByRole('button', { name: /switch tool/ }).click();
        await searchFor(surface, app, text);
      },
    },
  ];
}

async function searchFor(surface, app, text) {
  await surface.getByLabel('Search everything').fill(text);
  // Every source is indexed in the background after the first keystroke.
  await app.page.waitForTimeout(2500);
}

const RECENT_RESULTS = [
  { title: 'Abyssal whip', route: { toolId: 'prices', params: { itemId: '4151' } } },
  { title: 'Zul-Andra', route: { toolId: 'fairy-rings', params: { code: 'BJS' } } },
  { title: 'Oak Tree', route: { toolId: 'hiscores', params: { name: 'Oak Tree' } } },
  { title: 'Desert Treasure II - The Fallen Empire', route: { toolId: 'quests' } },
];

function seedRecentResults(app) {
  return app.seedRecord('recent-search-results/default', { results: RECENT_RESULTS });
}

defineScenes('search', [
  { name: 'recent-home', destination: 'home', arrange: seedRecentResults },
  {
    name: 'recent-window',
    destination: { toolId: 'calculator' },
    isWindowOnly: true,
    arrange: seedRecentResults,
    act: (surface) => surface.getByRole('button', { name: /switch tool/ }).click(),
  },
  ...createSearchScene('mixed', 'zul'),
  ...createSearchScene('clue', 'search the crates in'),
  ...createSearchScene('stale-price', '3rd age pick'),
  ...createSearchScene('sum', '2.5m/840'),
  {
    name: 'no-match',
    destination: 'home',
    act: (surface, app) => searchFor(surface, app, 'qqq qqq qqq 🐉 qqq'),
  },
]);
