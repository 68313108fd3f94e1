import type { ReactNode } from 'react';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { FigureRow } from '../../features/skills/FigureRow';
import {
  COMBAT_SKILL_IDS,
  getCombatLevel,
  getLevelsToNextCombatLevel,
  MAX_COMBAT_LEVEL,
  type CombatLevels,
  type CombatSkillId,
} from '../../game/combatLevel';
import { formatCount } from '../../game/quantity';
import { getSkillName } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { Banner } from '../../ui/Banner';
import { Chip, ChipRow } from '../../ui/Chip';
import { Card, SectionHeading } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** Each skill that reaches the next combat level on its own, with the fewest levels first. */
export function NextCombatLevel({ levels }: { levels: CombatLevels }): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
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

  function openSkill(skillId: CombatSkillId, levelCount: number): void {
    const targetLevel = String(levels[skillId] + levelCount);
    navigateToTool({ toolId: 'skills', params: { skillId, targetLevel } });
  }

  if (isCompact) {
    return (
      <ChipRow>
        <Text variant="small" color="textMuted" style={{ alignSelf: 'center' }}>
          For {combatLevel + 1}:
        </Text>
        {options.map(({ skillId, levelCount }) => (
          <Chip
            key={skillId}
            label={`+${levelCount} ${getSkillName(skillId)}`}
            onPress={() => openSkill(skillId, levelCount)}
          />
        ))}
      </ChipRow>
    );
  }
  return (
    <>
      <SectionHeading title={`For combat ${combatLevel + 1}, any one of`} />
      <Card isPadded={false}>
        {options.map(({ skillId, levelCount }) => (
          <FigureRow
            key={skillId}
            leading={<SkillIcon skillId={skillId} />}
            title={getSkillName(skillId)}
            subtitle={`From ${levels[skillId]} to ${levels[skillId] + levelCount}`}
            figure={`+${formatCount(levelCount, 'level')}`}
            onPress={() => openSkill(skillId, levelCount)}
          />
        ))}
      </Card>
    </>
  );
}
