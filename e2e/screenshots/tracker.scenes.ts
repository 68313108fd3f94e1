import { defineScenes } from './defineScenes';

function getRoute(name: string) {
  return { toolId: 'tracker', params: { name } } as const;
}

defineScenes('tracker', [
  { name: 'first-use', destination: { toolId: 'tracker' } },
  {
    name: 'filled',
    destination: getRoute('Oak Tree'),
    act: (surface) => surface.getByText('Slayer').waitFor(),
  },
  {
    name: 'partial',
    destination: getRoute('Iron Birch'),
    act: (surface) => surface.getByText(/Covers only/).waitFor(),
  },
  {
    name: 'untracked',
    destination: getRoute('Hidden Elm'),
    act: (surface) => surface.getByRole('button', { name: 'Start tracking' }).waitFor(),
  },
  {
    name: 'unavailable',
    destination: getRoute('Oak Tree'),
    arrange: async (app) =>
      void (await app.page.route('**/v2/players/**', (route) => route.abort())),
    act: (surface) => surface.getByText('Tracking service unavailable').waitFor(),
  },
  {
    name: 'home-card',
    destination: 'home',
    arrange: (app) => app.seedDefaultPlayer('Oak Tree'),
    act: (surface) => surface.getByText(/Total 1,978/).waitFor(),
  },
  {
    name: 'loading',
    destination: getRoute('Oak Tree'),
    arrange: async (app) => void (await app.page.route('**/v2/players/**', () => undefined)),
  },
  {
    name: 'offline',
    destination: getRoute('Oak Tree'),
    async act(surface, app) {
      await surface.getByText('Slayer').waitFor();
      await app.setOnline(false);
    },
  },
]);
