import { defineScenes } from './defineScenes';

const createNoteRecord = (id, body) => ({
  id,
  version: 1,
  updatedAtMs: 5,
  value: { title: 'Gear', body, createdAtMs: 1 },
});
const BACKUP = {
  format: 'runeside-backup',
  version: 1,
  exportedAtMs: Date.UTC(2027, 0, 9, 18, 30),
  collections: { notes: [createNoteRecord('a', 'Whip'), createNoteRecord('b', 'Fang')] },
};

async function importFile(surface, app, text) {
  await surface.getByRole('button', { name: /^Backup/ }).click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await surface.getByRole('button', { name: 'Import a backup' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

defineScenes('settings', [
  { name: 'top', destination: 'settings', arrange: (app) => app.seedDefaultPlayer('Oak Tree') },
  {
    name: 'bottom',
    destination: 'settings',
    act: (surface) => surface.getByText(/Fan Content Policy/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'credits',
    destination: 'settings',
    act: (surface) => surface.getByText('Credits and licences').click(),
  },
  {
    name: 'backup-error',
    destination: 'settings',
    act: (surface, app) => importFile(surface, app, 'shopping list'),
  },
  {
    name: 'backup-preview',
    destination: 'settings',
    arrange: (app) =>
      app.seedRecord('notes/a', { title: 'Gear', body: 'Tentacle', createdAtMs: 1 }),
    act: (surface, app) => importFile(surface, app, JSON.stringify(BACKUP)),
  },
]);
