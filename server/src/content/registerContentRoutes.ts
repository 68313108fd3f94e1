// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerContentRoutes(
  app: FastifyInstance,
  contentDirectory: string,
): Promise<void> {
  void [app, contentDirectory];
  return Promise.resolve();
}
