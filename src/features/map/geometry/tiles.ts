import type { MapBounds, Position } from './mapBounds';

export const TILE_SIZE = 256;
export const MIN_TILE_ZOOM = -3;
export const MAX_TILE_ZOOM = 2;
/** PMTiles has no negative zoom levels. */
const ARCHIVE_ZOOM_OFFSET = 6;

/** A tile of the wiki's scheme: a square is `2 ** zoom` px, and `tileY` increases northward. */
export interface TileAddress {
  zoom: number;
  tileX: number;
  tileY: number;
}

export function getSquaresPerTile(zoom: number): number {
  return TILE_SIZE / 2 ** zoom;
}

export function getTileAt({ x, y }: Position, zoom: number): TileAddress {
  const squaresPerTile = getSquaresPerTile(zoom);
  return { zoom, tileX: Math.floor(x / squaresPerTile), tileY: Math.floor(y / squaresPerTile) };
}

/** Pixels to the right of and below the world's origin, with `scale` pixels per square. */
export function projectPosition({ x, y }: Position, scale: number): Position {
  return { x: x * scale, y: -y * scale };
}

/** The tile's top-left corner, in the pixels of `projectPosition` at the tile's own zoom. */
export function getTileOrigin({ tileX, tileY }: TileAddress): Position {
  return projectPosition({ x: tileX, y: tileY + 1 }, TILE_SIZE);
}

export function listTiles({ minX, maxX, minY, maxY }: MapBounds, zoom: number): TileAddress[] {
  const firstTile = getTileAt({ x: Math.max(minX, 0), y: Math.max(minY, 0) }, zoom);
  const lastTile = getTileAt({ x: maxX - 1, y: maxY - 1 }, zoom);
  const tiles: TileAddress[] = [];
  for (let tileY = firstTile.tileY; tileY <= lastTile.tileY; tileY += 1) {
    for (let tileX = firstTile.tileX; tileX <= lastTile.tileX; tileX += 1) {
      tiles.push({ zoom, tileX, tileY });
    }
  }
  return tiles;
}

/** The `[z, x, y]` of a tile in the archive, whose rows increase southward. */
export function getArchiveCoordinates({
  zoom,
  tileX,
  tileY,
}: TileAddress): [number, number, number] {
  const z = zoom + ARCHIVE_ZOOM_OFFSET;
  return [z, tileX, 2 ** z - 1 - tileY];
}

export function formatTileKey({ zoom, tileX, tileY }: TileAddress): string {
  return `${zoom}/${tileX}/${tileY}`;
}
