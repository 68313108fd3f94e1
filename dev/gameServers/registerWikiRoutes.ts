// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerWikiRoutes(app: FastifyInstance): void {
  void app;
}
