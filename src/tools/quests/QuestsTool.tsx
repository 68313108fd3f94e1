import compassIcon from '@iconify-icons/game-icons/compass';
import type { ReactNode } from 'react';
import { createQuestsById, type Quest } from '../../features/quests/quests';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { useSingleton } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/theme';
import { GuideWindow } from './GuideWindow';
import { QuestListScreen } from './QuestListScreen';
import { QuestScreen } from './QuestScreen';
import { useGuideProgress } from './useGuideProgress';

/** The `steps` view is the strip in a window, and the Guide tab on the full screen. */
function QuestView({ quest, isStepsView }: { quest: Quest; isStepsView: boolean }): ReactNode {
  const { isCompact } = useTheme();
  const progress = useGuideProgress(quest.id);
  if (progress && isStepsView && isCompact)
    return <GuideWindow quest={quest} progress={progress} />;
  return (
    <QuestScreen
      quest={quest}
      progress={progress}
      initialTab={isStepsView ? 'guide' : 'overview'}
    />
  );
}

export function QuestsTool({ params }: ToolProps<'quests'>): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const questsById = useSingleton(createQuestsById);
  if (params.questId === undefined) return <QuestListScreen />;

  const quest = questsById.get(params.questId);
  if (quest !== undefined)
    return <QuestView key={quest.id} quest={quest} isStepsView={params.view === 'steps'} />;
  return (
    <EmptyState
      icon={compassIcon}
      title="Quest not found"
      message="This link doesn’t match a quest."
      action={{ label: 'All quests', onPress: navigateToToolRoot }}
    />
  );
}
