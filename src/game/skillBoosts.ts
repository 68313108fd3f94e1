import type { SkillId } from './skills';

/** A spicy stew raises every skill but Hitpoints by up to 5 levels. */
const SPICY_STEW_BOOST = 5;

/** Boosts of `fixedLevels` plus `percent` of the level: combat potions, and the imbued heart. */
const SCALING_BOOSTS: Partial<Record<SkillId, { fixedLevels: number; percent: number }>> = {
  attack: { fixedLevels: 5, percent: 15 },
  strength: { fixedLevels: 5, percent: 15 },
  defence: { fixedLevels: 5, percent: 15 },
  hitpoints: { fixedLevels: 2, percent: 15 },
  ranged: { fixedLevels: 4, percent: 10 },
  magic: { fixedLevels: 1, percent: 10 },
};

/** The highest level that a common temporary boost reaches from `level`. */
export function getBoostedLevel(skillId: SkillId, level: number): number {
  const { fixedLevels = 0, percent = 0 } = SCALING_BOOSTS[skillId] ?? {};
  const stewBoost = skillId === 'hitpoints' ? 0 : SPICY_STEW_BOOST;
  return level + Math.max(stewBoost, fixedLevels + Math.floor((level * percent) / 100));
}
