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
  const { remainingXp, startXp, fraction, current } = goal;
  const rangeText = startXp > 0 ? ` since level ${current.levelInput.value}` : '';
  const progressText = `${Math.floor(fraction * 100)}% done${rangeText}`;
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
