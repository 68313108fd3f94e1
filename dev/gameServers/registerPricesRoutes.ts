// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerPricesRoutes(app: FastifyInstance): void {
  void app;
}
