import { REFERENCE_DATA_DIRECTORY } from '../scripts/projectPaths';
import { expect, test } from './support/fixtures';

/** A recorded player when there is reference data, otherwise a synthetic one. */
const PLAYER =
  REFERENCE_DATA_DIRECTORY === null
    ? { name: 'Oak Tree', summary: 'Total 1,978 · Combat 117' }
    : { name: 'Example Max', summary: 'Total 2,278 · Combat 126' };

const OAK_TREE_ROUTE = { toolId: 'hiscores', params: { name: 'Oak Tree' } } as const;

test('a floating window shows all 24 skills of a player without scrolling', async ({ app }) => {
  await app.open();
  const window = await app.openWindow({ toolId: 'hiscores' });

  await window.getByLabel('Player name').fill(PLAYER.name);
  await window.getByLabel('Player name').press('Enter');

  await expect(window.getByText(PLAYER.summary)).toBeVisible();
  const cells = window.getByRole('button', { name: /, level \d+$/ });
  await expect(cells).toHaveCount(24);
  await expect(cells.last()).toBeInViewport({ ratio: 0.95 });
});

test('"Open in app" keeps the player that a window shows', async ({ app }) => {
  await app.open();
  const window = await app.openWindow({ toolId: 'hiscores' });
  await window.getByLabel('Player name').fill('Oak Tree');
  await window.getByText('Look up “Oak Tree”').click();

  await window.getByRole('button', { name: 'Open in app' }).click();

  await expect(app.screen.getByRole('button', { name: 'Slayer, level 87' })).toBeVisible();
});

test('after a restart offline, the saved hiscores show with their age', async ({ app }) => {
  await app.open(OAK_TREE_ROUTE);
  await app.waitUntilCached('normal:oak tree');
  await app.setOnline(false);

  await app.open(OAK_TREE_ROUTE);

  await expect(app.screen.getByText(/Rank\s321,517 · Offline · saved/)).toBeVisible();
});

test('a player set from Home appears on its card with the gains of the week', async ({ app }) => {
  await app.open();

  await app.screen.getByText('Set your player').click();
  await app.screen.getByLabel('Player name').fill('Oak Tree');
  await app.screen.getByRole('button', { name: 'Save' }).click();

  await expect(app.screen.getByText('Total 1,978 · Combat 117')).toBeVisible();
  await expect(app.screen.getByText(/^\+1\.4\d?m XP$/)).toBeVisible();
});
