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

defineScenes('search', [
  ...createSearchScene('mixed', 'zul'),
  ...createSearchScene('clue', 'search the crates in'),
  ...createSearchScene('sum', '2.5m/840'),
  {
    name: 'no-match',
    destination: 'home',
    act: (surface, app) => searchFor(surface, app, 'qqq qqq qqq 🐉 qqq'),
  },
]);
