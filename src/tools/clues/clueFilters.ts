import { isClueOfTier, type Clue, type ClueType } from '../../game/clue';
import type { TierFilter } from './clueDocuments';

export type TypeFilter = Exclude<ClueType, 'hotColdLocation'> | 'all';

export interface FilteredClues {
  clues: readonly Clue[];
  /** True when no clue has the chosen tier, so that `clues` holds those of the other tiers. */
  isTierIgnored: boolean;
}

function isClueOfType({ type }: Clue, typeFilter: TypeFilter): boolean {
  return typeFilter === 'all' || typeFilter === (type === 'hotColdLocation' ? 'hotCold' : type);
}

/** The tier is remembered from an earlier trail, so it never hides the only matches. */
export function filterClues(
  clues: readonly Clue[],
  type: TypeFilter,
  tier: TierFilter,
): FilteredClues {
  const cluesOfType = clues.filter((clue) => isClueOfType(clue, type));
  const cluesOfTier = cluesOfType.filter((clue) => tier === 'all' || isClueOfTier(clue, tier));
  return cluesOfTier.length > 0
    ? { clues: cluesOfTier, isTierIgnored: false }
    : { clues: cluesOfType, isTierIgnored: cluesOfType.length > 0 };
}
