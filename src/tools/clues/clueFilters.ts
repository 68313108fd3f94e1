import { isClueOfTier, type Clue, type ClueType } from '../../game/clue';
import type { TierFilter } from './clueDocuments';

export type TypeFilter = Exclude<ClueType, 'hotColdLocation'> | 'all';

export interface FilteredClues {
  clues: readonly Clue[];
  /** True when the chosen tier would hide the best match, so that `clues` holds every tier. */
  isTierIgnored: boolean;
}

function isClueOfType({ type }: Clue, typeFilter: TypeFilter): boolean {
  return typeFilter === 'all' || typeFilter === (type === 'hotColdLocation' ? 'hotCold' : type);
}

/**
 * The tier is remembered from an earlier trail, so it never hides the only matches, nor the first of
 * approximate ones.
 */
export function filterClues(
  clues: readonly Clue[],
  type: TypeFilter,
  tier: TierFilter,
  isApproximate = false,
): FilteredClues {
  const cluesOfType = clues.filter((clue) => isClueOfType(clue, type));
  const cluesOfTier = cluesOfType.filter((clue) => tier === 'all' || isClueOfTier(clue, tier));
  const isTierKept = isApproximate ? cluesOfTier[0] === cluesOfType[0] : cluesOfTier.length > 0;
  return isTierKept || cluesOfType.length === 0
    ? { clues: cluesOfTier, isTierIgnored: false }
    : { clues: cluesOfType, isTierIgnored: true };
}
