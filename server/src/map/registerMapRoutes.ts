// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerMapRoutes(app: FastifyInstance, mapDirectory: string): Promise<void> {
  void [app, mapDirectory];
  return Promise.resolve();
}
