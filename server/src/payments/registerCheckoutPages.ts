import type { FastifyInstance } from 'fastify';
import { renderPage } from './renderPage';

export const CHECKOUT_PAGE_PATHS = { success: '/checkout/success', cancel: '/checkout/cancel' };

const RETURN_LINK = '<a href="runeside://upgrade">Return to Runeside</a>';

/** Arrival at the success page proves nothing, so these pages change and claim no status. */
export function registerCheckoutPages(app: FastifyInstance): void {
  const successPage = renderPage(
    'Thank you',
    `<p>Pro unlocks in the app as soon as your payment is confirmed.</p>${RETURN_LINK}`,
  );
  const cancelPage = renderPage(
    'Payment not completed',
    `<p>You can upgrade at any time from Settings.</p>${RETURN_LINK}`,
  );
  app.get(CHECKOUT_PAGE_PATHS.success, (_request, reply) =>
    reply.type('text/html').send(successPage),
  );
  app.get(CHECKOUT_PAGE_PATHS.cancel, (_request, reply) =>
    reply.type('text/html').send(cancelPage),
  );
}
