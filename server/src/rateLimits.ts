import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { getTimeAfter, HOUR_SECONDS, DAY_SECONDS, MINUTE_SECONDS } from './database/time';
import type { ServerDependencies } from './dependencies';
import { ApiError } from './errors';
import { computeKeyedHash } from './keyedHash';

const IPV6_PREFIX_LENGTH = 64;

/** A window starts with its first request. IP limits allow for a mobile carrier's shared address. */
export const RATE_LIMITS = {
  codesPerAddress: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  failedAttemptsPerAddress: { maxCount: 20, windowSeconds: DAY_SECONDS },
  codesPerIp: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  attemptsPerIp: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  anonymousSessionsPerIp: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  offersPerIp: { maxCount: 120, windowSeconds: HOUR_SECONDS },
  checkoutsPerUser: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  gatewayChecksPerUser: { maxCount: 20, windowSeconds: MINUTE_SECONDS },
  feedbackPerUser: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  feedbackPerIp: { maxCount: 20, windowSeconds: HOUR_SECONDS },
  uncachedImagesPerIp: { maxCount: 3000, windowSeconds: HOUR_SECONDS },
};

type RateLimitName = keyof typeof RATE_LIMITS;
type RateLimitDependencies = Pick<ServerDependencies, 'database' | 'hashSecret'>;

/** An IPv6 client controls a whole subnet, so the subnet is its key. */
export function getIpKey(request: FastifyRequest): string {
  return normalizeIP(request.ip, IPV6_PREFIX_LENGTH);
}

/** Counts one request of `subject` atomically, and throws `RATE_LIMITED` above the limit. */
export async function consumeRateLimit(
  { database, hashSecret }: RateLimitDependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowSeconds } = RATE_LIMITS[name];
  const keyHash = computeKeyedHash(hashSecret, name, subject);
  const isExpired = sql`rate_limits.expires_at <= now()`;
  const { request_count: requestCount, retryAfterSeconds } = await database
    .insertInto('rate_limits')
    .values({ key_hash: keyHash, request_count: 1, expires_at: getTimeAfter(windowSeconds) })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        request_count: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning([
      'request_count',
      sql<number>`ceil(extract(epoch from expires_at - now()))::integer`.as('retryAfterSeconds'),
    ])
    .executeTakeFirstOrThrow();
  if (requestCount > maxCount) {
    throw new ApiError('RATE_LIMITED', `Rate limit ${name} of ${maxCount} exceeded`, {
      retryAfterSeconds,
    });
  }
}

/** Reverts one `consumeRateLimit`, for a request whose outcome does not count. */
export async function releaseRateLimit(
  { database, hashSecret }: RateLimitDependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rate_limits')
    .set({ request_count: sql`request_count - 1` })
    .where('key_hash', '=', computeKeyedHash(hashSecret, name, subject))
    .execute();
}
