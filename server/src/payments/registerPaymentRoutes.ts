import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { authenticateRequest } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { parseRequest } from '../parseRequest';
import { consumeRateLimit, getIpKey } from '../rateLimits';
import { getCheckoutUrl } from './getCheckoutUrl';
import { syncPayment } from './syncPayment';

const MAX_NOTIFICATION_BYTES = 1024 * 1024;

const regionRequestSchema = object({ regionCode: string().uppercase().nullable() }).required();

function registerNotificationRoute(app: FastifyInstance, dependencies: ServerDependencies): void {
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

export async function registerPaymentRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database, paymentGateway, allowedRegions } = dependencies;

  function isRegionAllowed(parameters: unknown): boolean {
    const { regionCode } = parseRequest(regionRequestSchema, parameters);
    return allowedRegions.includes(regionCode ?? '');
  }

  app.get('/payments/offer', async (request) => {
    if (!isRegionAllowed({ ...(request.query as object) })) return { price: null };
    await consumeRateLimit(dependencies, 'offersPerIp', getIpKey(request));
    return { price: await paymentGateway.getPrice() };
  });

  app.post('/payments/checkouts', async (request) => {
    const user = await authenticateRequest(database, request);
    if (user.email === null) {
      throw new ApiError('EMAIL_REQUIRED', 'A checkout requires an e-mail session');
    }
    if (!isRegionAllowed(request.body)) {
      throw new ApiError('REGION_UNSUPPORTED', 'regionCode is not in the allow list');
    }
    await consumeRateLimit(dependencies, 'checkoutsPerUser', user.id);
    return { checkoutUrl: await getCheckoutUrl(dependencies, user.id) };
  });

  await app.register((scope, _options, done) => {
    registerNotificationRoute(scope, dependencies);
    done();
  });
}
