import type { SkillId } from '../../../game/skills';
import type { WorldPoint } from '../../../game/worldPoint';

export type FactSymbol =
  'emote' | 'key' | 'fairyRing' | 'teleport' | 'enemy' | 'emptySlot' | 'location' | 'stash';

/** One row of the card. */
export interface ClueFact {
  icon: { symbol: FactSymbol } | { itemId: number | undefined } | { skillId: SkillId };
  title: string;
  /** A fairy ring's code, which follows the title in the accent colour. */
  code?: string;
  detail?: string;
  /** What a window shows in place of `detail`. */
  compactDetail?: string;
  /** The straight-line distance to the clue in squares, for a teleport or a computed ring. */
  distance?: number;
  /** A square to show on the world map. */
  point?: WorldPoint;
}
