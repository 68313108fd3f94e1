import type { FastifyInstance } from 'fastify';
import { feedbackSchema, type Feedback } from '../../../src/services/backendContract';
import { authenticateRequest } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { parseRequest } from '../parseRequest';
import { consumeRateLimit, getIpKey } from '../rateLimits';

function formatMailBody({ message, appVersion, systemDescription }: Feedback): string {
  // A PostgreSQL text value cannot contain U+0000.
  return `${message}\n\nRuneside ${appVersion}, ${systemDescription}`.replaceAll('\0', '');
}

export function registerFeedbackRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const { database } = dependencies;

  app.post('/feedback', async (request, reply) => {
    const user = await authenticateRequest(database, request);
    const feedback = parseRequest(feedbackSchema, request.body);
    await consumeRateLimit(dependencies, 'feedbackPerUser', user.id);
    await consumeRateLimit(dependencies, 'feedbackPerIp', getIpKey(request));
    await database
      .insertInto('feedback')
      .values({
        kind: feedback.kind,
        body: formatMailBody(feedback),
        reply_address: feedback.replyAddress || null,
      })
      .execute();
    return reply.code(202).send();
  });
}
