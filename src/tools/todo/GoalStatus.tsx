import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../game/quantity';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import type { GoalProgress } from './goalProgress';

interface GoalStatusProps {
  targetLevel: number;
  /** Null while the skill's XP is unknown. */
  progress: GoalProgress | null;
}

export function GoalStatus({ targetLevel, progress }: GoalStatusProps): ReactNode {
  const { isCompact } = useTheme();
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
