import { CONTENT_DIRECTORY } from '../../scripts/projectPaths';
import type { ServerDependencies } from '../../server/src/dependencies';
import { DEV_SUPPORT_EMAIL } from '../ports';

/** The dependencies that are plain values, for development, tests and benchmarks. */
export function createDevSettings(
  mapDirectory: string,
): Omit<ServerDependencies, 'database' | 'paymentGateway' | 'mailer'> {
  return {
    hashSecret: 'development',
    allowedRegions: ['AU', 'CA', 'DE', 'FI', 'FR', 'GB', 'IE', 'NL', 'NO', 'NZ', 'SE', 'US'],
    trustedProxies: [],
    feedbackRecipient: DEV_SUPPORT_EMAIL,
    imageUpstreams: {},
    contentDirectory: CONTENT_DIRECTORY,
    mapDirectory,
    logger: { level: 'warn' },
  };
}
