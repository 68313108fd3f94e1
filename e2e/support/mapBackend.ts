import fastifyCors from '@fastify/cors';
import Fastify from 'fastify';
import { prepareMapDirectory } from '../../dev/backend/prepareMapDirectory';
import { registerMapRoutes } from '../../server/src/map/registerMapRoutes';
import { test } from './fixtures';

/** `test` with a backend that has only the map routes, and so needs no database. */
export const testWithMapBackend = test.extend({
  backendUrl: async ({}, use) => {
    const server = Fastify({ forceCloseConnections: true });
    await server.register(fastifyCors);
    await registerMapRoutes(server, await prepareMapDirectory());
    await use(await server.listen({ host: '127.0.0.1', port: 0 }));
    await server.close();
  },
});
