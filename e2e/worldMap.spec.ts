import type { Locator } from '@playwright/test';
import { getMapRoute } from '../src/features/map/mapRoute';
import { expect } from './support/fixtures';
import { testWithMapBackend as test } from './support/mapBackend';
import { publishNewerMap } from './support/publishNewerMap';
import { seedMap } from './support/seedMap';

const LUMBRIDGE_ROUTE = getMapRoute({ x: 3222, y: 3218, plane: 0 }, 'Courtyard');

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

test('acceptance 11: the download needs free space, and the map then zooms offline after a restart', async ({
  app,
}) => {
  const setCapacity = (bytes: number) =>
    app.page.evaluate(
      (value) => (window.preview.services.fileStorage.capacityBytes = value),
      bytes,
    );
  await app.open({ toolId: 'world-map' });

  await setCapacity(100_000);
  await app.screen.getByRole('button', { name: /^Download · [\d.]+\sMB/ }).click();
  await expect(app.screen.getByText('Not enough storage')).toBeVisible();

  await setCapacity(100_000_000);
  await app.screen.getByRole('button', { name: 'Retry' }).click();
  await expect(app.screen.getByTestId('map-tile-1/25/25')).toBeVisible();

  await app.setOnline(false);
  await app.open({ toolId: 'world-map' });
  await app.screen.getByRole('button', { name: 'Zoom in' }).click();
  await expect(app.screen.getByTestId('map-tile-2/50/50').locator('img')).toHaveJSProperty(
    'naturalWidth',
    256,
  );
});

test('a pin’s tip is on its pixel of the tile', async ({ app }) => {
  await seedMap(app);
  await app.open(LUMBRIDGE_ROUTE);

  const tile = await getBox(app.screen.getByTestId('map-tile-2/50/50'));
  const pin = await getBox(app.screen.getByTestId('map-pin'));

  expect(pin.x + pin.width / 2 - tile.x).toBeCloseTo(90, 0);
  expect(pin.y + pin.height - tile.y).toBeCloseTo(182, 0);
});

test('dragging pans the map in a floating window', async ({ app }) => {
  await seedMap(app);
  await app.open('home');
  const pin = (await app.openWindow(LUMBRIDGE_ROUTE)).getByTestId('map-pin');
  const start = await getBox(pin);

  await app.page.mouse.move(start.x, start.y);
  await app.page.mouse.down();
  await app.page.mouse.move(start.x - 60, start.y + 30, { steps: 6 });

  await expect
    .poll(() => getBox(pin))
    .toMatchObject({ x: expect.closeTo(start.x - 60, 0), y: expect.closeTo(start.y + 30, 0) });
});

test('tapping a ring’s badge names the ring', async ({ app }) => {
  await seedMap(app);
  await app.open(getMapRoute({ x: 3108, y: 3170, plane: 0 }));
  const badge = await getBox(app.screen.getByText('DIS', { exact: true }));

  await app.page.mouse.click(badge.x + badge.width / 2, badge.y + badge.height / 2);

  await expect(app.screen.getByText(/^Fairy ring DIS/)).toBeVisible();
});

test('a tap on a badge never selects a ring that is left out beneath it', async ({ app }) => {
  await seedMap(app);
  await app.open({ toolId: 'world-map' });
  const zoomOutButton = app.screen.getByRole('button', { name: 'Zoom out' });
  for (let step = 0; step < 5; step += 1) await zoomOutButton.click({ force: true });
  await expect(zoomOutButton).toBeDisabled();
  const badge = await getBox(app.screen.getByText('AJR', { exact: true }));

  // DKS lies under the upper half of this badge.
  await app.page.mouse.click(badge.x + badge.width / 2 - 3, badge.y - 2);

  await expect(app.screen.getByText(/^Fairy ring AJR/)).toBeVisible();
});

test('the place card leads to the nearest fairy ring', async ({ app }) => {
  await seedMap(app);
  await app.open(getMapRoute({ x: 3164, y: 3487, plane: 0 }, 'Booth'));

  await app.screen.getByRole('button', { name: /^Nearest fairy ring: DKR/ }).click();

  await expect(app.screen.getByText(/^Fairy ring DKR/)).toBeVisible();
});

test('the update notice can be dismissed', async ({ app }) => {
  await publishNewerMap(app);
  await seedMap(app);
  await app.open({ toolId: 'world-map' });

  await app.screen.getByRole('button', { name: 'Dismiss' }).click();

  await expect(app.screen.getByText('Newer map available')).toBeHidden();
});
