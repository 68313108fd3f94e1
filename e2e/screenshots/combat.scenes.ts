import { defineScenes } from './defineScenes';

const destination = { toolId: 'combat' } as const;

defineScenes('combat', [
  { name: 'first-use', destination },
  { name: 'filled', destination, arrange: (app) => app.seedDefaultPlayer('Oak Tree') },
  {
    name: 'edited',
    destination,
    async arrange(app) {
      await app.seedDefaultPlayer('Oak Tree');
      await app.seedRecord('player.combat-level-edits/oak tree/attack', {
        level: 99,
        knownLevel: 90,
      });
    },
  },
  { name: 'withheld', destination, arrange: (app) => app.seedDefaultPlayer('Hidden Elm') },
  {
    name: 'hiscores-unavailable',
    destination,
    async arrange(app) {
      await app.seedDefaultPlayer('Oak Tree');
      await app.page.route(/index_lite/, (route) => route.fulfill({ status: 500 }));
    },
    act: (surface) => surface.getByRole('button', { name: 'Try again' }).waitFor(),
  },
  {
    name: 'invalid',
    destination,
    async act(surface, _app, isWindow) {
      if (!isWindow) return surface.getByLabel('Attack').fill('120');
      for (const name of [/^Attack: /, /^1$/, /^2$/, /^0$/]) {
        await surface.getByRole('button', { name }).click();
      }
    },
  },
]);
