import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { registerAuthRoutes } from './auth/registerAuthRoutes';
import { registerContentRoutes } from './content/registerContentRoutes';
import type { ServerDependencies } from './dependencies';
import { registerErrorHandlers } from './errors';
import { registerFeedbackRoutes } from './feedback/registerFeedbackRoutes';
import { registerImageRoutes } from './images/registerImageRoutes';
import { getLoggingOptions, registerRequestLog } from './logging';
import { registerMapRoutes } from './map/registerMapRoutes';
import { registerCheckoutPages } from './payments/registerCheckoutPages';
import { registerEntitlementRoutes } from './payments/registerEntitlementRoutes';
import { registerPaymentRoutes } from './payments/registerPaymentRoutes';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Creates the HTTP application. It neither listens nor starts background jobs. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const app = Fastify({
    ...getLoggingOptions(dependencies.logger),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  registerRequestLog(app);
  registerErrorHandlers(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(dependencies.database);
    return { status: 'ok' };
  });
  registerAuthRoutes(app, dependencies);
  registerEntitlementRoutes(app, dependencies);
  await registerPaymentRoutes(app, dependencies);
  registerFeedbackRoutes(app, dependencies);
  registerImageRoutes(app, dependencies);
  await registerContentRoutes(app, dependencies.contentDirectory);
  await registerMapRoutes(app, dependencies.mapDirectory);

  // Only these pages are opened in a browser, so only they need its security headers.
  await app.register(async (pages) => {
    await pages.register(helmet);
    registerCheckoutPages(pages);
  });
  return app;
}
