import type { ReactNode } from 'react';
import { formatNumber } from '../../game/quantity';
import { AnswerCard } from '../numberEntry/AnswerCard';
import type { EditableXpGoal } from './useXpGoal';
import { describeXpGoal } from './xpGoal';

export function XpGoalCard({
  goal,
  leading,
}: {
  goal: EditableXpGoal;
  leading?: ReactNode;
}): ReactNode {
  const { remainingXp, startXp, fraction, current, target } = goal;
  const rangeText =
    startXp > 0
      ? `of the way from level ${current.levelInput.value}`
      : `of ${formatNumber(target.xp)} XP`;
  const progressText = `${Math.floor(fraction * 100)}% ${rangeText}`;
  return (
    <AnswerCard
      label="XP remaining"
      value={formatNumber(remainingXp, 1)}
      detail={remainingXp ? progressText : describeXpGoal(goal)}
      fraction={fraction}
      onReset={goal.resetGoal}
      leading={leading}
    />
  );
}
