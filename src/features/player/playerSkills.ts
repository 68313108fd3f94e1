import { COMBAT_SKILL_IDS, getCombatLevel, type CombatLevels } from '../../game/combatLevel';
import { MAX_LEVEL } from '../../game/experience';
import { getMinimumLevel, isSkillId, type SkillId } from '../../game/skills';
import type { Hiscores } from '../../services/HiscoresApi';

/** A skill that the hiscores withhold is absent: it is unknown, not level 1. */
export type PlayerSkills = Partial<Record<SkillId, { level: number; xp: number }>>;

export function getPlayerSkills(hiscores: Hiscores | undefined): PlayerSkills {
  const skills: PlayerSkills = {};
  for (const { skill, level, xp } of hiscores?.skills ?? []) {
    // No account has less than the minimum level, so such a row is withheld too.
    if (isSkillId(skill) && xp >= 0 && level >= getMinimumLevel(skill)) {
      skills[skill] = { level: Math.min(level, MAX_LEVEL), xp };
    }
  }
  return skills;
}

/** Counts each unknown skill at its minimum level; `isLowerBound` is then true. */
export function getPlayerCombatLevel(skills: PlayerSkills): {
  level: number;
  isLowerBound: boolean;
} {
  const levels = COMBAT_SKILL_IDS.map((id) => [id, skills[id]?.level ?? getMinimumLevel(id)]);
  return {
    level: getCombatLevel(Object.fromEntries(levels) as CombatLevels),
    isLowerBound: COMBAT_SKILL_IDS.some((id) => skills[id] === undefined),
  };
}
