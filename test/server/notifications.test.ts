import { syncNextDuePayment } from '../../server/src/payments/syncPayment';
import { runConcurrently } from './support/concurrency';
import { setUpBackend } from './support/setUpBackend';
import { signEvent } from './support/startFakeStripe';

const backend = setUpBackend();
let session;
let paymentId;

beforeEach(async () => {
  session = await backend.signIn();
  paymentId = await backend.openCheckout(session.token);
});

async function getEntitlementList(token) {
  return (await backend.sendRequest('GET', '/entitlements', { token })).json();
}

async function runPaymentJobAfter(interval) {
  await backend.runSql(`update payments set next_sync_at = next_sync_at - interval '${interval}'`);
  await syncNextDuePayment(backend.dependencies);
}

describe('GET /entitlements', () => {
  test('returns the active entitlement of a paid checkout', async () => {
    await backend.deliverStep(paymentId, 'pay');

    const { userId } = session;
    expect(await getEntitlementList(session.token)).toEqual({
      userId,
      hasOpenCheckout: false,
      entitlements: [
        { userId, product: 'pro', status: 'active', paymentId, createdAt: expect.any(String) },
      ],
    });
  });

  test('reports an unpaid checkout as open, without an entitlement', async () => {
    expect(await getEntitlementList(session.token)).toMatchObject({
      hasOpenCheckout: true,
      entitlements: [],
    });
  });

  test('ignores a userId parameter that names another user', async () => {
    await backend.deliverStep(paymentId, 'pay');
    const { token, userId } = await backend.signIn('other@example.com');

    const url = `/entitlements?userId=${session.userId}`;
    const response = await backend.sendRequest('GET', url, { token });

    expect(response.json()).toMatchObject({ userId, entitlements: [] });
  });

  test('needs no gateway for a paid user', async () => {
    await backend.deliverStep(paymentId, 'pay');
    backend.stripe.state.failingPathPrefix = '/';

    expect(await backend.getEntitlementStatuses(session.token)).toEqual(['active']);
  });
});

describe('a notification', () => {
  test.each([
    [['startDelayedPayment'], ['pending']],
    [['startDelayedPayment', 'settleDelayedPayment'], ['active']],
    [['startDelayedPayment', 'failDelayedPayment'], []],
    [['pay', 'refund'], ['refunded']],
    [['pay', 'refundPartially'], ['active']],
    [['pay', 'loseDispute'], ['refunded']],
    [['pay', 'winDispute'], ['active']],
  ])('sequence %j gives the entitlements %j', async (stepNames, expectedStatuses) => {
    for (const stepName of stepNames) await backend.deliverStep(paymentId, stepName);

    expect(await backend.getEntitlementStatuses(session.token)).toEqual(expectedStatuses);
  });

  test.each([
    ['another secret', (event) => signEvent(event, { secret: 'whsec_other' })],
    ['an old timestamp', (event) => signEvent(event, { ageSeconds: 600 })],
    ['a changed body', (event) => ({ ...signEvent(event), payload: JSON.stringify(event) })],
    ['no signature', (event) => ({ payload: event })],
    ['no body', () => ({})],
  ])('with %s is refused', async (_name, createRequest) => {
    const request = createRequest(backend.stripe.applyStep(paymentId, 'pay'));

    const response = await backend.sendRequest('POST', '/payments/notifications', request);

    expect(response.json().code).toBe('INVALID_SIGNATURE');
    expect(await backend.getStoredStatus(paymentId)).toBe('OPEN');
  });

  test.each([
    { type: 'customer.created', data: { object: {} } },
    { type: 'checkout.session.completed', data: { object: { id: 'cs_other_product' } } },
    { type: 'charge.refunded', data: { object: { payment_intent: 'pi_other_product' } } },
  ])('of type $type for no stored payment is acknowledged', async (event) => {
    expect((await backend.deliverEvent(event)).statusCode).toBe(204);
  });

  test('fails during a Stripe outage, so that Stripe repeats it', async () => {
    backend.stripe.state.failingPathPrefix = '/';

    expect((await backend.deliverStep(paymentId, 'pay')).statusCode).toBe(502);
  });

  test('that read PAID before a refund does not reactivate the entitlement', async () => {
    const paidRead = Promise.withResolvers();
    const refundStored = Promise.withResolvers();
    backend.stripe.state.delayRetrieval = () => {
      backend.stripe.state.delayRetrieval = () => Promise.resolve();
      paidRead.resolve();
      return refundStored.promise;
    };
    const paidDelivery = backend.deliverStep(paymentId, 'pay');
    await paidRead.promise;

    await backend.deliverStep(paymentId, 'refund');
    refundStored.resolve();
    await paidDelivery;

    expect(await backend.getStoredStatus(paymentId)).toBe('REFUNDED');
  });
});

describe('a lost notification', () => {
  test('of a payment is recovered by GET /entitlements', async () => {
    backend.stripe.applyStep(paymentId, 'pay');

    expect(await backend.getEntitlementStatuses(session.token)).toEqual(['active']);
  });

  test('of a payment is recovered by the background job after 10 minutes', async () => {
    backend.stripe.applyStep(paymentId, 'pay');

    await runPaymentJobAfter('10 minutes');

    expect(await backend.getStoredStatus(paymentId)).toBe('PAID');
  });

  test('of a refund is recovered by the background job after 7 days', async () => {
    await backend.deliverStep(paymentId, 'pay');
    backend.stripe.applyStep(paymentId, 'refund');

    await runPaymentJobAfter('7 days');

    expect(await backend.getStoredStatus(paymentId)).toBe('REFUNDED');
  });
});

describe('a deleted account', () => {
  const deleteAccount = () =>
    backend.sendRequest('DELETE', '/auth/account', { token: session.token });

  test('gets one refund for a payment that arrives later', async () => {
    await deleteAccount();
    const event = backend.stripe.applyStep(paymentId, 'pay');

    await runConcurrently(4, () => backend.deliverEvent(event));

    expect(backend.stripe.state.refundedIntentIds).toEqual([`pi_${paymentId}`]);
    expect(await backend.getStoredStatus(paymentId)).toBe('REFUNDED');
  });

  test('gets the refund from the background job when the first attempt fails', async () => {
    await deleteAccount();
    backend.stripe.state.failingPathPrefix = '/v1/refunds';
    await backend.deliverStep(paymentId, 'pay');
    backend.stripe.state.failingPathPrefix = null;

    await runPaymentJobAfter('10 minutes');

    expect(backend.stripe.state.refundedIntentIds).toEqual([`pi_${paymentId}`]);
  });

  test('gets no refund for a duplicate of a payment made before the deletion', async () => {
    const event = backend.stripe.applyStep(paymentId, 'pay');
    await backend.deliverEvent(event);
    await deleteAccount();

    await backend.deliverEvent(event);

    expect(backend.stripe.state.refundedIntentIds).toEqual([]);
  });
});
