import type { WorldPoint } from '../../../game/worldPoint';

/** A position in game squares, or in dp where a name says so. It need not be an integer. */
export interface Position {
  x: number;
  y: number;
}

/** In game squares. The maxima are exclusive. */
export interface MapBounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export const SURFACE_BOUNDS: MapBounds = { minX: 1024, maxX: 3968, minY: 2112, maxY: 4160 };
/** The surface, the dungeons and the other realms, which all share one grid. */
export const WORLD_BOUNDS: MapBounds = { minX: 960, maxX: 4224, minY: 1216, maxY: 12608 };
const PRIFDDINAS_BOUNDS: MapBounds = { minX: 3136, maxX: 3392, minY: 5952, maxY: 6208 };

/** Most dungeons lie this far north of their entrance. */
const UNDERGROUND_OFFSET_Y = 6400;
/** The playable city lies this far from its outline on the surface. */
const PRIFDDINAS_OFFSET: Position = { x: 1024, y: 2752 };

export const LUMBRIDGE: WorldPoint = { x: 3222, y: 3218, plane: 0 };

export function isWithinBounds({ x, y }: Position, bounds: MapBounds): boolean {
  return x >= bounds.minX && x < bounds.maxX && y >= bounds.minY && y < bounds.maxY;
}

export function isOnSurface(position: Position): boolean {
  return isWithinBounds(position, SURFACE_BOUNDS);
}

export function isUnderground({ x, y }: Position): boolean {
  return isOnSurface({ x, y: y - UNDERGROUND_OFFSET_Y });
}

/** The matching position on the surface, or null in a realm that has none. */
export function findSurfacePosition(position: Position): Position | null {
  const { x, y } = position;
  if (isOnSurface(position)) return position;
  if (isUnderground(position)) return { x, y: y - UNDERGROUND_OFFSET_Y };
  if (!isWithinBounds(position, PRIFDDINAS_BOUNDS)) return null;
  return { x: x - PRIFDDINAS_OFFSET.x, y: y - PRIFDDINAS_OFFSET.y };
}

export function getSquareCenter({ x, y }: Position): Position {
  return { x: x + 0.5, y: y + 0.5 };
}

export function getDistance(first: Position, second: Position): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The entry nearest to `position` in a straight line, within `maxDistance` squares. */
export function findNearest<Entry extends { point: Position }>(
  entries: readonly Entry[],
  position: Position,
  maxDistance: number,
): Entry | null {
  let nearestEntry: Entry | null = null;
  let nearestDistance = maxDistance;
  for (const entry of entries) {
    const distance = getDistance(entry.point, position);
    if (distance >= nearestDistance) continue;
    nearestEntry = entry;
    nearestDistance = distance;
  }
  return nearestEntry;
}
