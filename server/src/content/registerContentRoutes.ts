import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';

interface ContentFile {
  bytes: Buffer;
  manifestEntry: { name: string; schemaVersion: number; version: number; sha256: string };
}

async function readContentFile(
  contentDirectory: string,
  relativePath: string,
): Promise<ContentFile> {
  const bytes = await readFile(path.join(contentDirectory, relativePath));
  const { schemaVersion, version } = JSON.parse(bytes.toString()) as ContentFile['manifestEntry'];
  const name = relativePath.replaceAll(path.sep, '/').replace(/\.json$/, '');
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { bytes, manifestEntry: { name, schemaVersion, version, sha256 } };
}

/** Serves the files as they were at start-up, so that the manifest always matches them. */
export async function registerContentRoutes(
  app: FastifyInstance,
  contentDirectory: string,
): Promise<void> {
  const relativePaths = await readdir(contentDirectory, { recursive: true });
  const files = await Promise.all(
    relativePaths
      .filter((name) => name.endsWith('.json'))
      .map((name) => readContentFile(contentDirectory, name)),
  );
  const manifest = { files: files.map(({ manifestEntry }) => manifestEntry) };
  const bytesByPath = new Map(
    files.map(({ bytes, manifestEntry }) => [`${manifestEntry.name}.json`, bytes]),
  );

  app.get('/content/manifest', () => manifest);
  app.get<{ Params: { '*': string } }>('/content/files/*', (request, reply) => {
    const bytes = bytesByPath.get(request.params['*']);
    return bytes === undefined ? reply.callNotFound() : reply.type('application/json').send(bytes);
  });
}
