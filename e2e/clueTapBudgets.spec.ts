import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

// test/tools/clues/tapBudgets.test.ts shows that these budgets hold for 90% of each type.

/** Leaves a bubble whose window still shows the previous clue's card. */
async function openBubble(app: PreviewApp): Promise<Locator> {
  await app.open('home');
  await app.setDisplaySize(860, 412);
  const surface = await app.openWindow({
    toolId: 'clues',
    params: { clueId: 'anagram-medium-a-baker' },
  });
  await surface.getByRole('button', { name: 'Collapse' }).click();
  return surface;
}

/** Counts taps and keys. A tap fails unless its target is wholly in view, without scrolling. */
function createPlayer(app: PreviewApp, surface: Locator) {
  let inputCount = 0;
  async function tapControl(control: Locator): Promise<void> {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    await control.click();
    inputCount += 1;
  }
  return {
    tapControl,
    tapButton: (name: string | RegExp) =>
      tapControl(surface.getByRole('button', { name, exact: true })),
    async typeText(text: string): Promise<void> {
      await app.page.keyboard.type(text);
      inputCount += text.length;
    },
    getInputCount: () => inputCount,
  };
}

test('a coordinate clue is solved and collapsed in 9 taps', async ({ app }) => {
  const surface = await openBubble(app);
  const player = createPlayer(app, surface);

  await player.tapButton('Expand Clues');
  await player.tapButton('Next clue');
  for (const digit of '02480') await player.tapButton(digit);
  await player.tapButton(/02\.48N 08\.05E/);
  await expect(
    surface.getByRole('heading', { name: /island south-east of Ardougne/ }),
  ).toBeInViewport();
  await player.tapButton('Collapse');

  expect(player.getInputCount()).toBeLessThanOrEqual(9);
});

test('a cryptic clue is solved and collapsed in 11 taps', async ({ app }) => {
  const surface = await openBubble(app);
  const player = createPlayer(app, surface);

  await player.tapButton('Expand Clues');
  await player.tapButton('Next clue');
  await player.tapControl(surface.getByRole('textbox', { name: 'Search clues' }));
  await player.typeText('stcitd');
  await player.tapButton(/Search the crates in the Dwarven mine/);
  await expect(surface.getByRole('heading', { name: /Drogo's Mining Emporium/ })).toBeInViewport();
  await player.tapButton('Collapse');

  expect(player.getInputCount()).toBeLessThanOrEqual(11);
});

for (const [query, rowName] of [
  ['02', /^02\./],
  ['stc', /^Search the c/],
] as const) {
  test(`three results for "${query}" are in view without scrolling`, async ({ app }) => {
    const surface = await openBubble(app);
    await surface.getByRole('button', { name: 'Expand Clues' }).click();
    await surface.getByRole('button', { name: 'Next clue' }).click();
    await surface.getByRole('textbox', { name: 'Search clues' }).fill(query);
    await expect(surface.getByRole('button', { name: rowName }).nth(2)).toBeInViewport({
      ratio: 0.99,
    });
  });
}
