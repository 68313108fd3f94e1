import type { Database } from './database/schema';
import type { ImageUpstreams } from './images/imageUpstreams';
import type { LoggerSettings } from './logging';
import type { Mailer } from './mail/mailer';
import type { PaymentGateway } from './payments/PaymentGateway';

/** Everything outside the server's process. An entry point creates it. */
export interface ServerDependencies {
  database: Database;
  paymentGateway: PaymentGateway;
  mailer: Mailer;
  /** The HMAC key for sign-in codes and rate limit keys. All instances share it. */
  hashSecret: string;
  /** ISO 3166-1 alpha-2 codes of the regions where Pro is sold. */
  allowedRegions: readonly string[];
  /** The IP addresses or CIDR ranges whose `X-Forwarded-For` header is accepted. */
  trustedProxies: string[];
  /** Also the contact address in the `User-Agent` of requests to `imageUpstreams`. */
  feedbackRecipient: string;
  imageUpstreams: ImageUpstreams;
  contentDirectory: string;
  mapDirectory: string;
  logger: LoggerSettings;
}
