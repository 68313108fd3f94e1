import { expect, test } from './support/fixtures';

test('after a restart offline, the saved news is readable', async ({ app }) => {
  await app.open({ toolId: 'news' });
  await app.waitUntilCached('"news"');
  await app.setOnline(false);

  await app.open({ toolId: 'news' });

  await expect(app.screen.getByText(/Offline · saved/)).toBeVisible();
  await expect(app.screen.getByText(/^We’re back/).first()).toBeVisible();
});

test('a window opens an article and returns to the list with it marked as read', async ({
  app,
}) => {
  await app.open();
  const window = await app.openWindow({ toolId: 'news' });

  await window.getByRole('link').first().click();
  await expect(window.getByText(/stand-in for https:\/\/secure\.runescape\.com/)).toBeVisible();
  await window.getByRole('button', { name: 'Back' }).click();

  await expect(window.getByRole('link').first()).not.toHaveAccessibleName(/^Unread/);
});
