import type { Locator } from '@playwright/test';
import type { ToolRoute } from '../src/host/toolRoutes';
import { RESIZE_HANDLE_SIZE } from '../src/ui/resizeHandle';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

async function openAtMinimumSize(app: PreviewApp, route: ToolRoute): Promise<Locator> {
  await app.open();
  const floatingWindow = await app.openWindow(route);
  await app.page.evaluate(() => {
    const { overlay } = window.preview.services;
    for (const { id, x, y, minWidth, minHeight } of overlay.store.getState().windows) {
      const bounds = { x, y, width: minWidth, height: minHeight };
      overlay.emit('onWindowBoundsChanged', { windowId: id, ...bounds });
    }
  });
  return floatingWindow;
}

/** The distances in dp from the button `name` to the window's right and bottom edges. */
async function getEdgeDistances(floatingWindow: Locator, name: string) {
  const frame = (await floatingWindow.boundingBox())!;
  const button = (await floatingWindow.getByRole('button', { name, exact: true }).boundingBox())!;
  return {
    right: Math.round(frame.x + frame.width - button.x - button.width),
    bottom: Math.round(frame.y + frame.height - button.y - button.height),
  };
}

const CORNER_KEYS: { route: ToolRoute; name: string; firstPress?: RegExp }[] = [
  { route: { toolId: 'combat' }, name: 'Done', firstPress: /^Attack: / },
  { route: { toolId: 'calculator' }, name: 'Close bracket' },
  { route: { toolId: 'timers', params: { view: 'new' } }, name: 'Start' },
];

for (const { route, name, firstPress } of CORNER_KEYS) {
  test(`"${name}" of ${route.toolId} is clear of the resize handle`, async ({ app }) => {
    const floatingWindow = await openAtMinimumSize(app, route);
    if (firstPress) await floatingWindow.getByRole('button', { name: firstPress }).click();

    const { right } = await getEdgeDistances(floatingWindow, name);

    expect(right).toBeGreaterThanOrEqual(RESIZE_HANDLE_SIZE);
  });
}

test('the timer keypad fits below the errors at the minimum size', async ({ app }) => {
  const floatingWindow = await openAtMinimumSize(app, {
    toolId: 'timers',
    params: { view: 'new' },
  });
  await floatingWindow.getByLabel('Name').fill('x'.repeat(41));
  await floatingWindow.getByLabel('Duration').fill('25h');
  await floatingWindow.getByRole('button', { name: 'Start' }).click();
  await expect(floatingWindow.getByRole('alert')).toHaveCount(2);

  const { bottom } = await getEdgeDistances(floatingWindow, 'Start');

  expect((await floatingWindow.boundingBox())?.width).toBe(280);
  expect(bottom).toBeGreaterThanOrEqual(0);
});
