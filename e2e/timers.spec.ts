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

test('a deleted timer is never reported as missing while its screen closes', async ({ app }) => {
  const { page, screen } = app;
  await app.open({ toolId: 'timers' });
  await screen.getByRole('button', { name: 'New timer' }).click();
  await screen.getByLabel('Duration').fill('5m');
  await screen.getByRole('button', { name: 'Save' }).click();
  await screen.getByText('Timer 1').click();
  await screen.getByRole('button', { name: 'Delete' }).click();
  const renderedTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  await page.getByRole('button', { name: 'Delete' }).last().click();

  await expect(screen.getByText('No timers yet')).toBeVisible();
  expect((await renderedTexts.jsonValue()).join()).not.toContain('no longer exists');
});
