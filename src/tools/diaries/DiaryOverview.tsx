import { useMemo, type ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { diariesContent } from '../../features/diaries/diaries';
import { completedDiaryTasksCollection } from '../../features/diaries/diaryTasks';
import { evaluateTier } from '../../features/diaries/evaluateTier';
import { useDefaultPlayer } from '../../features/player/defaultPlayer';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { useGameAccount } from '../../features/requirements/useGameAccount';
import { usePlayerTicks } from '../../features/requirements/usePlayerTicks';
import { useToolState } from '../../features/storage/toolState';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ClosestTiers } from './ClosestTiers';
import { diariesToolState } from './diariesToolState';
import { TierGrid } from './TierGrid';
import { UnknownLevelsBanner } from './UnknownLevelsBanner';

const TAB_OPTIONS = [
  { value: 'grid', label: 'All tiers' },
  { value: 'closest', label: 'Closest' },
] as const;

export function DiaryOverview(): ReactNode {
  const isTallScreen = useIsTallScreen();
  const hasPlayer = useDefaultPlayer() !== null;
  // A short screen has room for one prompt above the tabs; the other follows the tiers.
  const isPickerFirst = !hasPlayer || isTallScreen;
  const isBannerFirst = hasPlayer || isTallScreen;
  const [{ overviewTab }, setState] = useToolState(diariesToolState);
  const { records: tiers } = useContent(diariesContent);
  const account = useGameAccount();
  const { tickedIds } = usePlayerTicks(completedDiaryTasksCollection);
  const evaluations = useMemo(
    () => tiers.map((tier) => evaluateTier(tier, account, tickedIds)),
    [tiers, account, tickedIds],
  );
  const TabContent = overviewTab === 'grid' ? TierGrid : ClosestTiers;

  return (
    <Screen>
      <ScrollBody>
        {isPickerFirst && <PlayerPicker />}
        {isBannerFirst && <UnknownLevelsBanner />}
        <SegmentedControl
          options={TAB_OPTIONS}
          selectedValue={overviewTab}
          onSelect={(tab) => setState({ overviewTab: tab })}
        />
        <TabContent evaluations={evaluations} account={account} />
        {!isBannerFirst && <UnknownLevelsBanner />}
        {!isPickerFirst && <PlayerPicker />}
      </ScrollBody>
    </Screen>
  );
}
