import { encodeArchive } from '../../scripts/map/encodeArchive';
import { createManifest } from '../../scripts/map/publishArchive';
import { formatMapFileName } from '../../src/features/map/download/mapFiles';
import { listTiles } from '../../src/features/map/geometry/tiles';
import type { MapApi } from '../../src/services/MapApi';
import { createTestServices } from './createTestRuntime';

const MISTHALIN_BOUNDS = { minX: 3072, maxX: 3328, minY: 3136, maxY: 3520 };

/** An archive of Misthalin whose tiles are filler bytes. `paddingBytes` sets its rough size. */
export function createTestArchive(version = '2027-01-01', paddingBytes = 0) {
  const tiles = [-3, -2, -1, 0, 1, 2].flatMap((zoom) => listTiles(MISTHALIN_BOUNDS, zoom));
  const archive = encodeArchive(
    tiles.map((tile) => ({ ...tile, webp: Buffer.from(JSON.stringify(tile)) })),
    {
      version,
      attribution: 'Test map',
      labels: [{ name: 'Lumbridge', x: 3240, y: 3240, size: 1 }],
    },
  );
  // A period of 251 does not divide the chunk size, so a misplaced chunk changes the digest.
  const pattern = Buffer.from(Array.from({ length: 251 }, (_, index) => index));
  return new Uint8Array(Buffer.concat([archive, Buffer.alloc(paddingBytes, pattern)]));
}

export function createTestMapApi(archive: Uint8Array, version = '2027-01-01'): MapApi {
  const manifest = createManifest(version, archive);
  return {
    getManifest: async () => manifest,
    getArchiveChunk: async (_manifest, offset, length) => ({
      offset,
      bytes: archive.slice(offset, offset + length),
    }),
  };
}

/** Services on which the test map is already downloaded. */
export async function createServicesWithMap(
  overrides: Parameters<typeof createTestServices>[0] = {},
) {
  const services = createTestServices(overrides);
  const archive = createTestArchive();
  const fileName = formatMapFileName(createManifest('2027-01-01', archive), 'pmtiles');
  await services.fileStorage.appendBytes(fileName, archive);
  return services;
}
