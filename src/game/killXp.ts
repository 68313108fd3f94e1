import type { SkillId } from './skills';

/** The XP per hitpoint of a monster, for the skills that are trained by combat. */
export const XP_PER_HITPOINT: Partial<Record<SkillId, number>> = {
  attack: 4,
  strength: 4,
  defence: 4,
  ranged: 4,
  hitpoints: 4 / 3,
  slayer: 1,
};
