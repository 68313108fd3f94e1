import { expect, test } from './support/fixtures';
import { seedMap } from './support/seedMap';

test('all 38 map clues can be chosen when no drawing loads', async ({ app }) => {
  await app.page.route('**/images/map-clues/**', (route) => route.abort());
  await app.open({ toolId: 'clues', params: { view: 'maps' } });
  // A display this tall renders every tile of the virtualised list.
  await app.page.setViewportSize({ width: 900, height: 2600 });
  await app.setDisplaySize(720, 2400);

  const tiles = app.screen.getByRole('button', { name: / map: / });
  await expect(tiles.filter({ hasText: /^No drawing(Dig|Search) / })).toHaveCount(38);
});

test('a tap on the map marks the position for a hot-cold reading', async ({ app }) => {
  await seedMap(app);
  await app.open({ toolId: 'clues', params: { view: 'hot-cold' } });

  await app.screen.getByRole('img', { name: /map/i }).click();
  await app.screen.getByRole('button', { name: 'Very cold' }).click();

  await expect(app.screen.getByText(/^Very cold at \d{4}, \d{4}$/)).toBeVisible();
});

test('"Next clue" on the full screen returns to an empty search', async ({ app }) => {
  await app.open({ toolId: 'clues' });
  const field = app.screen.getByRole('textbox', { name: 'Search clues' });
  await field.fill('career in mon');
  await app.screen.getByRole('button', { name: /Oneiromancer/ }).click();

  await app.screen.getByRole('button', { name: 'Next clue' }).click();

  await expect(field).toHaveValue('');
});
