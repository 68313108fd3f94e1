import { clamp } from '../../../game/clamp';
import type { Size } from '../../../host/ToolHost';
import { getFittingScale, TARGET_SCALE, type Camera } from './camera';
import { isOnSurface, SURFACE_BOUNDS, type MapBounds, type Position } from './mapBounds';

/** In dp from each edge of the viewport. */
export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

const MIN_PADDED_LENGTH_DP = 16;

function getEnclosingBounds(squares: readonly Position[]): MapBounds {
  const xs = squares.map(({ x }) => x);
  const ys = squares.map(({ y }) => y);
  return {
    minX: Math.min(...xs),
    maxX: Math.max(...xs) + 1,
    minY: Math.min(...ys),
    maxY: Math.max(...ys) + 1,
  };
}

/**
 * Fits the squares that are on the same side of the ground as the first; the surface for none. They
 * are centred as far as `padding` allows.
 */
export function fitCamera(squares: readonly Position[], viewport: Size, padding: Padding): Camera {
  const [firstSquare] = squares;
  const showsSurface = firstSquare === undefined || isOnSurface(firstSquare);
  const fittedSquares = squares.filter((square) => isOnSurface(square) === showsSurface);
  const bounds = firstSquare ? getEnclosingBounds(fittedSquares) : SURFACE_BOUNDS;
  const paddedViewport = {
    width: Math.max(viewport.width - padding.left - padding.right, MIN_PADDED_LENGTH_DP),
    height: Math.max(viewport.height - padding.top - padding.bottom, MIN_PADDED_LENGTH_DP),
  };
  const scale = Math.min(getFittingScale(bounds, paddedViewport), TARGET_SCALE);

  const { minX, maxX, minY, maxY } = bounds;
  const x = clamp(
    (minX + maxX) / 2,
    maxX - (viewport.width / 2 - padding.right) / scale,
    minX + (viewport.width / 2 - padding.left) / scale,
  );
  const y = clamp(
    (minY + maxY) / 2,
    maxY - (viewport.height / 2 - padding.top) / scale,
    minY + (viewport.height / 2 - padding.bottom) / scale,
  );
  return { center: { x, y }, scale, isOnSurface: showsSurface };
}
