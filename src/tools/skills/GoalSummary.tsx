import resetIcon from '@iconify-icons/lucide/rotate-ccw';
import type { ReactNode } from 'react';
import { SkillIcon } from '../../features/icons/SkillIcon';
import type { EditableXpGoal } from '../../features/skills/useXpGoal';
import { describeXpGoal } from '../../features/skills/xpGoal';
import { XpGoalCard } from '../../features/skills/XpGoalCard';
import { XpGoalFields } from '../../features/skills/XpGoalFields';
import type { SkillId } from '../../game/skills';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export function GoalLine({ goal }: { goal: EditableXpGoal }): ReactNode {
  const { isCompact } = useTheme();
  return (
    <Row gap={0}>
      <Fill>
        <Text
          variant={isCompact ? 'smallStrong' : 'figure'}
          color="accent"
          maxFontSizeMultiplier={1.3}
          align={isCompact ? 'right' : 'left'}
        >
          {describeXpGoal(goal)}
        </Text>
      </Fill>
      {goal.resetGoal && <IconButton icon={resetIcon} label="Reset" onPress={goal.resetGoal} />}
    </Row>
  );
}

interface GoalSummaryProps {
  skillId: SkillId;
  goal: EditableXpGoal;
  /** False replaces the card with one line. */
  hasCard: boolean;
  isInPane?: boolean;
}

/** The goal's figure and fields. */
export function GoalSummary({ skillId, goal, hasCard, isInPane }: GoalSummaryProps): ReactNode {
  return (
    <>
      {hasCard && <XpGoalCard goal={goal} leading={<SkillIcon skillId={skillId} size={56} />} />}
      <XpGoalFields goal={goal} isInPane={isInPane} />
      {!hasCard && <GoalLine goal={goal} />}
    </>
  );
}
