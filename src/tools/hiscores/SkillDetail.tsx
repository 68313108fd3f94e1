import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HiscoresRow } from '../../features/player/hiscoresRows';
import { formatNumber } from '../../game/quantity';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getSkillGoal } from './getSkillGoal';

export function formatSkillDetail({ xp, rank }: HiscoresRow): string {
  if (xp === null) return 'Not shown on the hiscores';
  return `${formatNumber(xp)}\u00A0XP · Rank\u00A0${formatNumber(rank)}`;
}

interface SkillDetailProps {
  skill: HiscoresRow;
  hasVirtualLevels: boolean;
}

export function SkillDetail({ skill, hasVirtualLevels }: SkillDetailProps): ReactNode {
  const goal = getSkillGoal(skill, hasVirtualLevels);
  const isStacked = useHasStackedLayout();
  const openGoal = goal !== null && goal.remainingXp > 0 ? goal : null;
  return (
    <Row accessible aria-live="polite">
      <Fill>
        <Text variant="strong">{`${skill.name} ${formatNumber(skill.value)}`}</Text>
        <Text variant="small" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
          {formatSkillDetail(skill)}
        </Text>
        {openGoal && isStacked && (
          <Text variant="small">{`${formatNumber(openGoal.remainingXp)} ${openGoal.label}`}</Text>
        )}
      </Fill>
      {openGoal && !isStacked && (
        <View>
          <Text variant="strong" align="right">
            {formatNumber(openGoal.remainingXp)}
          </Text>
          <Text variant="small" color="textMuted" align="right">
            {openGoal.label}
          </Text>
        </View>
      )}
    </Row>
  );
}
