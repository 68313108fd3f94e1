import { fromByteArray } from 'base64-js';
import { PMTiles } from 'pmtiles';
import type { FileStorage } from '../../services/FileStorage';
import type { MapRelease } from '../../services/MapApi';
import type { Runtime } from '../../services/runtime';
import { formatMapFileName } from './download/mapFiles';
import { formatTileKey, getArchiveCoordinates, type TileAddress } from './geometry/tiles';
import type { MapLabel } from './mapLabels';

/** A tile is 4 KB on average and 57 KB at most. */
export const MAX_CACHED_TILE_COUNT = 256;

export interface MapMetadata {
  version: string;
  attribution: string;
  labels: MapLabel[];
}

export interface ArchiveReader {
  /** Resolves to a data URI, or to null where the map is empty. */
  loadTileUri: (tile: TileAddress) => Promise<string | null>;
  loadMetadata: () => Promise<MapMetadata>;
}

export function createArchiveReader(fileStorage: FileStorage, fileName: string): ArchiveReader {
  const archive = new PMTiles({
    getKey: () => fileName,
    async getBytes(offset, length) {
      // The copy has a buffer of exactly its own length, which the reader requires.
      return { data: new Uint8Array(await fileStorage.readRange(fileName, offset, length)).buffer };
    },
  });
  /** Ordered from the least to the most recently used. */
  const tileUris = new Map<string, Promise<string | null>>();
  let metadata: Promise<MapMetadata> | undefined;

  async function readTileUri(tile: TileAddress): Promise<string | null> {
    const [z, x, y] = getArchiveCoordinates(tile);
    if (Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** z) return null;
    const response = await archive.getZxy(z, x, y);
    return response
      ? `data:image/webp;base64,${fromByteArray(new Uint8Array(response.data))}`
      : null;
  }

  return {
    loadTileUri(tile) {
      const key = formatTileKey(tile);
      const uri = tileUris.get(key) ?? readTileUri(tile);
      tileUris.delete(key);
      tileUris.set(key, uri);
      // The caller handles a failed read; the next call repeats it.
      uri.catch(() => tileUris.delete(key));
      for (const oldestKey of tileUris.keys()) {
        if (tileUris.size <= MAX_CACHED_TILE_COUNT) break;
        tileUris.delete(oldestKey);
      }
      return uri;
    },
    // The archive has passed its digest check, so its metadata needs no validation.
    loadMetadata: () => (metadata ??= archive.getMetadata() as Promise<MapMetadata>),
  };
}

function createReaderCache(): WeakMap<MapRelease, ArchiveReader> {
  return new WeakMap();
}

/** All viewers share one reader, and so one tile cache, until the map is deleted or replaced. */
export function getArchiveReader(runtime: Runtime, release: MapRelease): ArchiveReader {
  const readers = runtime.getSingleton(createReaderCache);
  const reader =
    readers.get(release) ??
    createArchiveReader(runtime.services.fileStorage, formatMapFileName(release, 'pmtiles'));
  readers.set(release, reader);
  return reader;
}
