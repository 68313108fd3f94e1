import { evaluateRequirement, type Account } from './evaluateRequirement';
import { getXpForLevel } from './experience';
import type { Requirement } from './Requirement';
import type { SkillId } from './skills';

export interface MissingLevel {
  skillId: SkillId;
  level: number;
  missingXp: number;
}

export function sumMissingXp(missingLevels: readonly MissingLevel[]): number {
  return missingLevels.reduce((total, { missingXp }) => total + missingXp, 0);
}

function listMissingLevels(requirement: Requirement, account: Account): MissingLevel[] {
  if (requirement.type === 'skill') {
    const { skillId, level } = requirement;
    const skill = account.skills[skillId];
    if (skill === undefined || skill.level >= level) return [];
    return [{ skillId, level, missingXp: getXpForLevel(level) - skill.xp }];
  }
  if (requirement.type === 'allOf') return getMissingLevels(requirement.options, account);
  if (requirement.type !== 'anyOf') return [];

  const status = evaluateRequirement(requirement, account);
  if (status === 'met' || status === 'unknown') return [];
  const [cheapestOption = []] = requirement.options
    .map((option) => listMissingLevels(option, account))
    .filter((missingLevels) => missingLevels.length > 0)
    .sort((first, second) => sumMissingXp(first) - sumMissingXp(second));
  return cheapestOption;
}

/**
 * The highest level still to train in each known skill, without boosts. Of an unmet `anyOf`, the
 * option with the least XP missing counts.
 */
export function getMissingLevels(
  requirements: readonly Requirement[],
  account: Account,
): MissingLevel[] {
  const highestBySkillId = new Map<SkillId, MissingLevel>();
  for (const requirement of requirements) {
    for (const missingLevel of listMissingLevels(requirement, account)) {
      const highestLevel = highestBySkillId.get(missingLevel.skillId)?.level ?? 0;
      if (missingLevel.level > highestLevel)
        highestBySkillId.set(missingLevel.skillId, missingLevel);
    }
  }
  return [...highestBySkillId.values()];
}
