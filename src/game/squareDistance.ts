import type { WorldPoint } from './worldPoint';

/** The Chebyshev distance, which the game uses: a diagonal step counts as one square. */
export function getSquareDistance(first: WorldPoint, second: WorldPoint): number {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));
}
