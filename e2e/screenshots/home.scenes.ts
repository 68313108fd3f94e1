import { defineScenes } from './defineScenes';

async function seedPlayerAndTimer(app) {
  await app.seedDefaultPlayer('Oak Tree');
  await app.seedRecord('timers/herbs', {
    name: 'Herb run',
    durationSeconds: 4800,
    preset: null,
    run: { endsAtMs: Date.now() + 42 * 60_000, notificationId: 'run' },
    pausedRemainingMs: null,
    createdAtMs: 1,
  });
}

defineScenes('home', [
  { name: 'player-and-timer', destination: 'home', arrange: seedPlayerAndTimer },
  {
    name: 'bubbles',
    destination: 'home',
    arrange: seedPlayerAndTimer,
    async act(_surface, app) {
      for (const toolId of ['timers', 'prices', 'clues']) {
        const surface = await app.openWindow({ toolId });
        await surface.getByRole('button', { name: 'Collapse' }).click();
      }
    },
  },
  {
    name: 'long-press',
    destination: 'home',
    act: (surface) => surface.getByRole('button', { name: 'Timers' }).click({ delay: 900 }),
  },
  { name: 'first-use', destination: 'home' },
  {
    name: 'permission',
    destination: 'home',
    act: (surface) => surface.getByRole('switch', { name: 'Overlay' }).click(),
  },
  {
    name: 'switcher',
    destination: { toolId: 'calculator' },
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: /switch tool/ }).click();
    },
  },
]);
