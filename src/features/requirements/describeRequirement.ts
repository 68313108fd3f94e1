import { evaluateRequirement, type Account } from '../../game/evaluateRequirement';
import { getXpForLevel } from '../../game/experience';
import { formatQuantity } from '../../game/quantity';
import {
  isRequirementGroup,
  type Requirement,
  type SingleRequirement,
  type SkillRequirement,
} from '../../game/Requirement';
import { getSkillName } from '../../game/skills';
import { getPlayerCombatLevel } from '../player/playerSkills';
import type { Quest } from '../quests/quests';

interface RequirementDescription {
  title: string;
  detail?: string;
}

function describeSkillProgress(requirement: SkillRequirement, account: Account): string {
  const { skillId, level } = requirement;
  const skill = account.skills[skillId];
  const status = evaluateRequirement(requirement, account);
  if (skill === undefined) return status === 'met' ? '' : 'Tap to type your level';
  const levelText = `You have ${skill.level}`;
  if (status === 'met') return levelText;
  if (status === 'boostable') return `${levelText} · boost by ${level - skill.level}`;
  return `${levelText} · ${formatQuantity(getXpForLevel(level) - skill.xp)}\u00A0XP to\u00A0go`;
}

function getSkillTitle(requirement: SkillRequirement, account: Account): string {
  const title = `${requirement.level} ${getSkillName(requirement.skillId)}`;
  const isBoostRuledOut =
    requirement.isBoostable === false && evaluateRequirement(requirement, account) !== 'met';
  return isBoostRuledOut ? `${title} (no\u00A0boosts)` : title;
}

export function describeRequirement(
  requirement: SingleRequirement,
  account: Account,
  questsById: ReadonlyMap<string, Quest>,
): RequirementDescription {
  switch (requirement.type) {
    case 'skill':
      return {
        title: getSkillTitle(requirement, account),
        detail: [describeSkillProgress(requirement, account), requirement.note]
          .filter(Boolean)
          .join('\n'),
      };
    case 'quest':
      return {
        title: questsById.get(requirement.questId)?.name ?? requirement.questId,
        detail: requirement.state === 'started' ? 'Partly done is enough' : undefined,
      };
    case 'questPoints':
      return {
        title: `${requirement.value} quest points`,
        detail: `You have ${account.questPoints} from ticked quests`,
      };
    case 'combatLevel': {
      const { level, isLowerBound } = getPlayerCombatLevel(account.skills);
      return {
        title: `Combat level ${requirement.value}`,
        detail: `You have ${isLowerBound ? 'at least ' : ''}${level}`,
      };
    }
    case 'combinedLevel':
      return {
        title: `${requirement.value} in ${requirement.skillIds.map(getSkillName).join(' + ')}`,
      };
    case 'anySkillLevel':
      return { title: `${requirement.value} in any skill` };
    case 'allQuests':
      return { title: 'All quests' };
    case 'unlock':
      return { title: requirement.name, detail: 'Tick if you have it' };
  }
}

/** The requirement on one line: "47 Farming or Troubled Tortugans". */
export function formatRequirement(
  requirement: Requirement,
  account: Account,
  questsById: ReadonlyMap<string, Quest>,
): string {
  if (!isRequirementGroup(requirement))
    return describeRequirement(requirement, account, questsById).title;
  return requirement.options
    .map((option) => formatRequirement(option, account, questsById))
    .join(requirement.type === 'anyOf' ? ' or ' : ' + ');
}
