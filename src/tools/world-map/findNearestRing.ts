import { findNearest, getDistance, isOnSurface } from '../../features/map/geometry/mapBounds';
import type { MapPlace } from '../../features/map/mapPlaces';

const MAX_RING_DISTANCE = 300;

/**
 * The fairy ring nearest to `place`, with its straight-line distance in squares. Null for a ring
 * itself, and off the surface, where neighbouring squares belong to unconnected dungeons.
 */
export function findNearestRing(
  places: readonly MapPlace[],
  { point }: MapPlace,
): { ring: MapPlace; distance: number } | null {
  if (!isOnSurface(point)) return null;
  const rings = places.filter(
    (place) => place.category === 'fairyRing' && isOnSurface(place.point),
  );
  const ring = findNearest(rings, point, MAX_RING_DISTANCE);
  const distance = ring ? Math.round(getDistance(ring.point, point)) : 0;
  return ring && distance > 0 ? { ring, distance } : null;
}
