// SCAFFOLD
import type { FastifyInstance } from 'fastify';

export function registerNewsRoutes(app: FastifyInstance): void {
  void app;
}
