import { clamp } from '../../../game/clamp';
import type { Size } from '../../../host/ToolHost';
import type { Camera } from './camera';
import { SURFACE_BOUNDS, type MapBounds } from './mapBounds';
import { getSquaresPerTile, MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './tiles';

/** Tiles and labels this far outside the viewport are loaded ahead of a pan. */
const PRELOAD_MARGIN_DP = 64;
/** A level is enlarged by at most `2 ** 0.25` before the next one replaces it. */
const MAX_ENLARGEMENT_EXPONENT = 0.25;

/** What React renders. It changes in steps, while the camera changes with every frame. */
export interface VisibleRegion {
  zoom: number;
  /** The camera's scale, rounded down to a power of √2. */
  scaleStep: number;
  /** Aligned to the tiles of `zoom`, but limited to the surface while `isOnSurface`. */
  bounds: MapBounds;
  isOnSurface: boolean;
}

function intersectBounds(first: MapBounds, second: MapBounds): MapBounds {
  return {
    minX: Math.max(first.minX, second.minX),
    maxX: Math.min(first.maxX, second.maxX),
    minY: Math.max(first.minY, second.minY),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function getVisibleRegion(
  { center, scale, isOnSurface }: Camera,
  viewport: Size,
): VisibleRegion {
  const exponent = Math.log2(scale);
  // `|| 0` turns -0 into 0.
  const zoom =
    clamp(Math.ceil(exponent - MAX_ENLARGEMENT_EXPONENT), MIN_TILE_ZOOM, MAX_TILE_ZOOM) || 0;
  const squaresPerTile = getSquaresPerTile(zoom);
  const halfWidth = (viewport.width / 2 + PRELOAD_MARGIN_DP) / scale;
  const halfHeight = (viewport.height / 2 + PRELOAD_MARGIN_DP) / scale;
  const roundDown = (value: number): number => Math.floor(value / squaresPerTile) * squaresPerTile;
  const tileBounds = {
    minX: roundDown(center.x - halfWidth),
    maxX: roundDown(center.x + halfWidth) + squaresPerTile,
    minY: roundDown(center.y - halfHeight),
    maxY: roundDown(center.y + halfHeight) + squaresPerTile,
  };
  return {
    zoom,
    scaleStep: 2 ** (Math.floor(exponent * 2) / 2),
    bounds: isOnSurface ? intersectBounds(tileBounds, SURFACE_BOUNDS) : tileBounds,
    isOnSurface,
  };
}

export function isSameRegion(first: VisibleRegion, second: VisibleRegion): boolean {
  return (
    first.zoom === second.zoom &&
    first.isOnSurface === second.isOnSurface &&
    first.scaleStep === second.scaleStep &&
    first.bounds.minX === second.bounds.minX &&
    first.bounds.maxX === second.bounds.maxX &&
    first.bounds.minY === second.bounds.minY &&
    first.bounds.maxY === second.bounds.maxY
  );
}
