import { defineScenes } from './defineScenes';

defineScenes('xp', [
  { name: 'first-use', destination: { toolId: 'xp' } },
  {
    name: 'filled',
    destination: { toolId: 'xp', params: { skillId: 'slayer' } },
    arrange: (app) => app.seedDefaultPlayer('Oak Tree'),
    async act(surface, _app, isWindow) {
      if (!isWindow) return surface.getByLabel('XP per hour').fill('45k');
      for (const name of [/^XP per hour: /, /^4$/, /^5$/, /^Thousand$/, /^Done$/]) {
        await surface.getByRole('button', { name }).click();
      }
    },
  },
  {
    name: 'withheld',
    destination: { toolId: 'xp', params: { skillId: 'slayer' } },
    arrange: (app) => app.seedDefaultPlayer('Hidden Elm'),
  },
]);
