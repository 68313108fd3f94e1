import { expect, test } from './support/fixtures';

async function dragBy(page, x, y, deltaX, deltaY) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 5 });
  await page.mouse.up();
}

test('acceptance 1: a fresh install floats Calculator after the permission is granted', async ({
  app,
  page,
}) => {
  await app.open();
  await app.screen.getByRole('button', { name: 'Calculator', exact: true }).click({ delay: 800 });
  await app.screen.getByText('Open as floating window').click();
  await expect(app.screen.getByText('Allow floating windows')).toBeVisible();
  await app.screen.getByRole('button', { name: 'Open settings' }).click();

  await page.getByRole('button', { name: 'Allow and return' }).click();

  await expect(app.windows.getByRole('button', { name: 'Equals' })).toBeVisible();
  await expect(page.locator('#notification')).toContainText('Stop overlay');
});

test('a dragged and resized window is restored by the toggle after a restart', async ({
  app,
  page,
}) => {
  await app.open();
  const floatingWindow = await app.openWindow({ toolId: 'calculator' });
  const start = await floatingWindow.boundingBox();
  await dragBy(page, start.x + 150, start.y + 20, -40, 200);
  await dragBy(page, start.x - 40 + start.width - 8, start.y + 200 + start.height - 8, 30, 60);
  await page.getByRole('button', { name: 'Stop overlay' }).click();

  await app.open();
  await app.screen.getByRole('switch', { name: 'Overlay' }).click();

  await expect
    .poll(() => app.windows.boundingBox())
    .toEqual({
      x: start.x - 40,
      y: start.y + 200,
      width: start.width + 30,
      height: start.height + 60,
    });
});
