import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const MINUTE_MS = 60_000;
const toolId = 'timers';

async function seedTimers(app: PreviewApp) {
  const createRun = (minutes: number) => ({
    endsAtMs: Date.now() + minutes * MINUTE_MS,
    notificationId: `run${minutes}`,
  });
  const createOrigin = (id: string, itemId: number, growth: object | null) => ({
    id,
    itemId,
    growth,
    playerName: null,
  });
  const timers = {
    herbs: {
      name: 'Ranarr',
      durationSeconds: 4800,
      preset: createOrigin('crop-ranarr', 257, { tickMinutes: 20, tickCount: 4 }),
      run: createRun(42),
    },
    birds: {
      name: 'Yew bird house',
      durationSeconds: 3000,
      preset: createOrigin('bird-house-yew', 22198, null),
      run: createRun(-4),
    },
    teak: {
      name: 'Teak tree',
      durationSeconds: 268_800,
      preset: createOrigin('crop-teak', 6333, { tickMinutes: 640, tickCount: 7 }),
      run: createRun(3000),
    },
    limit: {
      name: 'Buy limit: Super combat potion (4 doses)',
      durationSeconds: 14_400,
      pausedRemainingMs: 171 * MINUTE_MS,
    },
    stretch: { name: 'Stretch', durationSeconds: 1800 },
  };
  for (const [id, timer] of Object.entries(timers)) {
    const defaults = { preset: null, run: null, pausedRemainingMs: null, createdAtMs: 1 };
    await app.seedRecord(`timers/${id}`, { ...defaults, ...timer });
  }
  await app.seedRecord('recent-timer-presets/crop-ranarr', { usedAtMs: 2 });
}

defineScenes('timers', [
  { name: 'first-use', destination: { toolId } },
  { name: 'filled', destination: { toolId }, arrange: seedTimers },
  {
    name: 'notifications-off',
    destination: { toolId },
    arrange: seedTimers,
    async act(surface, app) {
      await app.page.evaluate(() => {
        window.preview.services.system.notificationPermission = 'denied';
      });
      await surface.getByRole('button', { name: 'Pause Ranarr' }).click();
    },
  },
  {
    name: 'channel-blocked',
    destination: { toolId },
    arrange: seedTimers,
    async act(surface, app) {
      await app.page.evaluate(() => {
        window.preview.services.timerNotifications.blockedChannels.add('audible');
      });
      await surface.getByRole('button', { name: 'Pause Ranarr' }).click();
    },
  },
  { name: 'detail', destination: { toolId, params: { timerId: 'herbs' } }, arrange: seedTimers },
  {
    name: 'editor',
    destination: { toolId, params: { view: 'new' } },
    act: (surface) => surface.getByLabel('Duration').fill('80'),
  },
  {
    name: 'editor-errors',
    destination: { toolId, params: { view: 'new' } },
    async act(surface) {
      await surface.getByLabel('Name').fill('');
      await surface.getByRole('button', { name: 'Start' }).click();
    },
  },
  { name: 'presets', destination: { toolId, params: { view: 'presets' } }, arrange: seedTimers },
  {
    name: 'presets-no-match',
    destination: { toolId, params: { view: 'presets' } },
    act: (surface) => surface.getByLabel('Search presets').fill('zzzz'),
  },
  { name: 'not-found', destination: { toolId, params: { timerId: 'unknown' } } },
  { name: 'preset', destination: { toolId, params: { presetId: 'crop-teak' } } },
  { name: 'tick-offset', destination: { toolId, params: { view: 'tick-offset' } } },
]);
