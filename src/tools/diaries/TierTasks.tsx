import { Fragment, type ReactNode } from 'react';
import { completedDiaryTasksCollection } from '../../features/diaries/diaryTasks';
import type { TierEvaluation } from '../../features/diaries/evaluateTier';
import { usePlayerTicks } from '../../features/requirements/usePlayerTicks';
import type { Account } from '../../game/evaluateRequirement';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/layout';
import { TaskRow } from './TaskRow';

export function TierTasks({
  evaluation: { tier, isComplete },
  account,
}: {
  evaluation: TierEvaluation;
  account: Account;
}): ReactNode {
  const { showToast } = useToolHost();
  const { tickedIds, setTicked } = usePlayerTicks(completedDiaryTasksCollection);

  function toggleAllTasks(): void {
    tier.tasks.forEach(({ id }) => setTicked(id, !isComplete));
    showToast({
      message: isComplete ? 'All tasks cleared' : 'All tasks ticked',
      action: {
        label: 'Undo',
        onPress: () => tier.tasks.forEach(({ id }) => setTicked(id, tickedIds.has(id))),
      },
    });
  }

  return (
    <>
      <Card isPadded={false}>
        {tier.tasks.map((task, index) => (
          <Fragment key={task.id}>
            {index > 0 && <Divider />}
            <TaskRow
              task={task}
              account={account}
              isCompleted={tickedIds.has(task.id)}
              onChange={(isCompleted) => setTicked(task.id, isCompleted)}
            />
          </Fragment>
        ))}
      </Card>
      <Button
        variant="secondary"
        label={isComplete ? 'Clear all tasks' : 'Tick all tasks'}
        onPress={toggleAllTasks}
      />
    </>
  );
}
