import type { WorldPoint } from '../../game/worldPoint';

export interface MapMarker {
  point: WorldPoint;
  /** A short caption beside the marker. */
  label?: string;
  /** `pin` is the default. `dot` suits many candidates, and `player` marks where the player stands. */
  kind?: 'pin' | 'dot' | 'player';
}
