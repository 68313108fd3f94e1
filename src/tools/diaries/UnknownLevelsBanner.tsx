import type { ReactNode } from 'react';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { formatCount } from '../../game/quantity';
import { SKILL_IDS } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { Banner } from '../../ui/Banner';

/** Leads to the levels screen while the hiscores lack a skill. */
export function UnknownLevelsBanner(): ReactNode {
  const { navigateToTool } = useToolHost();
  const { skills: hiscoresSkills, query } = usePlayerProfile();
  const knownSkills = useKnownSkills();
  const unlistedSkillIds = SKILL_IDS.filter((id) => hiscoresSkills[id] === undefined);
  if (unlistedSkillIds.length === 0 || query.isLoading) return null;

  const unknownCount = unlistedSkillIds.filter((id) => knownSkills[id] === undefined).length;
  return (
    <Banner
      message={
        unknownCount > 0
          ? `${formatCount(unknownCount, 'level')} unknown`
          : `Using ${formatCount(unlistedSkillIds.length, 'typed level')}`
      }
      action={{
        label: unknownCount > 0 ? 'Type levels' : 'Edit',
        onPress: () => navigateToTool({ toolId: 'diaries', params: { view: 'levels' } }),
      }}
    />
  );
}
