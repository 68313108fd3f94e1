import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PUBLIC_PATH_PATTERN = /^\/(manifest\.json|[\w.-]+\.pmtiles)$/;

/** Serves the output of `npm run map:build` under `/map/`, with `Range` and `ETag` support. */
export async function registerMapRoutes(app: FastifyInstance, mapDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.resolve(mapDirectory),
    prefix: '/map/',
    index: false,
    decorateReply: false,
    allowedPath: (pathName) => PUBLIC_PATH_PATTERN.test(pathName),
    cacheControl: false,
    setHeaders(reply, filePath) {
      // An archive's name contains its digest, so only the manifest changes in place.
      const isArchive = filePath.endsWith('.pmtiles');
      reply.header('cache-control', isArchive ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
