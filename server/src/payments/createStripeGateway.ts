import { randomUUID } from 'node:crypto';
import type Stripe from 'stripe';
import { ApiError } from '../errors';
import type { PaymentGateway, PaymentStatus } from './PaymentGateway';
import { CHECKOUT_PAGE_PATHS } from './registerCheckoutPages';
import { convertStripeAmount } from './stripeAmounts';

/** A request of the app waits for Stripe and times out after 8 s. The app and the jobs retry. */
export const STRIPE_CLIENT_OPTIONS = { timeout: 5000, maxNetworkRetries: 0, telemetry: false };

const FAILED_INTENT_STATUSES = ['requires_payment_method', 'canceled'];

interface StripeSettings {
  priceId: string;
  webhookSecret: string;
  /** The origin of this server, without a trailing slash. */
  publicUrl: string;
}

interface ExpandedSession extends Stripe.Checkout.Session {
  payment_intent: (Stripe.PaymentIntent & { latest_charge: Stripe.Charge | null }) | null;
}

async function retrieveSession(stripe: Stripe, paymentId: string): Promise<ExpandedSession> {
  const expand = ['payment_intent.latest_charge'];
  return (await stripe.checkout.sessions.retrieve(paymentId, { expand })) as ExpandedSession;
}

async function isChargeReversed(stripe: Stripe, charge: Stripe.Charge): Promise<boolean> {
  // `refunded` stays false after a partial refund.
  if (charge.refunded || !charge.disputed) return charge.refunded;
  const { data: disputes } = await stripe.disputes.list({ charge: charge.id });
  return disputes.some(({ status }) => status === 'lost');
}

async function getPaymentStatus(stripe: Stripe, paymentId: string): Promise<PaymentStatus> {
  const session = await retrieveSession(stripe, paymentId);
  const intent = session.payment_intent;
  if (session.status === 'expired') return 'REJECTED';
  if (session.status !== 'complete') return 'OPEN';
  if (session.payment_status === 'unpaid') {
    return intent && FAILED_INTENT_STATUSES.includes(intent.status) ? 'REJECTED' : 'PENDING';
  }
  // A refunded session still reads as paid; only its charge shows the refund.
  const charge = intent?.latest_charge;
  return charge && (await isChargeReversed(stripe, charge)) ? 'REFUNDED' : 'PAID';
}

async function findPaymentId(stripe: Stripe, event: Stripe.Event): Promise<string | null> {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.async_payment_succeeded':
    case 'checkout.session.async_payment_failed':
    case 'checkout.session.expired':
      return event.data.object.id;
    case 'charge.refunded':
    case 'charge.dispute.closed': {
      const intentId = event.data.object.payment_intent;
      if (typeof intentId !== 'string') return null;
      const { data: sessions } = await stripe.checkout.sessions.list({ payment_intent: intentId });
      return sessions[0]?.id ?? null;
    }
    default:
      return null;
  }
}

export function createStripeGateway(
  stripe: Stripe,
  { priceId, webhookSecret, publicUrl }: StripeSettings,
): PaymentGateway {
  function verifyEvent(rawBody: Buffer, signature: string): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(rawBody, signature, webhookSecret);
    } catch {
      throw new ApiError('INVALID_SIGNATURE', 'Stripe-Signature header does not match the body');
    }
  }

  return {
    async getPrice() {
      const price = await stripe.prices.retrieve(priceId);
      if (price.unit_amount === null) throw new Error(`Price ${priceId} has no unit_amount`);
      const currency = price.currency.toUpperCase();
      return { amount: convertStripeAmount(price.unit_amount, currency), currency };
    },

    async createCheckout(userId) {
      const { id, url } = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          line_items: [{ price: priceId, quantity: 1 }],
          client_reference_id: userId,
          success_url: publicUrl + CHECKOUT_PAGE_PATHS.success,
          cancel_url: publicUrl + CHECKOUT_PAGE_PATHS.cancel,
        },
        { idempotencyKey: randomUUID() },
      );
      if (url === null) throw new Error(`Checkout session ${id} has no url`);
      return { paymentId: id, checkoutUrl: url };
    },

    getPaymentStatus: (paymentId) => getPaymentStatus(stripe, paymentId),

    async refundPayment(paymentId) {
      const { payment_intent: intent } = await retrieveSession(stripe, paymentId);
      if (intent === null || intent.latest_charge?.refunded) return;
      // A fixed idempotency key would make Stripe repeat a failure for 24 hours. It needs none to
      // refuse a second full refund.
      await stripe.refunds.create({ payment_intent: intent.id });
    },

    async parseNotification(rawBody, headers) {
      return findPaymentId(stripe, verifyEvent(rawBody, String(headers['stripe-signature'])));
    },
  };
}
