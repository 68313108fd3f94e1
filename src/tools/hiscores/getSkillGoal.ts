import { OVERALL_ID, type HiscoresRow } from '../../features/player/hiscoresRows';
import { getLevelProgress, MAX_LEVEL, MAX_VIRTUAL_LEVEL, MAX_XP } from '../../game/experience';

export interface SkillGoal {
  remainingXp: number;
  /** For example "to level 88". */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The next level, or the XP cap when no level follows. Null for Overall and a withheld skill. */
export function getSkillGoal({ id, xp }: HiscoresRow, hasVirtualLevels: boolean): SkillGoal | null {
  if (id === OVERALL_ID || xp === null) return null;
  const { level, remainingXp, fraction } = getLevelProgress(xp);
  if (level < (hasVirtualLevels ? MAX_VIRTUAL_LEVEL : MAX_LEVEL)) {
    return { remainingXp, label: `to level ${level + 1}`, fraction };
  }
  return {
    remainingXp: MAX_XP - xp,
    label: 'to 200m XP',
    fraction: hasVirtualLevels ? fraction : 1,
  };
}
