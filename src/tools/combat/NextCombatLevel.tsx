import type { ReactNode } from 'react';
import { SkillIcon } from '../../features/icons/SkillIcon';
import {
  COMBAT_SKILL_IDS,
  getCombatLevel,
  getLevelsToNextCombatLevel,
  MAX_COMBAT_LEVEL,
  type CombatLevels,
} from '../../game/combatLevel';
import { formatCount } from '../../game/quantity';
import { getSkillName } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { Banner } from '../../ui/Banner';
import { Card, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** Each skill that reaches the next combat level on its own, with the fewest levels first. */
export function NextCombatLevel({ levels }: { levels: CombatLevels }): ReactNode {
  const { navigateToTool } = useToolHost();
  const combatLevel = getCombatLevel(levels);
  if (combatLevel === MAX_COMBAT_LEVEL) {
    return <Banner tone="positive" message="This is the highest combat level." />;
  }

  const levelCounts = getLevelsToNextCombatLevel(levels);
  const options = COMBAT_SKILL_IDS.map((skillId) => ({
    skillId,
    levelCount: levelCounts[skillId] ?? 0,
  }))
    .filter(({ levelCount }) => levelCount > 0)
    .sort((first, second) => first.levelCount - second.levelCount);
  if (options.length === 0) {
    return <Banner message={`Combat ${combatLevel + 1} takes levels in more than one skill.`} />;
  }

  return (
    <>
      <SectionHeading title={`For combat ${combatLevel + 1}, any one of`} />
      <Card isPadded={false}>
        {options.map(({ skillId, levelCount }) => {
          const targetLevel = String(levels[skillId] + levelCount);
          return (
            <ListRow
              key={skillId}
              leading={<SkillIcon skillId={skillId} />}
              title={getSkillName(skillId)}
              subtitle={`From ${levels[skillId]} to ${targetLevel}`}
              trailing={
                <Text variant="strong" color="accent">
                  +{formatCount(levelCount, 'level')}
                </Text>
              }
              onPress={() => navigateToTool({ toolId: 'skills', params: { skillId, targetLevel } })}
            />
          );
        })}
      </Card>
    </>
  );
}
