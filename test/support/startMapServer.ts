import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { registerMapRoutes } from '../../server/src/map/registerMapRoutes';

/** Returns a function that serves a new, empty map directory on loopback for the current test. */
export function setUpMapServers() {
  const cleanups: (() => Promise<unknown>)[] = [];
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

  return async function startMapServer() {
    const mapDirectory = await mkdtemp(path.join(tmpdir(), 'runeside-map-'));
    const app = Fastify({ forceCloseConnections: true });
    cleanups.push(
      () => app.close(),
      () => rm(mapDirectory, { recursive: true }),
    );
    await registerMapRoutes(app, mapDirectory);
    return { app, mapDirectory, origin: await app.listen({ host: '127.0.0.1', port: 0 }) };
  };
}
