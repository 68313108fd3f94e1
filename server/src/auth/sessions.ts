import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { SelectQueryBuilder } from 'kysely';
import type { Session } from '../../../src/services/AccountApi';
import type { Database, Tables } from '../database/schema';
import { DAY_SECONDS, getTimeAfter, NOW } from '../database/time';
import { ApiError } from '../errors';

export const SESSION_LIFETIME_SECONDS = 365 * DAY_SECONDS;
const TOKEN_BYTE_COUNT = 32;

/** A token has 256 random bits, so its hash needs no key. */
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function getTokenHash({ headers }: FastifyRequest): Buffer {
  return hashToken(headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

export function createInvalidSessionError(): ApiError {
  return new ApiError('INVALID_SESSION', 'Authorization header has no valid session token');
}

/** Signs in the user of `email`, creating it on first use. Null creates an anonymous user. */
export async function createSession(database: Database, email: string | null): Promise<Session> {
  const { id: userId } = await database
    .insertInto('users')
    .values({ email })
    // The update changes nothing; it makes `returning` yield the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: getTimeAfter(SESSION_LIFETIME_SECONDS),
    })
    .execute();
  return { token, userId, email };
}

export function selectValidSession(
  database: Database,
  tokenHash: Buffer,
): SelectQueryBuilder<Tables, 'sessions', object> {
  return database
    .selectFrom('sessions')
    .where('sessions.token_hash', '=', tokenHash)
    .where('sessions.expires_at', '>', NOW);
}

/** Resolves to the user of the request's bearer token, or throws `INVALID_SESSION`. */
export function authenticateRequest(
  database: Database,
  request: FastifyRequest,
): Promise<{ id: string; email: string | null }> {
  return selectValidSession(database, getTokenHash(request))
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'users.email'])
    .executeTakeFirstOrThrow(createInvalidSessionError);
}
