import { getPrerequisites, impliesPrerequisites } from '../../features/quests/questProgress';
import type { Quest } from '../../features/quests/quests';
import type { QuestRequirement } from '../../game/Requirement';

export interface PrerequisiteNode {
  requirement: QuestRequirement;
  /** 0 for a direct prerequisite. */
  depth: number;
}

/**
 * The direct and transitive prerequisites, depth first. A quest that several others need in the same
 * state appears once, and a direct prerequisite always appears at depth 0.
 */
export function getPrerequisiteTree(
  quest: Quest,
  questsById: ReadonlyMap<string, Quest>,
): PrerequisiteNode[] {
  const listedKeys = new Set<string>();
  const getKey = ({ questId, state }: QuestRequirement): string => `${questId}:${state}`;

  function listChildren(parent: Quest | undefined, depth: number): PrerequisiteNode[] {
    const children = getPrerequisites(parent).filter((child) => !listedKeys.has(getKey(child)));
    children.forEach((child) => listedKeys.add(getKey(child)));
    return children.flatMap((requirement) => {
      const child = questsById.get(requirement.questId);
      const descendants = impliesPrerequisites(requirement, child)
        ? listChildren(child, depth + 1)
        : [];
      return [{ requirement, depth }, ...descendants];
    });
  }
  return listChildren(quest, 0);
}
