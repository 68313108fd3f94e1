import { expect, test } from './support/fixtures';

test('acceptance 9: a 10 s timer notifies at about 10 s while the app is in the background', async ({
  app,
}) => {
  const { page, screen } = app;
  await page.clock.install();
  await app.open({ toolId: 'timers' });
  await screen.getByRole('button', { name: 'New timer' }).click();
  await screen.getByLabel('Duration').fill('10s');
  await page.clock.pauseAt(Date.now() + 60_000);
  await screen.getByRole('button', { name: 'Start' }).click();
  await page.evaluate(() => window.preview.services.isAppActive.set(false));
  const shade = page.locator('#timer-notifications');

  await page.clock.runFor(9500);
  await expect(shade).toBeEmpty();
  await page.clock.runFor(1000);
  await expect(shade).toContainText('Timer 1: Your 10s timer has finished.');

  await page.clock.resume();
  await page.evaluate(() => window.preview.services.isAppActive.set(true));
  await expect(screen.getByText('Finished')).toBeVisible();
});
