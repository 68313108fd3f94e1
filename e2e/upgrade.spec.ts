import { backendTest as test, completeSignIn, runCheckout } from './support/backendFixtures';
import { expect } from './support/fixtures';

test('acceptance 12: Restore after a reinstall lifts the window limit', async ({
  app,
  backend,
}) => {
  await app.open('upgrade');
  await (await runCheckout(app, backend, 'Pay')).close();
  await expect(app.screen.getByText('You have Pro')).toBeVisible();

  await app.page.evaluate(() => localStorage.clear());
  await app.open('upgrade');
  await app.screen.getByRole('button', { name: 'Restore purchase' }).click();
  await completeSignIn(app, backend);
  await expect(app.screen.getByText('You have Pro')).toBeVisible();
  for (const toolId of ['calculator', 'xp', 'combat', 'notepad'] as const) {
    await app.openWindow({ toolId });
  }

  await expect(app.windows).toHaveCount(4);
});

test('a purchase completes when the app restarts during the checkout', async ({ app, backend }) => {
  await app.open('upgrade');
  await runCheckout(app, backend, 'Pay');

  await app.open('upgrade');

  await expect(app.screen.getByText('You have Pro')).toBeVisible();
});

test('a failed payment shows "Payment not completed"', async ({ app, backend }) => {
  await app.open('upgrade');

  await (await runCheckout(app, backend, 'Fail')).close();

  await expect(app.screen.getByText('Payment not completed')).toBeVisible();
});

test('a refund removes Pro at the next daily check', async ({ app, backend }) => {
  await app.open('upgrade');
  await (await runCheckout(app, backend, 'Pay')).close();
  await expect(app.screen.getByText('You have Pro')).toBeVisible();
  await app.page.goto(backend.checkoutUrls[0]);
  await app.page.getByRole('button', { name: 'Refund' }).click();
  await expect(app.page.getByText('This payment is REFUNDED')).toBeVisible();

  await app.page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await app.open('upgrade');

  await expect(app.screen.getByRole('button', { name: 'Upgrade' })).toBeVisible();
});

test('the feedback form reaches the developer’s mailbox', async ({ app, backend }) => {
  await app.open('settings');
  await app.screen.getByText('Feedback form').click();

  await app.screen.getByLabel('Message').fill('Add a bank value tool');
  await app.screen.getByRole('button', { name: 'Send' }).click();

  await expect.poll(() => backend.mails[0]?.content.text).toContain('Add a bank value tool');
});
