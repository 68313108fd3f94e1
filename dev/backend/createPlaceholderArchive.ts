import sharp from 'sharp';
import { encodeArchive } from '../../scripts/map/encodeArchive';
import { readMapLabels } from '../../scripts/map/readMapLabels';
import { WORLD_BOUNDS } from '../../src/features/map/geometry/mapBounds';
import {
  listTiles,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  TILE_SIZE,
} from '../../src/features/map/geometry/tiles';

export const PLACEHOLDER_VERSION = 'placeholder';
const CELL_SIZE = 64;

/** A chequered tile. Each zoom level has its own shade, so that a change of level is visible. */
function drawTile(zoom: number): Promise<Buffer> {
  const lightness = 24 + zoom;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
    <pattern id="cells" width="${2 * CELL_SIZE}" height="${2 * CELL_SIZE}" patternUnits="userSpaceOnUse">
      <path d="M0 0h${CELL_SIZE}v${2 * CELL_SIZE}h${CELL_SIZE}v-${CELL_SIZE}H0z" fill="#00000022"/>
    </pattern>
    <rect width="100%" height="100%" fill="hsl(95, 25%, ${lightness}%)"/>
    <rect width="100%" height="100%" fill="url(#cells)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).webp({ lossless: true }).toBuffer();
}

/** A small archive with the real labels and no game artwork. Its attribution says what it is. */
export async function createPlaceholderArchive(): Promise<Buffer> {
  const zooms = Array.from(
    { length: MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1 },
    (_, index) => MIN_TILE_ZOOM + index,
  );
  const levels = await Promise.all(
    zooms.map(async (zoom) => {
      const webp = await drawTile(zoom);
      return listTiles(WORLD_BOUNDS, zoom).map((tile) => ({ ...tile, webp }));
    }),
  );
  return encodeArchive(levels.flat(), {
    version: PLACEHOLDER_VERSION,
    attribution: 'Placeholder map for development',
    labels: await readMapLabels(),
  });
}
