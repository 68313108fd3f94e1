import type { SkillId } from './skills';

/** A quest without a state has not been started. */
export type QuestState = 'started' | 'finished';

export interface SkillRequirement {
  type: 'skill';
  skillId: SkillId;
  level: number;
  /** Null when the sources do not say. */
  isBoostable: boolean | null;
  note?: string;
}

export interface QuestRequirement {
  type: 'quest';
  questId: string;
  state: QuestState;
}

export interface RequirementGroup {
  type: 'anyOf' | 'allOf';
  options: Requirement[];
}

export type SingleRequirement =
  | SkillRequirement
  | QuestRequirement
  | { type: 'questPoints' | 'combatLevel' | 'anySkillLevel'; value: number }
  | { type: 'combinedLevel'; skillIds: SkillId[]; value: number }
  | { type: 'allQuests' }
  /** Something that only the player can confirm, such as an area, a spell or a key. */
  | { type: 'unlock'; name: string };

export type Requirement = SingleRequirement | RequirementGroup;

export function isRequirementGroup(requirement: Requirement): requirement is RequirementGroup {
  return requirement.type === 'anyOf' || requirement.type === 'allOf';
}

export function isAboutQuests({ type }: Requirement): boolean {
  return type === 'quest' || type === 'questPoints' || type === 'allQuests';
}
