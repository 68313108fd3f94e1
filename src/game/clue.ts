import type { SkillId } from './skills';
import type { WorldPoint } from './worldPoint';

export const CLUE_TIERS = [
  'beginner',
  'easy',
  'medium',
  'hard',
  'elite',
  'master',
  'quest',
] as const;
export type ClueTier = (typeof CLUE_TIERS)[number];

export const CLUE_TYPES = [
  'anagram',
  'cipher',
  'coordinate',
  'cryptic',
  'emote',
  'map',
  'faloTheBard',
  'music',
  'fairyRing',
  'skillChallenge',
  'hotCold',
  'hotColdLocation',
] as const;
export type ClueType = (typeof CLUE_TYPES)[number];

export interface ClueLocation {
  name: string;
  /** The landmark, side and floor. */
  detail?: string;
  point?: WorldPoint;
  /** The matching square of the surface, for a location in Prifddinas. */
  surfacePoint?: WorldPoint;
  /** True in a dungeon or another realm. */
  isOffSurface?: boolean;
}

export interface ClueItem {
  name: string;
  /** `unequip` names slots that must be empty. */
  usage: 'bring' | 'equip' | 'unequip' | 'recommended';
  /** One of the accepted items, for the icon. */
  itemId?: number;
  quantity?: number;
  note?: string;
}

export interface ClueEnemy {
  name: string;
  count: number;
  combatLevel?: number;
}

/** One step of a treasure trail. */
export interface Clue {
  id: string;
  type: ClueType;
  tier: ClueTier;
  additionalTiers?: ClueTier[];
  /** The scroll's words without the fixed lead-in. Absent for a map clue and a hot-cold spot. */
  text?: string;
  alternateTexts?: string[];
  action:
    | 'talk'
    | 'search'
    | 'dig'
    | 'kill'
    | 'emote'
    | 'playMusic'
    | 'giveItem'
    | 'showItem'
    | 'completeTask';
  /** What to do and where, as one sentence without a full stop. */
  solution: string;
  location?: ClueLocation;
  /** Locations that depend on the player's quest progress or account. */
  otherLocations?: (ClueLocation & { condition: string; wildernessLevel?: number })[];
  /** Computed from the square, so it can be off by one. */
  wildernessLevel?: number;
  /** The region of a hot-cold spot. */
  region?: string;
  /** The code of the ring that is known to lead there. */
  fairyRing?: string;
  fairyRingAgilityLevel?: number;
  challenge?: { question: string; answer: string; note?: string };
  emotes?: string[];
  items?: ClueItem[];
  skillLevels?: { skillId: SkillId; level: number }[];
  /** One entry of the list spawns. */
  possibleEnemies?: ClueEnemy[];
  keyDrop?: { monster: string; locationName?: string; point?: WorldPoint };
  stashUnit?: { disguise?: string; point: WorldPoint };
  notes?: string[];
  /** The wiki's file name for a map clue's drawing, without its extension. */
  drawingName?: string;
}

export function isClueOfTier(clue: Clue, tier: ClueTier): boolean {
  return clue.tier === tier || clue.additionalTiers?.includes(tier) === true;
}
