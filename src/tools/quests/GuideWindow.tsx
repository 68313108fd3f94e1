import trophyIcon from '@iconify-icons/lucide/trophy';
import { useState, type ReactNode } from 'react';
import { usePlayerRecords } from '../../features/player/playerCollection';
import type { Quest } from '../../features/quests/quests';
import { questStatesCollection } from '../../features/quests/questStates';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { EmptyState } from '../../ui/EmptyState';
import { Fill } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { StepStrip } from './StepStrip';
import type { GuideProgress } from './useGuideProgress';
import { VariantChooser } from './VariantChooser';

const UNDO_TOAST_HEIGHT = 48;

interface GuideWindowProps {
  quest: Quest;
  progress: GuideProgress;
}

function VariantScreen({ quest, progress }: GuideWindowProps): ReactNode {
  useToolHeader({ title: quest.name });
  return (
    <Screen>
      <VariantChooser progress={progress} />
    </Screen>
  );
}

/** A guide in a floating window: the choice of route, the step strip, and the completion. */
export function GuideWindow({ quest, progress }: GuideWindowProps): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const setQuestState = useSetQuestState();
  const isFinished = usePlayerRecords(questStatesCollection).values.get(quest.id) === 'finished';
  // The guide of a quest that was finished earlier can still be read.
  const [hasPressedFinish, setHasPressedFinish] = useState(false);

  function finishQuest(): void {
    setHasPressedFinish(true);
    setQuestState(quest.id, 'finished');
  }

  if (progress.needsVariant) return <VariantScreen quest={quest} progress={progress} />;
  if (hasPressedFinish && isFinished) {
    return (
      <Fill style={{ paddingBottom: UNDO_TOAST_HEIGHT }}>
        <EmptyState
          icon={trophyIcon}
          title="Quest complete"
          message={quest.name}
          action={{ label: 'All quests', onPress: navigateToToolRoot }}
        />
      </Fill>
    );
  }
  return <StepStrip quest={quest} progress={progress} onFinish={finishQuest} />;
}
