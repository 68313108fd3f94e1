import type { WorldPoint } from '../../game/worldPoint';
import type { IconData } from '../../host/ToolHost';
import type { ColorName } from '../../ui/colors';

export interface MapMarker {
  point: WorldPoint;
  /** A short caption beside the marker. */
  label?: string;
  /** `pin` is the default. `dot` suits many candidates, and `player` marks where the player stands. */
  kind?: 'pin' | 'dot' | 'player';
}

/** A symbol of a map layer. Unlike a marker, it is left out where it would overlap another. */
export interface MapBadge {
  id: string;
  point: WorldPoint;
  color: ColorName;
  /** An icon, or a text of three letters. */
  symbol: IconData | string;
}

const FLOOR_NAMES = [null, '1st floor', '2nd floor', '3rd floor'];

/** The map shows only the ground floor, so a caption names any other. */
export function getFloorName({ plane }: WorldPoint): string | null {
  return FLOOR_NAMES[plane] ?? null;
}
