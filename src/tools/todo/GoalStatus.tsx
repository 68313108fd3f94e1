import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerSkills } from '../../features/player/playerSkills';
import type { SkillId } from '../../game/skills';
import { formatQuantity } from '../../game/quantity';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { getGoalProgress } from './goalProgress';

interface GoalStatusProps {
  skillId: SkillId | null;
  targetLevel: number;
  skills: PlayerSkills;
}

export function GoalStatus({ skillId, targetLevel, skills }: GoalStatusProps): ReactNode {
  const { isCompact } = useTheme();
  const progress = getGoalProgress({ skillId, targetLevel }, skills);
  if (progress === null || progress.remainingXp === 0) {
    return (
      <Text variant="small" color={progress ? 'positive' : 'textMuted'}>
        {progress ? `Level ${targetLevel} reached` : `Goal: level ${targetLevel}`}
      </Text>
    );
  }
  return (
    <View style={{ gap: isCompact ? 2 : SPACING.xs }}>
      <Text variant="small" color="textMuted">
        {progress.level} of {targetLevel} · {formatQuantity(progress.remainingXp)} XP left
      </Text>
      <ProgressBar fraction={progress.fraction} height={isCompact ? 3 : 4} />
    </View>
  );
}
