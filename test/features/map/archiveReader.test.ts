import { createFakeFileStorage } from '../../../dev/fakes/createFakeFileStorage';
import { encodeArchive } from '../../../scripts/map/encodeArchive';
import {
  createArchiveReader,
  MAX_CACHED_TILE_COUNT,
} from '../../../src/features/map/archiveReader';
import { createTestArchive } from '../../support/testMap';

const LUMBRIDGE_TILE = { zoom: 2, tileX: 50, tileY: 50 };
const LUMBRIDGE_URI = `data:image/webp;base64,${btoa(JSON.stringify(LUMBRIDGE_TILE))}`;

async function openArchive(archive: Uint8Array = createTestArchive()) {
  const fileStorage = createFakeFileStorage();
  await fileStorage.appendBytes('map', archive);
  const readRange = jest.spyOn(fileStorage, 'readRange');
  return { reader: createArchiveReader(fileStorage, 'map'), readRange };
}

const { DecompressionStream } = globalThis;
afterEach(() => Object.assign(globalThis, { DecompressionStream }));

test('returns the bytes of a tile as a data URI', async () => {
  const { reader } = await openArchive();

  expect(await reader.loadTileUri(LUMBRIDGE_TILE)).toBe(LUMBRIDGE_URI);
});

test('reads tiles and metadata without DecompressionStream, which Hermes lacks', async () => {
  Object.assign(globalThis, { DecompressionStream: undefined });
  const { reader } = await openArchive();

  expect(await reader.loadTileUri(LUMBRIDGE_TILE)).toBe(LUMBRIDGE_URI);
  expect(await reader.loadMetadata()).toMatchObject({ attribution: 'Test map' });
});

test.each([
  ['absent from the archive', { zoom: 2, tileX: 1, tileY: 1 }],
  ['outside the grid', { zoom: -3, tileX: 9, tileY: 9 }],
])('a tile that is %s is empty', async (_description, tile) => {
  const { reader } = await openArchive();

  expect(await reader.loadTileUri(tile)).toBeNull();
});

test('a cached tile is not read again', async () => {
  const { reader, readRange } = await openArchive();
  await reader.loadTileUri(LUMBRIDGE_TILE);
  readRange.mockClear();

  await reader.loadTileUri(LUMBRIDGE_TILE);

  expect(readRange).not.toHaveBeenCalled();
});

test('the least recently used tile leaves a full cache', async () => {
  const otherTiles = Array.from({ length: MAX_CACHED_TILE_COUNT }, (_, tileX) => ({
    zoom: 2,
    tileX,
    tileY: 0,
  }));
  const tiles = [LUMBRIDGE_TILE, ...otherTiles];
  const metadata = { version: '1', attribution: '', labels: [] };
  const { reader, readRange } = await openArchive(
    encodeArchive(
      tiles.map((tile) => ({ ...tile, webp: Uint8Array.of(1) })),
      metadata,
    ),
  );
  for (const tile of tiles) await reader.loadTileUri(tile);
  readRange.mockClear();

  await reader.loadTileUri(LUMBRIDGE_TILE);

  expect(readRange).toHaveBeenCalledTimes(1);
});

test('a failed read is not cached', async () => {
  const { reader, readRange } = await openArchive();
  await reader.loadMetadata();
  readRange.mockRejectedValueOnce(new Error('I/O error'));
  await reader.loadTileUri(LUMBRIDGE_TILE).catch(() => null);

  expect(await reader.loadTileUri(LUMBRIDGE_TILE)).toBe(LUMBRIDGE_URI);
});
