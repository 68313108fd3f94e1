import { hasSeparateCharacter, type GameMode } from '../../game/gameModes';
import type { SkillGain, TrackerResult } from '../../services/TrackerApi';
import { OVERALL_ID } from '../player/hiscoresRows';

/** The tracker records only the main game's character. */
export function isTrackedMode(mode: GameMode): boolean {
  return !hasSeparateCharacter(mode);
}

/** The skills with a known gain, largest first. */
export function getTrainedSkills({ gains }: TrackerResult): SkillGain[] {
  return gains
    .filter(({ skill, xpGained }) => skill !== OVERALL_ID && (xpGained ?? 0) > 0)
    .sort((first, second) => (second.xpGained ?? 0) - (first.xpGained ?? 0));
}

interface TotalGain {
  xpGained: number;
  levelsGained: number;
  rankChange: number | null;
}

/** Overall's gain, or the sum of the known skills when Overall's start is unknown. */
export function getTotalGain(result: TrackerResult): TotalGain {
  const overall = result.gains.find(({ skill }) => skill === OVERALL_ID);
  const sumSkills = (field: 'xpGained' | 'levelsGained'): number =>
    getTrainedSkills(result).reduce((sum, gain) => sum + (gain[field] ?? 0), 0);
  return {
    xpGained: overall?.xpGained ?? sumSkills('xpGained'),
    levelsGained: overall?.levelsGained ?? sumSkills('levelsGained'),
    rankChange: overall?.rankChange ?? null,
  };
}
