import { expect, test } from './support/fixtures';

test('a backup restores a note on a fresh install, after a preview', async ({ app, page }) => {
  await app.seedRecord('notes/a', { title: 'Vorkath gear', body: 'Salve amulet', createdAtMs: 1 });
  await app.open('settings');
  await app.screen.getByRole('button', { name: /^Backup/ }).click();
  const download = page.waitForEvent('download');
  await app.screen.getByRole('button', { name: 'Export a backup' }).click();
  const backupPath = await (await download).path();
  await page.evaluate(() => localStorage.removeItem('user-data:notes/a'));
  await page.reload();

  const fileChooser = page.waitForEvent('filechooser');
  await app.screen.getByRole('button', { name: 'Import a backup' }).click();
  await (await fileChooser).setFiles(backupPath);
  await expect(app.screen.getByText('1 new')).toBeVisible();
  await app.screen.getByRole('button', { name: 'Import', exact: true }).click();

  await app.open({ toolId: 'notepad' });
  await expect(app.screen.getByText('Vorkath gear')).toBeVisible();
});
