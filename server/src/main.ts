import path from 'node:path';
import Stripe from 'stripe';
import { buildServer } from './buildServer';
import { parseConfig, type ServerConfig } from './config';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import type { ServerDependencies } from './dependencies';
import { IMAGE_UPSTREAMS } from './images/imageUpstreams';
import { createSmtpMailer } from './mail/mailer';
import { createStripeGateway, STRIPE_CLIENT_OPTIONS } from './payments/createStripeGateway';
import { registerBackgroundJobs } from './registerBackgroundJobs';

function createDependencies(config: ServerConfig): ServerDependencies {
  return {
    database: connectDatabase(config.DATABASE_URL),
    paymentGateway: createStripeGateway(
      new Stripe(config.STRIPE_SECRET_KEY, STRIPE_CLIENT_OPTIONS),
      {
        priceId: config.STRIPE_PRICE_ID,
        webhookSecret: config.STRIPE_WEBHOOK_SECRET,
        publicUrl: config.PUBLIC_URL.replace(/\/+$/, ''),
      },
    ),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    hashSecret: config.HASH_SECRET,
    allowedRegions: config.ALLOWED_REGIONS,
    trustedProxies: config.TRUSTED_PROXIES,
    feedbackRecipient: config.FEEDBACK_TO,
    imageUpstreams: IMAGE_UPSTREAMS,
    contentDirectory: path.resolve(__dirname, '../../content'),
    mapDirectory: path.resolve(config.MAP_DIRECTORY),
    logger: { level: config.LOG_LEVEL },
  };
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  await migrateDatabase(dependencies.database);
  const app = await buildServer(dependencies);
  registerBackgroundJobs(app, dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  app.log.info('Shutting down');
  await app.close();
  await dependencies.database.destroy();
}

startServer().catch((error: unknown) => {
  // A refused connection to `localhost` is an AggregateError with an empty message.
  console.error((error instanceof Error && error.message) || error);
  process.exit(1);
});
