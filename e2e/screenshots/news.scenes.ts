import { defineScenes } from './defineScenes';

const destination = { toolId: 'news' } as const;

defineScenes('news', [
  { name: 'filled', destination, act: (surface) => surface.getByText('Mark all read').waitFor() },
  {
    name: 'unavailable',
    destination,
    arrange: async (app) => void (await app.page.route('**/*.rss*', (route) => route.abort())),
    act: (surface) => surface.getByText('News unavailable').waitFor(),
  },
  {
    name: 'loading',
    destination,
    arrange: async (app) => void (await app.page.route('**/*.rss*', () => undefined)),
  },
  {
    name: 'offline',
    destination,
    async act(surface, app) {
      await surface.getByText('Mark all read').click();
      await app.setOnline(false);
    },
  },
]);
