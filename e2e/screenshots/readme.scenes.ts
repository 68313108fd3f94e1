import path from 'node:path';
import sharp from 'sharp';
import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import { expect, test } from '../support/fixtures';

// Writes the README's pictures. Run it without reference data before copying them to docs/images,
// because the reference artwork may not be redistributed.
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const PHONE_WIDTH = 412;
const PHONE_GAP = 16;

const SCREENS = [
  ['home', 'this week'],
  [{ toolId: 'hiscores', params: { name: 'Oak Tree' } }, 'Total level'],
  [{ toolId: 'prices', params: { itemId: '4151' } }, 'Margin'],
  [{ toolId: 'clues', params: { clueId: 'anagram-medium-a-heart' } }, 'Aretha'],
];

test.beforeEach(async ({ app }) => {
  await app.seedDefaultPlayer('Oak Tree');
  for (const [id, name] of [
    [4151, 'Abyssal whip'],
    [536, 'Dragon bones'],
    [385, 'Shark'],
  ]) {
    await app.seedRecord(`price-watchlist/${id}`, { name });
  }
});

test('readme app', async ({ app, page }) => {
  const captures = [];
  for (const [index, [destination, expectedText]] of SCREENS.entries()) {
    await app.open(destination);
    await expect(app.screen.getByText(expectedText).first()).toBeVisible();
    await page.waitForTimeout(1000);
    captures.push({
      input: await page.locator('#phone').screenshot(),
      left: index * (PHONE_WIDTH + PHONE_GAP),
      top: 0,
    });
  }
  const width = SCREENS.length * (PHONE_WIDTH + PHONE_GAP) - PHONE_GAP;
  const image = sharp({ create: { width, height: 860, channels: 4, background: '#00000000' } });
  await image.composite(captures).toFile(path.join(OUTPUT_DIRECTORY, 'readme-app.png'));
});

test('readme windows', async ({ app, page }) => {
  await app.open();
  await app.setDisplaySize(900, 440);
  await app.openWindow({ toolId: 'hiscores', params: { name: 'Oak Tree' } });
  await app.openWindow({ toolId: 'prices' });
  await app.openWindow({ toolId: 'quests', params: { questId: 'cooks-assistant', view: 'steps' } });
  await expect(app.windows.getByText(/after tax/).first()).toBeVisible();

  await page.evaluate(() => {
    const { overlay } = window.preview.services;
    const positions = [
      { x: 16, y: 12 },
      { x: 348, y: 12 },
      { x: 16, y: 264 },
    ];
    overlay.store.getState().windows.forEach(({ id, width, height }, index) => {
      overlay.emit('onWindowBoundsChanged', { windowId: id, width, height, ...positions[index] });
    });
  });
  await page.waitForTimeout(1000);
  await page
    .locator('#phone')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, 'readme-windows.png') });
});
