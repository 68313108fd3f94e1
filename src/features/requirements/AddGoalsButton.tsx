import goalIcon from '@iconify-icons/lucide/list-plus';
import type { ReactNode } from 'react';
import type { MissingLevel } from '../../game/missingLevels';
import { formatCount } from '../../game/quantity';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { addLevelGoals } from '../todos/addLevelGoals';

/** Adds a to-do for each missing level. It renders nothing when no level is missing. */
export function AddGoalsButton({
  missingLevels,
}: {
  missingLevels: readonly MissingLevel[];
}): ReactNode {
  const runtime = useRuntime();
  const { showToast, navigateToTool } = useToolHost();
  if (missingLevels.length === 0) return null;

  function addGoals(): void {
    const goals = missingLevels.map(({ skillId, level }) => ({ skillId, targetLevel: level }));
    const addedCount = addLevelGoals(runtime, goals);
    showToast({
      message:
        addedCount === 0
          ? 'Already on your to-do list'
          : `${formatCount(addedCount, 'goal')} added`,
      action: { label: 'View', onPress: () => navigateToTool({ toolId: 'todo' }) },
    });
  }

  return <Button variant="secondary" icon={goalIcon} label="Add as goals" onPress={addGoals} />;
}
