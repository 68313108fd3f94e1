import type { WorldPoint } from '../../game/worldPoint';
import type { ToolRoute } from '../../host/toolRoutes';

/** The route of the World map tool, centred on a pin at `point`. */
export function getMapRoute({ x, y, plane }: WorldPoint, label?: string): ToolRoute {
  const params = { x: String(x), y: String(y), plane: String(plane) };
  return { toolId: 'world-map', params: label ? { ...params, label } : params };
}
