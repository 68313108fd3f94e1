import { isWithinBounds, WORLD_BOUNDS } from '../../features/map/geometry/mapBounds';
import type { MapPlace } from '../../features/map/mapPlaces';
import type { ToolParams } from '../../host/toolRoutes';

const MAX_LABEL_LENGTH = 120;

/** The place that a route points at: null without coordinates, `invalid` for unusable ones. */
export function parseMapTarget(params: ToolParams<'world-map'>): MapPlace | 'invalid' | null {
  if (params.x === undefined && params.y === undefined) return null;
  const point = {
    x: Math.floor(Number(params.x)),
    y: Math.floor(Number(params.y)),
    plane: Number(params.plane ?? 0),
  };
  if (!isWithinBounds(point, WORLD_BOUNDS) || ![0, 1, 2, 3].includes(point.plane)) return 'invalid';
  // A repeated query parameter arrives as an array.
  const name =
    String(params.label ?? '')
      .trim()
      .slice(0, MAX_LABEL_LENGTH) || 'Marked spot';
  return {
    id: `${point.x},${point.y},${point.plane},${name}`,
    category: 'label',
    name,
    detail: '',
    point,
  };
}
