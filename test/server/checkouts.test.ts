import { runConcurrently } from './support/concurrency';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();

async function getOffer(regionCode) {
  return (await backend.sendRequest('GET', `/payments/offer?regionCode=${regionCode}`)).json();
}

test.each([
  ['gbp', 499, { amount: 4.99, currency: 'GBP' }],
  ['jpy', 800, { amount: 800, currency: 'JPY' }],
  ['kwd', 1500, { amount: 1.5, currency: 'KWD' }],
])('the offer converts Stripe’s %s amount %d', async (currency, unitAmount, expectedPrice) => {
  backend.stripe.state.price = { currency, unit_amount: unitAmount };

  expect(await getOffer('GB')).toEqual({ price: expectedPrice });
});

test.each(['AQ', ''])('the offer has no price in region %j', async (regionCode) => {
  expect(await getOffer(regionCode)).toEqual({ price: null });
});

test('a checkout sends the configured price, the user and the return pages to Stripe', async () => {
  const { token, userId } = await backend.signIn();

  await backend.requestCheckout(token);

  expect(backend.stripe.state.createRequests).toEqual([
    {
      idempotencyKey: expect.any(String),
      body: {
        mode: 'payment',
        'line_items[0][price]': 'price_pro',
        'line_items[0][quantity]': '1',
        client_reference_id: userId,
        success_url: 'https://backend.example/checkout/success',
        cancel_url: 'https://backend.example/checkout/cancel',
      },
    },
  ]);
});

test('an anonymous session gets no checkout', async () => {
  const { token } = await backend.createAnonymousSession();

  expect((await backend.requestCheckout(token)).json().code).toBe('EMAIL_REQUIRED');
});

test.each(['AQ', null])('region %j gets no checkout', async (regionCode) => {
  const { token } = await backend.signIn();

  const response = await backend.requestCheckout(token, { regionCode });

  expect(response.json().code).toBe('REGION_UNSUPPORTED');
});

test('concurrent requests through two instances return one checkout', async () => {
  const apps = [backend.app, (await backend.startInstance()).app];
  const { token } = await backend.signIn();

  const responses = await runConcurrently(10, (index) =>
    backend.requestCheckout(token, { app: apps[index % 2] }),
  );

  const [payment] = await backend.runSql('select checkout_url from payments');
  expect(responses.map((response) => response.json().checkoutUrl)).toEqual(
    Array(10).fill(payment.checkout_url),
  );
});

test.each(['pay', 'startDelayedPayment'])(
  'after %s there is no second checkout, even if the notification was lost',
  async (stepName) => {
    const { token } = await backend.signIn();
    backend.stripe.applyStep(await backend.openCheckout(token), stepName);

    expect((await backend.requestCheckout(token)).json().code).toBe('ALREADY_PURCHASED');
    expect(backend.stripe.state.createRequests).toHaveLength(1);
  },
);

test('an expired checkout is replaced', async () => {
  const { token } = await backend.signIn();
  const expiredPaymentId = await backend.openCheckout(token);
  backend.stripe.applyStep(expiredPaymentId, 'expire');

  expect(await backend.openCheckout(token)).not.toBe(expiredPaymentId);
});

test('a refunded user can buy again', async () => {
  const { token } = await backend.signIn();
  const firstPaymentId = await backend.openCheckout(token);
  await backend.deliverStep(firstPaymentId, 'pay');
  await backend.deliverStep(firstPaymentId, 'refund');

  await backend.deliverStep(await backend.openCheckout(token), 'pay');

  expect((await backend.getEntitlementStatuses(token)).sort()).toEqual(['active', 'refunded']);
});

test('a Stripe outage is reported as UPSTREAM_UNAVAILABLE', async () => {
  const { token } = await backend.signIn();
  backend.stripe.state.failingPathPrefix = '/';

  expect((await backend.requestCheckout(token)).json().code).toBe('UPSTREAM_UNAVAILABLE');
});

test.each(['success', 'cancel'])('the %s page links back to the app', async (pageName) => {
  const response = await backend.sendRequest('GET', `/checkout/${pageName}`);

  expect(response.body).toContain('href="runeside://upgrade"');
  expect(response.headers['content-security-policy']).toContain("default-src 'self'");
});
