import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import type { Quest } from '../../features/quests/quests';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { useToolHost } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useScaledContentSize } from '../../ui/adaptiveLayout';
import { Fill, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { GuideControls } from './GuideControls';
import type { RouteStep } from './guideRoute';
import { StepList } from './StepList';
import type { GuideProgress } from './useGuideProgress';
import { VariantChooser } from './VariantChooser';

interface GuideTabProps {
  quest: Quest;
  progress: GuideProgress;
  isFinished: boolean;
  tabs: ReactNode;
}

/** The whole guide. A tap makes a step the current one, and in a window also opens the strip. */
export function GuideTab({ quest, progress, isFinished, tabs }: GuideTabProps): ReactNode {
  const { navigateToTool } = useToolHost();
  const scaledWidth = useScaledContentSize().width;
  const { isCompact } = useTheme();
  const isTallScreen = useIsTallScreen();
  const setQuestState = useSetQuestState();
  const listRef = useRef<FlashListRef<RouteStep>>(null);

  if (progress.needsVariant) {
    return (
      <Screen header={tabs}>
        <VariantChooser progress={progress} />
      </Screen>
    );
  }

  function selectStep(index: number): void {
    progress.goToStep(index);
    if (isCompact)
      navigateToTool({ toolId: 'quests', params: { questId: quest.id, view: 'steps' } });
  }

  function scrollToStep(index: number): void {
    progress.goToStep(index);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  const controls = (
    <GuideControls
      stepIndex={progress.stepIndex}
      stepCount={progress.steps.length}
      isFinished={isFinished}
      onGoToStep={scrollToStep}
      onFinish={() => setQuestState(quest.id, 'finished')}
    />
  );
  // In landscape, a footer would leave room for only two steps.
  const header = (
    <Row>
      <Fill>{tabs}</Fill>
      {!isCompact && !isTallScreen && <Fill>{controls}</Fill>}
    </Row>
  );
  return (
    <Screen header={header} footer={isTallScreen && controls}>
      <StepList
        // A new width or font scale changes each row's height, so the list restarts at the current step.
        key={isCompact ? undefined : scaledWidth}
        quest={quest}
        listRef={listRef}
        progress={progress}
        isFinished={isFinished}
        onPressStep={selectStep}
      />
    </Screen>
  );
}
