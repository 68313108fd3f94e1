import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { authenticateRequest } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { parseRequest } from '../parseRequest';
import { consumeRateLimit, getIpKey } from '../rateLimits';
import { getCheckoutUrl } from './getCheckoutUrl';
import { registerNotificationRoute } from './registerNotificationRoute';

const regionRequestSchema = object({ regionCode: string().uppercase().nullable() }).required();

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
