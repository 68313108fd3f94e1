import { defineScenes } from './defineScenes';

const NOTE_ROUTE = { toolId: 'notepad', params: { noteId: 'a' } };

function seedNote(app) {
  return app.seedRecord('notes/a', { title: 'Vorkath', body: 'Salve amulet', createdAtMs: 1 });
}

defineScenes('window', [
  {
    name: 'lowest-opacity',
    destination: { toolId: 'fairy-rings' },
    isWindowOnly: true,
    arrange: (app) =>
      app.seedRecord('settings/default', {
        defaultPlayer: null,
        defaultMode: 'normal',
        overlayOpacity: 30,
        timerSound: true,
        theme: 'system',
      }),
  },
  {
    name: 'limit',
    destination: { toolId: 'hiscores' },
    isWindowOnly: true,
    async act(surface, app) {
      for (const toolId of ['calculator', 'timers']) {
        const otherSurface = await app.openWindow({ toolId });
        await otherSurface.getByRole('button', { name: 'Collapse' }).click();
      }
      await surface.getByRole('button', { name: /switch tool/ }).click();
      await surface.getByRole('checkbox', { name: 'New window' }).click();
      await surface.getByRole('button', { name: 'Notepad' }).click();
    },
  },
  {
    name: 'failed-write',
    destination: NOTE_ROUTE,
    arrange: seedNote,
    async act(surface, app) {
      await app.page.evaluate(() => (window.preview.services.userStorage.isFull = true));
      await surface.getByLabel('Note text').fill('Salve amulet, Crumble Undead');
    },
  },
  {
    name: 'unreadable-record',
    destination: { toolId: 'notepad' },
    async arrange(app) {
      await seedNote(app);
      await app.seedValue('user-data:notes/b', '{"version":');
    },
  },
]);
