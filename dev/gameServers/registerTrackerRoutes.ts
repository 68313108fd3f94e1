// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerTrackerRoutes(app: FastifyInstance): void {
  void app;
}
