import { ofetch } from 'ofetch';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { LUMBRIDGE, WORLD_BOUNDS } from '../../src/features/map/geometry/mapBounds';
import {
  formatTileKey,
  getTileAt,
  listTiles,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type TileAddress,
} from '../../src/features/map/geometry/tiles';
import type { EncodedTile } from './encodeArchive';

const MAX_CONCURRENT_REQUESTS = 4;
const REQUEST_OPTIONS = { retry: 2, retryDelay: 1000, timeout: 30_000 };
const PLACEHOLDERS = ['{zoom}', '{x}', '{y}'];
/** From this level on, flat colours make lossless WebP smaller than, or close to, lossy WebP. */
const MIN_LOSSLESS_ZOOM = 1;
const LOSSY_QUALITY = 80;

export interface TileSource {
  /** Contains `{zoom}`, `{x}` and `{y}`. */
  urlTemplate: string;
  userAgent: string;
}

function formatTileUrl(urlTemplate: string, { zoom, tileX, tileY }: TileAddress): string {
  return urlTemplate
    .replaceAll('{zoom}', String(zoom))
    .replaceAll('{x}', String(tileX))
    .replaceAll('{y}', String(tileY));
}

/** Resolves to null for status 404, with which the source omits an all-black tile. */
async function fetchTile(source: TileSource, tile: TileAddress): Promise<EncodedTile | null> {
  const url = formatTileUrl(source.urlTemplate, tile);
  try {
    const image = await ofetch(url, {
      ...REQUEST_OPTIONS,
      headers: { 'user-agent': source.userAgent },
      responseType: 'arrayBuffer',
    });
    const encoding =
      tile.zoom >= MIN_LOSSLESS_ZOOM ? { lossless: true } : { quality: LOSSY_QUALITY };
    return { ...tile, webp: await sharp(image).flatten().webp(encoding).toBuffer() };
  } catch (cause) {
    if ((cause as { status?: number }).status === 404) return null;
    throw new Error(`Tile ${url} failed: ${(cause as Error).message}`, { cause });
  }
}

function listChildTiles({ zoom, tileX, tileY }: TileAddress): TileAddress[] {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ zoom: zoom + 1, tileX: tileX * 2 + column, tileY: tileY * 2 + row })),
  );
}

/** Fetches plane 0 from the lowest level up, requesting only the children of tiles that exist. */
export async function fetchTiles(
  source: TileSource,
  onLevelFetched: (zoom: number, tileCount: number) => void,
): Promise<EncodedTile[]> {
  const missingPlaceholder = PLACEHOLDERS.find((name) => !source.urlTemplate.includes(name));
  if (missingPlaceholder) {
    throw new RangeError(`The tile URL "${source.urlTemplate}" lacks ${missingPlaceholder}`);
  }
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  const tiles: EncodedTile[] = [];
  let candidates = listTiles(WORLD_BOUNDS, MIN_TILE_ZOOM);

  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom += 1) {
    const results = await limit
      .map(candidates, (tile) => fetchTile(source, tile))
      .finally(() => limit.clearQueue());
    const levelTiles = results.filter((tile) => tile !== null);
    const lumbridgeTile = getTileAt(LUMBRIDGE, zoom);
    if (!levelTiles.map(formatTileKey).includes(formatTileKey(lumbridgeTile))) {
      const url = formatTileUrl(source.urlTemplate, lumbridgeTile);
      throw new Error(
        `Lumbridge's tile ${url} is missing: the tile URL is wrong or its version is retired`,
      );
    }
    onLevelFetched(zoom, levelTiles.length);
    tiles.push(...levelTiles);
    candidates = levelTiles.flatMap(listChildTiles);
  }
  return tiles;
}
