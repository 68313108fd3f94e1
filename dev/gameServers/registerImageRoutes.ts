import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { list } from 'tar';
import { REFERENCE_DATA_DIRECTORY } from '../../scripts/projectPaths';

const SPRITE_SCALE = 4;

async function readItemSprites(iconDirectory: string): Promise<Map<string, Uint8Array>> {
  const sprites = new Map<string, Uint8Array>();
  await list({
    file: path.join(iconDirectory, 'items.tar.gz'),
    onReadEntry: async (entry) => void sprites.set(entry.path, await entry.bytes()),
  });
  return sprites;
}

/** Serves the reference sprites at the backend's image paths. Without them the app shows vector icons. */
export function registerImageRoutes(app: FastifyInstance): void {
  if (REFERENCE_DATA_DIRECTORY === null) return;
  const iconDirectory = path.join(REFERENCE_DATA_DIRECTORY, 'icons');
  let itemSprites: ReturnType<typeof readItemSprites> | undefined;

  async function readSprite(kind: string, fileName: string): Promise<Uint8Array | undefined> {
    if (kind === 'items')
      return (await (itemSprites ??= readItemSprites(iconDirectory))).get(fileName);
    const filePath = path.join(iconDirectory, path.basename(kind), path.basename(fileName));
    return readFile(filePath).catch(() => undefined);
  }

  app.get<{ Params: { kind: string; fileName: string } }>(
    '/images/:kind/:fileName',
    async (request, reply) => {
      const { kind, fileName } = request.params;
      const sprite = await readSprite(kind, fileName);
      if (sprite === undefined) return reply.code(404).send();
      if (kind === 'map-clues') return reply.type('image/png').send(sprite);
      const { width } = await sharp(sprite).metadata();
      const image = await sharp(sprite)
        .resize({ width: width * SPRITE_SCALE, kernel: 'nearest' })
        .toBuffer();
      return reply.type('image/png').send(image);
    },
  );
}
