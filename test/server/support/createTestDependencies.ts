import { createDevSettings } from '../../../dev/backend/createDevSettings';
import { BUILD_DIRECTORY } from '../../../scripts/projectPaths';
import { connectDatabase } from '../../../server/src/database/connectDatabase';
import { createSmtpMailer } from '../../../server/src/mail/mailer';
import { createLoopbackStripeGateway } from './startFakeStripe';

/** The production adapters, pointed at loopback servers. */
export function createTestDependencies({ databaseUrl, smtpUrl, stripePort }) {
  return {
    ...createDevSettings(BUILD_DIRECTORY),
    database: connectDatabase(databaseUrl),
    paymentGateway: createLoopbackStripeGateway(stripePort),
    mailer: createSmtpMailer(smtpUrl, 'sender@runeside.example'),
    logger: { level: 'silent' },
  };
}
