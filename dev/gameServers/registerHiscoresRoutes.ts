// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerHiscoresRoutes(app: FastifyInstance): void {
  void app;
}
