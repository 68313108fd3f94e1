import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const route = { toolId: 'todo' } as const;

async function openWindowWithItems(app: PreviewApp, itemCount: number) {
  const defaults = { isDone: false, skillId: null, targetLevel: null, hasReachedTarget: false };
  for (let order = 0; order < itemCount; order += 1) {
    const todo = { ...defaults, text: `Item ${order}`, order, createdAtMs: 1 };
    await app.seedRecord(`todos/${order}`, todo);
  }
  await app.open();
  return app.openWindow(route);
}

async function startDrag(handle: Locator, distanceY: number) {
  const { x, y, width, height } = (await handle.boundingBox())!;
  const { mouse } = handle.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distanceY, { steps: 5 });
}

function readOrder(app: PreviewApp, todoId: string) {
  return app.page.evaluate(
    (key) => JSON.parse(window.preview.services.userStorage.getString(key)!).value.order,
    `todos/${todoId}`,
  );
}

test('acceptance 8: a done item leaves the Open filter, and stays deleted after a restart', async ({
  app,
}) => {
  const { screen } = app;
  await app.open(route);
  await screen.getByLabel('New to-do').fill('Get 70 agility');
  await screen.getByRole('button', { name: 'Add' }).click();
  await screen.getByRole('checkbox', { name: 'Get 70 agility' }).click();

  await screen.getByRole('tab', { name: 'Open' }).click();
  await expect(screen.getByText('Nothing open')).toBeVisible();

  await app.open(route);
  await screen.getByText('Get 70 agility').click();
  await screen.getByRole('button', { name: 'Delete' }).click();
  await screen.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.open(route);
  await expect(screen.getByText('No to-dos yet')).toBeVisible();
});

test('dragging a handle in a window reorders the list', async ({ app }) => {
  const surface = await openWindowWithItems(app, 3);

  await startDrag(surface.getByLabel('Reorder Item 0'), 50);
  await app.page.mouse.up();

  expect(await Promise.all(['0', '1', '2'].map((id) => readOrder(app, id)))).toEqual([1, 0, 2]);
});

test('holding a row past the edge scrolls to the end of a long list', async ({ app }) => {
  const surface = await openWindowWithItems(app, 30);

  await startDrag(surface.getByLabel('Reorder Item 0'), 200);
  await expect(surface.getByText('Item 29')).toBeInViewport({ ratio: 1 });
  await app.page.mouse.up();

  expect(await readOrder(app, '0')).toBe(29);
});
