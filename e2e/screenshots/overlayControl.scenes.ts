import { defineScenes } from './defineScenes';

const grantPermission = (app) => app.seedValue('preview:overlay-permission', 'granted');

defineScenes('overlay-control', [
  { name: 'no-permission', destination: 'overlay' },
  { name: 'empty', destination: 'overlay', arrange: grantPermission },
  {
    name: 'at-limit',
    destination: 'overlay',
    arrange: grantPermission,
    async act(_surface, app) {
      for (const toolId of ['calculator', 'hiscores', 'timers']) {
        await app.page.evaluate((route) => window.preview.openWindow(route), { toolId });
        await app.windows.last().getByRole('button', { name: 'Collapse' }).click();
      }
    },
  },
]);
