import { backendTest, requestCode } from '../support/backendFixtures';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const SESSION = { token: 'token', userId: 'user', email: 'player@example.com' };

async function seedSignedInUser(app: PreviewApp, status: string | null): Promise<void> {
  const { userId } = SESSION;
  const entitlement = { userId, product: 'pro', status, paymentId: 'payment', createdAt: '2027' };
  const json = { userId, hasOpenCheckout: false, entitlements: status ? [entitlement] : [] };
  await app.seedValue('secure:session', JSON.stringify(SESSION));
  await app.page.route('**/entitlements', (route) => route.fulfill({ json }));
}

defineScenes(
  'upgrade',
  [
    {
      name: 'offer',
      destination: 'upgrade',
      act: (surface) => expect(surface.getByText('£4.99')).toBeVisible(),
    },
    {
      name: 'email',
      destination: 'upgrade',
      act: (surface) => surface.getByRole('button', { name: 'Upgrade' }).click(),
    },
    {
      name: 'wrong-code',
      destination: 'upgrade',
      async act(surface, app) {
        await surface.getByRole('button', { name: 'Upgrade' }).click();
        await requestCode(app);
        await surface.getByLabel('6-digit code').fill('204816');
        await expect(surface.getByText('That code isn’t right')).toBeVisible();
      },
    },
    {
      name: 'not-completed',
      destination: 'upgrade',
      async arrange(app) {
        await seedSignedInUser(app, null);
        const json = { checkoutUrl: 'http://127.0.0.1/checkout' };
        await app.page.route('**/payments/checkouts', (route) => route.fulfill({ json }));
        await app.page.addInitScript(() => void (window.open = () => null));
      },
      async act(surface) {
        await surface.getByRole('button', { name: 'Upgrade' }).click();
        await expect(surface.getByText('Payment not completed')).toBeVisible();
      },
    },
    {
      name: 'pending',
      destination: 'upgrade',
      arrange: (app) => seedSignedInUser(app, 'pending'),
      act: (surface) => expect(surface.getByText('Payment pending')).toBeVisible(),
    },
    {
      name: 'pro',
      destination: 'upgrade',
      arrange: (app) => seedSignedInUser(app, 'active'),
      act: (surface) => expect(surface.getByText('You have Pro')).toBeVisible(),
    },
    {
      name: 'region',
      destination: 'upgrade',
      async arrange(app) {
        const json = { price: null };
        await app.page.route('**/payments/offer*', (route) => route.fulfill({ json }));
      },
      act: (surface) => expect(surface.getByText('not available in your region')).toBeVisible(),
    },
  ],
  backendTest,
);
