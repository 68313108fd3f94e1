import { useMemo } from 'react';
import { getXpForLevel } from '../../game/experience';
import { SKILL_IDS } from '../../game/skills';
import { usePlayerRecords } from '../player/playerCollection';
import type { PlayerSkills } from '../player/playerSkills';
import { usePlayerProfile } from '../player/usePlayerProfile';
import { typedLevelsCollection } from './typedLevels';

/** The default player's skills from the hiscores, completed by the levels that they typed. */
export function useKnownSkills(): PlayerSkills {
  const { skills: hiscoresSkills } = usePlayerProfile();
  const { values: typedLevels } = usePlayerRecords(typedLevelsCollection);
  return useMemo(() => {
    const skills = { ...hiscoresSkills };
    for (const skillId of SKILL_IDS) {
      const level = typedLevels.get(skillId);
      if (level !== undefined) skills[skillId] ??= { level, xp: getXpForLevel(level) };
    }
    return skills;
  }, [hiscoresSkills, typedLevels]);
}
