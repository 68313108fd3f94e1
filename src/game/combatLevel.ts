import { MAX_LEVEL } from './experience';

export const MAX_COMBAT_LEVEL = 126;

export const COMBAT_SKILL_IDS = [
  'attack',
  'strength',
  'defence',
  'hitpoints',
  'ranged',
  'magic',
  'prayer',
] as const;

export type CombatSkillId = (typeof COMBAT_SKILL_IDS)[number];
export type CombatLevels = Record<CombatSkillId, number>;
export type CombatStyle = 'melee' | 'ranged' | 'magic';

// The formula's factors 0.25 and 0.325 are 10/40 and 13/40. Summing the numerators keeps it exact.
const BASE_NUMERATOR = 10;
const STYLE_NUMERATOR = 13;
const DENOMINATOR = 40;

function capLevel(level: number): number {
  return Math.min(level, MAX_LEVEL);
}

function getStyleScores(levels: CombatLevels): Record<CombatStyle, number> {
  return {
    melee: capLevel(levels.attack) + capLevel(levels.strength),
    ranged: Math.floor(1.5 * capLevel(levels.ranged)),
    magic: Math.floor(1.5 * capLevel(levels.magic)),
  };
}

/** A tie resolves to melee, then ranged. */
export function getDominantStyle(levels: CombatLevels): CombatStyle {
  const { melee, ranged, magic } = getStyleScores(levels);
  if (melee >= ranged && melee >= magic) return 'melee';
  return ranged >= magic ? 'ranged' : 'magic';
}

export function getExactCombatLevel(levels: CombatLevels): number {
  const baseScore =
    capLevel(levels.defence) + capLevel(levels.hitpoints) + Math.floor(capLevel(levels.prayer) / 2);
  const styleScore = Math.max(...Object.values(getStyleScores(levels)));
  return (BASE_NUMERATOR * baseScore + STYLE_NUMERATOR * styleScore) / DENOMINATOR;
}

export function getCombatLevel(levels: CombatLevels): number {
  return Math.floor(getExactCombatLevel(levels));
}

/** Omits a skill that cannot raise the combat level on its own by level 99. */
export function getLevelsToNextCombatLevel(levels: CombatLevels): Partial<CombatLevels> {
  const currentCombatLevel = getCombatLevel(levels);
  const levelCounts: Partial<CombatLevels> = {};
  for (const skillId of COMBAT_SKILL_IDS) {
    for (let level = levels[skillId] + 1; level <= MAX_LEVEL; level += 1) {
      if (getCombatLevel({ ...levels, [skillId]: level }) > currentCombatLevel) {
        levelCounts[skillId] = level - levels[skillId];
        break;
      }
    }
  }
  return levelCounts;
}
