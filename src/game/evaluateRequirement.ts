import { COMBAT_SKILL_IDS, getCombatLevel, type CombatLevels } from './combatLevel';
import { MAX_LEVEL } from './experience';
import type { GameMode } from './gameModes';
import type { QuestRequirement, QuestState, Requirement, SkillRequirement } from './Requirement';
import { getBoostedLevel } from './skillBoosts';
import { getMinimumLevel, SKILL_IDS, type SkillId } from './skills';

/** From best to worst. */
const REQUIREMENT_STATUSES = ['met', 'boostable', 'unknown', 'unmet'] as const;

export type RequirementStatus = (typeof REQUIREMENT_STATUSES)[number];

/** What is known about one game account. */
export interface Account {
  mode: GameMode;
  /** An absent skill is unknown, not level 1. */
  skills: Partial<Record<SkillId, { level: number; xp: number }>>;
  questStates: ReadonlyMap<string, QuestState>;
  questPoints: number;
  hasFinishedAllQuests: boolean;
  /** The names of the `unlock` requirements that the player has confirmed. */
  unlockNames: ReadonlySet<string>;
}

function getStatus(isMet: boolean): RequirementStatus {
  return isMet ? 'met' : 'unmet';
}

function evaluateSkill(
  { skillId, level, isBoostable }: SkillRequirement,
  { skills }: Account,
): RequirementStatus {
  const currentLevel = skills[skillId]?.level;
  if (currentLevel === undefined) return level <= getMinimumLevel(skillId) ? 'met' : 'unknown';
  if (currentLevel >= level) return 'met';
  return isBoostable && getBoostedLevel(skillId, currentLevel) >= level ? 'boostable' : 'unmet';
}

export function isQuestStateReached(
  { questId, state }: QuestRequirement,
  questStates: Account['questStates'],
): boolean {
  const currentState = questStates.get(questId);
  return currentState === 'finished' || currentState === state;
}

/** Evaluates `getValue` with the unknown skills first at their minimum level, then at level 99. */
function evaluateLevelFormula(
  requiredValue: number,
  { skills }: Account,
  getValue: (getLevel: (skillId: SkillId) => number) => number,
): RequirementStatus {
  if (getValue((id) => skills[id]?.level ?? getMinimumLevel(id)) >= requiredValue) return 'met';
  return getValue((id) => skills[id]?.level ?? MAX_LEVEL) >= requiredValue ? 'unknown' : 'unmet';
}

export function evaluateRequirement(requirement: Requirement, account: Account): RequirementStatus {
  switch (requirement.type) {
    case 'skill':
      return evaluateSkill(requirement, account);
    case 'quest':
      return getStatus(isQuestStateReached(requirement, account.questStates));
    case 'questPoints':
      return getStatus(account.questPoints >= requirement.value);
    case 'allQuests':
      return getStatus(account.hasFinishedAllQuests);
    case 'unlock':
      return account.unlockNames.has(requirement.name) ? 'met' : 'unknown';
    case 'combatLevel':
      return evaluateLevelFormula(requirement.value, account, (getLevel) =>
        getCombatLevel(
          Object.fromEntries(COMBAT_SKILL_IDS.map((id) => [id, getLevel(id)])) as CombatLevels,
        ),
      );
    case 'combinedLevel':
      return evaluateLevelFormula(requirement.value, account, (getLevel) =>
        requirement.skillIds.reduce((total, id) => total + getLevel(id), 0),
      );
    case 'anySkillLevel':
      return evaluateLevelFormula(requirement.value, account, (getLevel) =>
        Math.max(...SKILL_IDS.map(getLevel)),
      );
    case 'anyOf': {
      const statuses = requirement.options.map((option) => evaluateRequirement(option, account));
      return REQUIREMENT_STATUSES.find((status) => statuses.includes(status)) ?? 'unmet';
    }
    case 'allOf':
      return evaluateAllRequirements(requirement.options, account);
  }
}

/** The worst status among `requirements`; `met` when there are none. */
export function evaluateAllRequirements(
  requirements: readonly Requirement[],
  account: Account,
): RequirementStatus {
  const statuses = requirements.map((requirement) => evaluateRequirement(requirement, account));
  return REQUIREMENT_STATUSES.findLast((status) => statuses.includes(status)) ?? 'met';
}
