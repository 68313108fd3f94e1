import { getXpForLevel } from '../../game/experience';
import { getMinimumLevel, type SkillId } from '../../game/skills';
import { useNumberDrafts } from '../numberEntry/useNumberDrafts';
import { useDefaultPlayer } from '../player/defaultPlayer';
import { useKnownSkills } from './useKnownSkills';
import { createXpGoal, type XpGoal } from './xpGoal';

export interface EditableXpGoal extends XpGoal {
  /** Restores the prefilled values. Null while nothing is typed. */
  resetGoal: (() => void) | null;
}

/** The XP and skill calculators share what is typed for a skill, unless `targetLevel` is given. */
export function useXpGoal(skillId: SkillId, targetLevel?: number): EditableXpGoal {
  const hasPlayer = useDefaultPlayer() !== null;
  const skills = useKnownSkills();
  const { drafts, updateDrafts, clearDrafts } = useNumberDrafts(
    `goal/${skillId}/${targetLevel ?? 'next'}`,
  );
  const knownXp =
    skills[skillId]?.xp ?? (hasPlayer ? null : getXpForLevel(getMinimumLevel(skillId)));
  return {
    ...createXpGoal({ knownXp, targetLevel, drafts, updateDrafts }),
    resetGoal: Object.keys(drafts).length > 0 ? clearDrafts : null,
  };
}
