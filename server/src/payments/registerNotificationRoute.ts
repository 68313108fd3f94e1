import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { syncPayment } from './syncPayment';

const MAX_NOTIFICATION_BYTES = 1024 * 1024;

/** Replaces the body parsers of `app`, which must therefore be a scope of its own. */
export function registerNotificationRoute(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const { database, paymentGateway } = dependencies;
  // The signature covers the raw bytes of the body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  // The status is 204 only after the result is stored, so the gateway repeats an interrupted call.
  app.post<{ Body: Buffer | undefined }>(
    '/payments/notifications',
    { bodyLimit: MAX_NOTIFICATION_BYTES },
    async ({ body = Buffer.alloc(0), headers }, reply) => {
      const paymentId = await paymentGateway.parseNotification(body, headers);
      // The gateway account can also sell other products.
      const payment = await database
        .selectFrom('payments')
        .select('id')
        .where('id', '=', paymentId)
        .executeTakeFirst();
      if (payment !== undefined) await syncPayment(dependencies, payment.id);
      return reply.code(204).send();
    },
  );
}
