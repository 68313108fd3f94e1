import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import Stripe from 'stripe';
import {
  createStripeGateway,
  STRIPE_CLIENT_OPTIONS,
} from '../../../server/src/payments/createStripeGateway';

const STRIPE_SETTINGS = {
  priceId: 'price_pro',
  webhookSecret: 'whsec_test',
  publicUrl: 'https://backend.example',
};

/** The production gateway, with the official SDK pointed at a loopback port. */
export function createLoopbackStripeGateway(port: number) {
  const options = { ...STRIPE_CLIENT_OPTIONS, host: '127.0.0.1', port, protocol: 'http' as const };
  return createStripeGateway(new Stripe('sk_test_fake', options), STRIPE_SETTINGS);
}

export function signEvent(event, { secret = STRIPE_SETTINGS.webhookSecret, ageSeconds = 0 } = {}) {
  const payload = JSON.stringify({ object: 'event', ...event }, null, 2);
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
  return {
    payload,
    headers: { 'content-type': 'application/json', 'stripe-signature': signature },
  };
}

function updateSession(session, paymentStatus, intentStatus) {
  const charge = { id: `ch_${session.id}`, refunded: false, disputed: false };
  session.status = 'complete';
  session.payment_status = paymentStatus;
  session.payment_intent = { id: `pi_${session.id}`, status: intentStatus, latest_charge: charge };
}

function createSessionEvent(type, { id, payment_status }) {
  return { type: `checkout.session.${type}`, data: { object: { id, payment_status } } };
}

function createChargeEvent(type, session) {
  return {
    type: `charge.${type}`,
    data: { object: { payment_intent: session.payment_intent.id } },
  };
}

function closeDispute(session, status) {
  Object.assign(session.payment_intent.latest_charge, { disputed: true, disputeStatus: status });
  return createChargeEvent('dispute.closed', session);
}

/** What can happen to a session at Stripe. Each step changes it and returns the event to deliver. */
const STEPS = {
  pay(session) {
    updateSession(session, 'paid', 'succeeded');
    return createSessionEvent('completed', session);
  },
  startDelayedPayment(session) {
    updateSession(session, 'unpaid', 'processing');
    return createSessionEvent('completed', session);
  },
  settleDelayedPayment(session) {
    updateSession(session, 'paid', 'succeeded');
    return createSessionEvent('async_payment_succeeded', session);
  },
  failDelayedPayment(session) {
    updateSession(session, 'unpaid', 'requires_payment_method');
    return createSessionEvent('async_payment_failed', session);
  },
  expire(session) {
    session.status = 'expired';
    return createSessionEvent('expired', session);
  },
  refund(session) {
    session.payment_intent.latest_charge.refunded = true;
    return createChargeEvent('refunded', session);
  },
  refundPartially: (session) => createChargeEvent('refunded', session),
  loseDispute: (session) => closeDispute(session, 'lost'),
  winDispute: (session) => closeDispute(session, 'won'),
};

/** A loopback server with the subset of Stripe's API that the gateway calls, after the SDK's types. */
export async function startFakeStripe() {
  const sessions = new Map();
  const state = {
    price: { unit_amount: 499, currency: 'gbp' },
    createRequests: [],
    refundedIntentIds: [],
    /** Requests whose path starts with it get status 500. */
    failingPathPrefix: null,
    /** Awaited after a session is read and before it is sent, which makes the response stale. */
    delayRetrieval: () => Promise.resolve(),
  };
  const findByIntent = (intentId) => sessions.get(intentId.replace('pi_', ''));
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  app.addHook('onRequest', async ({ url }, reply) => {
    if (state.failingPathPrefix !== null && url.startsWith(state.failingPathPrefix)) {
      await reply.code(500).send({ error: { type: 'api_error', message: 'Unavailable' } });
    }
  });

  app.get(`/v1/prices/${STRIPE_SETTINGS.priceId}`, async () => state.price);
  app.post('/v1/checkout/sessions', async ({ body, headers }) => {
    const id = `cs_${randomUUID()}`;
    const url = `https://checkout.example/${id}`;
    state.createRequests.push({ body, idempotencyKey: headers['idempotency-key'] });
    sessions.set(id, { id, url, status: 'open', payment_status: 'unpaid', payment_intent: null });
    return sessions.get(id);
  });
  app.get('/v1/checkout/sessions/:id', async ({ params, query }) => {
    const session = structuredClone(sessions.get(params.id));
    const isExpanded = query['expand[0]'] === 'payment_intent.latest_charge';
    await state.delayRetrieval();
    return isExpanded ? session : { ...session, payment_intent: session.payment_intent?.id };
  });
  app.get('/v1/checkout/sessions', async ({ query }) => ({
    data: [findByIntent(query.payment_intent)].filter(Boolean),
  }));
  app.get('/v1/disputes', async ({ query }) => {
    const session = sessions.get(query.charge.replace('ch_', ''));
    return { data: [{ status: session.payment_intent.latest_charge.disputeStatus }] };
  });
  app.post('/v1/refunds', async ({ body }, reply) => {
    const session = findByIntent(body.payment_intent);
    if (session.payment_intent.latest_charge.refunded) {
      const error = { type: 'invalid_request_error', code: 'charge_already_refunded' };
      return reply.code(400).send({ error });
    }
    STEPS.refund(session);
    state.refundedIntentIds.push(body.payment_intent);
    return { id: `re_${session.id}`, status: 'succeeded' };
  });

  await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    port: (app.server.address() as AddressInfo).port,
    applyStep: (paymentId, stepName) => STEPS[stepName](sessions.get(paymentId)),
    stop: () => app.close(),
  };
}
