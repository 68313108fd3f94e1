import { defineScenes } from './defineScenes';

function getRoute(name: string, otherName: string, mode = 'normal') {
  return { toolId: 'compare', params: { name, otherName, mode } } as const;
}

defineScenes('compare', [
  {
    name: 'first-use',
    destination: { toolId: 'compare' },
    arrange: (app) => app.seedDefaultPlayer('Oak Tree'),
  },
  {
    name: 'filled',
    destination: getRoute('Iron Birch', 'Hidden Elm'),
    act: (surface) => surface.getByText('wins').waitFor(),
  },
  {
    name: 'one-failed',
    destination: getRoute('Iron Birch', 'Oak Tree', 'ironman'),
    act: (surface) => surface.getByText('Try Normal').waitFor(),
  },
  {
    name: 'bosses',
    destination: getRoute('Oak Tree', 'Iron Birch'),
    async act(surface, _app, isWindow) {
      if (isWindow) {
        await surface.getByRole('button', { name: 'Filters' }).click();
        await surface.getByRole('button', { name: 'Show: Skills' }).click();
      }
      await surface.getByText('Bosses').click();
    },
  },
  {
    name: 'loading',
    destination: getRoute('Oak Tree', 'Iron Birch'),
    arrange: async (app) => void (await app.page.route('**/index_lite.json*', () => undefined)),
  },
  {
    name: 'unavailable',
    destination: getRoute('Oak Tree', 'Iron Birch'),
    arrange: async (app) =>
      void (await app.page.route('**/index_lite.json*', (route) => route.abort())),
    act: (surface) => surface.getByText('Hiscores unavailable').first().waitFor(),
  },
]);
