import type { Page } from '@playwright/test';
import { createTemporaryDatabase } from '../../dev/backend/localDatabase';
import { startDevBackend } from '../../dev/backend/startDevBackend';
import type { ReceivedMail } from '../../dev/backend/startSmtpServer';
import { expect, test } from './fixtures';
import type { PreviewApp } from './PreviewApp';

interface Backend {
  baseUrl: string;
  mails: ReceivedMail[];
  checkoutUrls: string[];
}

/** Gives each test the real server, on a PostgreSQL database of its own. */
export const backendTest = test.extend<{ backend: Backend }>({
  backend: async ({}, use) => {
    const mails: ReceivedMail[] = [];
    const checkoutUrls: string[] = [];
    const database = await createTemporaryDatabase();
    const { baseUrl, stop } = await startDevBackend({
      port: 0,
      databaseUrl: database.url,
      onMail: (mail) => mails.push(mail),
      onCheckoutCreated: (url) => checkoutUrls.push(url),
    });
    await use({ baseUrl, mails, checkoutUrls });
    await stop();
    await database.drop();
  },
  backendUrl: ({ backend }, use) => use(backend.baseUrl),
});

export async function requestCode(app: PreviewApp): Promise<void> {
  await app.screen.getByLabel('E-mail address').fill('player@example.com');
  await app.screen.getByRole('button', { name: 'Send code' }).click();
  await expect(app.screen.getByText('Check your inbox')).toBeVisible();
}

export async function completeSignIn(app: PreviewApp, backend: Backend): Promise<void> {
  await requestCode(app);
  const code = backend.mails.at(-1)?.content.text?.match(/\d{6}/)?.[0] ?? '';
  await app.screen.getByLabel('6-digit code').fill(code);
}

/** Signs in from the Upgrade screen, and presses `buttonName` in the checkout, which stays open. */
export async function runCheckout(
  app: PreviewApp,
  backend: Backend,
  buttonName: 'Pay' | 'Stay pending' | 'Fail',
): Promise<Page> {
  await app.screen.getByRole('button', { name: 'Upgrade' }).click();
  const [checkoutPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    completeSignIn(app, backend),
  ]);
  await checkoutPage.getByRole('button', { name: buttonName }).click();
  await expect(checkoutPage.getByText('Return to Runeside')).toBeVisible();
  return checkoutPage;
}
