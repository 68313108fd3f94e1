import { expect, test } from './support/fixtures';

const TWO_HOURS_MS = 7_200_000;

test('a herb timer that was used before starts in 2 taps from the bubble', async ({ app }) => {
  await app.page.clock.install();
  await app.open();
  await app.setDisplaySize(860, 412);
  const surface = await app.openWindow({ toolId: 'timers', params: { presetId: 'crop-ranarr' } });
  await surface.getByRole('button', { name: 'Start timer' }).click();
  await expect(surface.getByRole('button', { name: 'Pause Ranarr' })).toBeVisible();
  await surface.getByRole('button', { name: 'Collapse' }).click();
  await app.page.clock.fastForward(TWO_HOURS_MS);

  // Playwright scrolls to a target by itself, which would hide a gesture from the budget.
  for (const name of ['Expand Timers', 'Ranarr']) {
    const target = surface.getByRole('button', { name, exact: true });
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
  }

  await expect(surface.getByRole('button', { name: /^(Pause|Restart) Ranarr$/ })).toHaveCount(1);
  await expect(surface.getByRole('button', { name: 'Pause Ranarr' })).toBeInViewport();
});
