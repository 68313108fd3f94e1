import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../server/src/errors';
import type { PaymentGateway, PaymentStatus } from '../../server/src/payments/PaymentGateway';
import { CHECKOUT_PAGE_PATHS } from '../../server/src/payments/registerCheckoutPages';
import { renderPage } from '../../server/src/payments/renderPage';
import { FAKE_PRO_PRICE } from '../fakes/createFakeEntitlementApi';

const CHECKOUT_PATH = '/fake-checkout';
const SIGNATURE_HEADER = 'x-fake-signature';

/** The buttons of the checkout page in each status, by the status that they set. */
const TRANSITIONS: Record<PaymentStatus, Partial<Record<PaymentStatus, string>>> = {
  OPEN: { PAID: 'Pay', PENDING: 'Stay pending', REJECTED: 'Fail' },
  PENDING: { PAID: 'Pay', REJECTED: 'Fail' },
  PAID: { REFUNDED: 'Refund' },
  REJECTED: {},
  REFUNDED: {},
};

interface FakePaymentGateway extends PaymentGateway {
  /** Serves the checkout page from the backend's own port, which a phone already reaches. */
  registerCheckoutRoutes: (app: FastifyInstance) => void;
}

function renderCheckoutPage(status: PaymentStatus): string {
  const buttons = Object.entries(TRANSITIONS[status]).map(
    ([nextStatus, label]) => `<button name="status" value="${nextStatus}">${label}</button>`,
  );
  return renderPage(
    'Test checkout',
    `<p>No money moves. This payment is ${status}.</p><form method="post">${buttons.join('')}</form>`,
  );
}

/** Keeps payments in memory. After a restart an earlier checkout reads as REJECTED. */
export function createFakePaymentGateway(
  getOrigin: () => string,
  onCheckoutCreated: (checkoutUrl: string) => void,
): FakePaymentGateway {
  const statuses = new Map<string, PaymentStatus>();
  const signature = randomUUID();
  const getStatus = (paymentId: string): PaymentStatus => statuses.get(paymentId) ?? 'REJECTED';

  function registerCheckoutRoutes(app: FastifyInstance): void {
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );
    app.get<{ Params: { paymentId: string } }>(`${CHECKOUT_PATH}/:paymentId`, ({ params }, reply) =>
      reply.type('text/html').send(renderCheckoutPage(getStatus(params.paymentId))),
    );
    app.post<{ Params: { paymentId: string }; Body: { status: PaymentStatus } }>(
      `${CHECKOUT_PATH}/:paymentId`,
      async ({ params: { paymentId }, body: { status }, url }, reply) => {
        if (!Object.hasOwn(TRANSITIONS[getStatus(paymentId)], status)) return reply.redirect(url);
        statuses.set(paymentId, status);
        await app.inject({
          method: 'POST',
          url: '/payments/notifications',
          headers: { [SIGNATURE_HEADER]: signature },
          payload: { paymentId, status },
        });
        if (status === 'REFUNDED') return reply.redirect(url);
        return reply.redirect(CHECKOUT_PAGE_PATHS[status === 'REJECTED' ? 'cancel' : 'success']);
      },
    );
  }

  return {
    registerCheckoutRoutes,
    getPrice: () => Promise.resolve(FAKE_PRO_PRICE),
    createCheckout() {
      const paymentId = randomUUID();
      const checkoutUrl = `${getOrigin()}${CHECKOUT_PATH}/${paymentId}`;
      statuses.set(paymentId, 'OPEN');
      onCheckoutCreated(checkoutUrl);
      return Promise.resolve({ paymentId, checkoutUrl });
    },
    getPaymentStatus: (paymentId) => Promise.resolve(getStatus(paymentId)),
    refundPayment: (paymentId) => Promise.resolve(void statuses.set(paymentId, 'REFUNDED')),
    parseNotification(rawBody, headers) {
      if (headers[SIGNATURE_HEADER] !== signature) {
        return Promise.reject(new ApiError('INVALID_SIGNATURE', `Invalid ${SIGNATURE_HEADER}`));
      }
      return Promise.resolve((JSON.parse(rawBody.toString()) as { paymentId: string }).paymentId);
    },
  };
}
