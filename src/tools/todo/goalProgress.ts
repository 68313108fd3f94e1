import type { PlayerSkills } from '../../features/player/playerSkills';
import type { Todo } from '../../features/todos/todoCollections';
import { getLevelForXp, getXpForLevel } from '../../game/experience';

export interface GoalProgress {
  /** Virtual level. */
  level: number;
  remainingXp: number;
  /** The share of the target's XP, from 0 to 1. */
  fraction: number;
}

/** Null for an item without a target, and while the skill's XP is unknown. */
export function getGoalProgress(
  { skillId, targetLevel }: Pick<Todo, 'skillId' | 'targetLevel'>,
  skills: PlayerSkills,
): GoalProgress | null {
  const xp = skillId === null ? undefined : skills[skillId]?.xp;
  if (xp === undefined || targetLevel === null) return null;
  const targetXp = getXpForLevel(targetLevel);
  return {
    level: getLevelForXp(xp),
    remainingXp: Math.max(targetXp - xp, 0),
    fraction: Math.min(xp / targetXp, 1),
  };
}
