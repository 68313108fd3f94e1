import type { ReactNode } from 'react';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { getSkillName, type SkillId } from '../../game/skills';
import { Banner } from '../../ui/Banner';

/** Explains the empty fields when the loaded hiscores omit `skillId`. */
export function UnlistedSkillBanner({ skillId }: { skillId: SkillId }): ReactNode {
  const { player, query } = usePlayerProfile();
  const skills = useKnownSkills();
  if (player === null || query.data === undefined || skills[skillId] !== undefined) return null;
  return (
    <Banner message={`The hiscores don’t list ${getSkillName(skillId)} for ${player.name}.`} />
  );
}
