import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { buildServer } from '../../server/src/buildServer';
import { connectDatabase } from '../../server/src/database/connectDatabase';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import type { ImageUpstreams } from '../../server/src/images/imageUpstreams';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { registerBackgroundJobs } from '../../server/src/registerBackgroundJobs';
import { DEV_SUPPORT_EMAIL } from '../ports';
import { createDevSettings } from './createDevSettings';
import { createFakePaymentGateway } from './createFakePaymentGateway';
import { prepareMapDirectory } from './prepareMapDirectory';
import { startSmtpServer, type ReceivedMail } from './startSmtpServer';

interface DevBackendOptions {
  /** 0 picks a free port. */
  port: number;
  /** An existing database; it is migrated. */
  databaseUrl: string;
  /** By default no images are served, so the backend contacts nothing beyond loopback. */
  imageUpstreams?: ImageUpstreams;
  onMail: (mail: ReceivedMail) => void;
  onCheckoutCreated: (checkoutUrl: string) => void;
}

export interface DevBackend {
  baseUrl: string;
  stop: () => Promise<void>;
}

async function allowBrowserPreview(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-range', 'etag'],
  });
  // With this header, the preview would see its checkout pop-up as closed while it is still open.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.removeHeader('cross-origin-opener-policy');
    done();
  });
}

/** Starts the real server on loopback, with the fake payment gateway and a local SMTP server. */
export async function startDevBackend({
  port,
  databaseUrl,
  imageUpstreams = {},
  onMail,
  onCheckoutCreated,
}: DevBackendOptions): Promise<DevBackend> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const smtpServer = await startSmtpServer(onMail);
  const paymentGateway = createFakePaymentGateway(() => app.listeningOrigin, onCheckoutCreated);
  const dependencies = {
    ...createDevSettings(await prepareMapDirectory()),
    database,
    paymentGateway,
    mailer: createSmtpMailer(smtpServer.url, DEV_SUPPORT_EMAIL),
    imageUpstreams,
  };

  const app: FastifyInstance = await buildServer(dependencies);
  registerBackgroundJobs(app, dependencies);
  await allowBrowserPreview(app);
  paymentGateway.registerCheckoutRoutes(app);

  return {
    baseUrl: await app.listen({ host: '127.0.0.1', port }),
    async stop() {
      const closePromise = app.close();
      // A browser keeps unused connections open, which would delay the close.
      app.server.closeAllConnections();
      await closePromise;
      await Promise.all([smtpServer.stop(), database.destroy()]);
    },
  };
}
