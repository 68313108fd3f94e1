import type { Requirement } from './Requirement';

/** Requirements with the same key differ only in strength. */
function getMergeKey(requirement: Requirement): string {
  switch (requirement.type) {
    case 'skill':
      return requirement.isBoostable ? `${requirement.skillId}+` : requirement.skillId;
    case 'quest':
      return `quest:${requirement.questId}`;
    case 'questPoints':
    case 'combatLevel':
      return requirement.type;
    default:
      return JSON.stringify(requirement);
  }
}

function getStrength(requirement: Requirement): number {
  if (requirement.type === 'skill') return requirement.level;
  if (requirement.type === 'quest') return requirement.state === 'finished' ? 1 : 0;
  return 'value' in requirement ? requirement.value : 0;
}

/**
 * Removes each requirement that another one implies. A skill keeps two entries when its boostable
 * level is above its fixed level, because a boost cannot satisfy the fixed one.
 */
export function mergeRequirements(requirements: readonly Requirement[]): Requirement[] {
  const strongestByKey = new Map<string, Requirement>();
  for (const requirement of requirements) {
    const key = getMergeKey(requirement);
    const strongest = strongestByKey.get(key);
    if (strongest === undefined || getStrength(requirement) > getStrength(strongest)) {
      strongestByKey.set(key, requirement);
    }
  }
  return [...strongestByKey.values()].filter((requirement) => {
    if (requirement.type !== 'skill' || !requirement.isBoostable) return true;
    const fixedRequirement = strongestByKey.get(requirement.skillId);
    return fixedRequirement === undefined || requirement.level > getStrength(fixedRequirement);
  });
}
