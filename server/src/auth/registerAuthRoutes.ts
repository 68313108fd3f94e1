import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { emailSchema, signInCodeSchema } from '../../../src/services/backendContract';
import type { ServerDependencies } from '../dependencies';
import { parseRequest } from '../parseRequest';
import { consumeRateLimit, getIpKey, releaseRateLimit } from '../rateLimits';
import { authenticateRequest, createSession, getTokenHash } from './sessions';
import { redeemSignInCode, sendSignInCode } from './signInCodes';

const codeRequestSchema = object({ email: emailSchema }).required();
const signInRequestSchema = object({ email: emailSchema, code: signInCodeSchema }).required();

export function registerAuthRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  app.post('/auth/anonymous-sessions', async (request, reply) => {
    await consumeRateLimit(dependencies, 'anonymousSessionsPerIp', getIpKey(request));
    return reply.code(201).send(await createSession(database, null));
  });

  app.post('/auth/codes', async (request, reply) => {
    const { email } = parseRequest(codeRequestSchema, request.body);
    await consumeRateLimit(dependencies, 'codesPerIp', getIpKey(request));
    await consumeRateLimit(dependencies, 'codesPerAddress', email);
    try {
      await sendSignInCode(dependencies, email);
    } catch (error) {
      // Otherwise retries during an SMTP outage would block the address for an hour.
      await releaseRateLimit(dependencies, 'codesPerAddress', email);
      throw error;
    }
    return reply.code(204).send();
  });

  app.post('/auth/email-sessions', async (request, reply) => {
    const { email, code } = parseRequest(signInRequestSchema, request.body);
    await consumeRateLimit(dependencies, 'attemptsPerIp', getIpKey(request));
    // The attempt counts as failed until it succeeds, so concurrent requests cannot exceed the limit.
    await consumeRateLimit(dependencies, 'failedAttemptsPerAddress', email);
    await redeemSignInCode(dependencies, email, code);
    await releaseRateLimit(dependencies, 'failedAttemptsPerAddress', email);
    return reply.code(201).send(await createSession(database, email));
  });

  app.delete('/auth/session', async (request, reply) => {
    await database.deleteFrom('sessions').where('token_hash', '=', getTokenHash(request)).execute();
    return reply.code(204).send();
  });

  app.delete('/auth/account', async (request, reply) => {
    const user = await authenticateRequest(database, request);
    // The foreign keys delete the user's sessions and detach the user's payments.
    await database.deleteFrom('users').where('id', '=', user.id).execute();
    return reply.code(204).send();
  });
}
