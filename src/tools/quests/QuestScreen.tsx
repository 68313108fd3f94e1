import { useEffect, type ReactNode } from 'react';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import type { Quest } from '../../features/quests/quests';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { useGameAccount } from '../../features/requirements/useGameAccount';
import { WikiButton } from '../../features/requirements/WikiButton';
import { useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { SectionHeading } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { GuideCredit } from './GuideCredit';
import { GuideTab } from './GuideTab';
import { QuestFacts } from './QuestFacts';
import { questsToolState, type QuestTab } from './questsToolState';
import { QuestSummary } from './QuestSummary';
import type { GuideProgress } from './useGuideProgress';

const TAB_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'guide', label: 'Guide' },
] as const;

interface QuestScreenProps {
  quest: Quest;
  progress: GuideProgress | null;
  initialTab: QuestTab;
}

export function QuestScreen({ quest, progress, initialTab }: QuestScreenProps): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const account = useGameAccount();
  const setQuestState = useSetQuestState();
  const [{ tabsByScreenKey }, setState] = useToolState(questsToolState);
  const screenKey = `${quest.id}/${initialTab}`;
  const tab = progress === null ? 'overview' : (tabsByScreenKey[screenKey] ?? initialTab);
  const state = account.questStates.get(quest.id);
  useToolHeader({ title: quest.name });

  // "Continue" always opens at the step, whichever tab it was left on.
  useEffect(() => {
    if (initialTab !== 'guide') return undefined;
    return () =>
      setState((current) => ({
        tabsByScreenKey: { ...current.tabsByScreenKey, [screenKey]: undefined },
      }));
  }, [initialTab, screenKey, setState]);

  function selectTab(selectedTab: QuestTab): void {
    setState({ tabsByScreenKey: { ...tabsByScreenKey, [screenKey]: selectedTab } });
  }

  function openGuide(): void {
    if (isCompact)
      navigateToTool({ toolId: 'quests', params: { questId: quest.id, view: 'steps' } });
    else selectTab('guide');
  }

  const tabs = progress && (
    <SegmentedControl options={TAB_OPTIONS} selectedValue={tab} onSelect={selectTab} />
  );
  if (progress && tab === 'guide') {
    return (
      <GuideTab quest={quest} progress={progress} isFinished={state === 'finished'} tabs={tabs} />
    );
  }
  return (
    <Screen header={tabs}>
      <ScrollBody>
        <QuestSummary quest={quest} account={account} progress={progress} onOpenGuide={openGuide} />
        <QuestFacts quest={quest} account={account} />
        {progress !== null && <WikiButton articleTitle={quest.wikiTitle} />}
        {state === 'started' && (
          <Button
            variant="text"
            label="Mark as not started"
            onPress={() => setQuestState(quest.id, null)}
          />
        )}
        <SectionHeading title="Your player" />
        <PlayerPicker />
        <GuideCredit hasSteps={progress !== null} />
      </ScrollBody>
    </Screen>
  );
}
