import type { ReactNode } from 'react';
import { getDiaryTierName, type DiaryTier } from '../../features/diaries/diaries';
import { completedDiaryTasksCollection } from '../../features/diaries/diaryTasks';
import { evaluateTier } from '../../features/diaries/evaluateTier';
import { useGameAccount } from '../../features/requirements/useGameAccount';
import { usePlayerTicks } from '../../features/requirements/usePlayerTicks';
import { useToolState } from '../../features/storage/toolState';
import { formatNumber } from '../../game/quantity';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useToolHeader } from '../../host/useToolHeader';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Card, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { diariesToolState } from './diariesToolState';
import { hasUnknownLevel, summarizeTier } from './summarizeTier';
import { TierRequirements } from './TierRequirements';
import { TierTasks } from './TierTasks';

export function TierScreen({ tier }: { tier: DiaryTier }): ReactNode {
  const isTallScreen = useIsTallScreen();
  const hasStackedLayout = useHasStackedLayout();
  const [{ tierTab }, setState] = useToolState(diariesToolState);
  const account = useGameAccount();
  const { tickedIds } = usePlayerTicks(completedDiaryTasksCollection);
  useToolHeader({ title: getDiaryTierName(tier) });

  const evaluation = evaluateTier(tier, account, tickedIds);
  const { missingXp, completedTaskCount } = evaluation;
  const { headline, color } = summarizeTier(evaluation, account);
  const tabOptions = [
    { value: 'requirements', label: hasStackedLayout ? 'Needs' : 'Requirements' },
    { value: 'tasks', label: `Tasks ${completedTaskCount}/${tier.tasks.length}` },
  ] as const;
  const TabContent = tierTab === 'tasks' ? TierTasks : TierRequirements;

  const summary = (
    <Row accessible style={{ flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 }}>
      <Text variant="title" color={color}>
        {headline}
      </Text>
      {missingXp > 0 && (
        <Text variant="small" color="textMuted">
          {formatNumber(missingXp)}
          {hasUnknownLevel(evaluation, account) ? '+' : ''} XP missing
        </Text>
      )}
    </Row>
  );
  return (
    <Screen>
      <ScrollBody>
        {!isTallScreen ? (
          summary
        ) : (
          <Card>
            {summary}
            <Text variant="caption" color="textMuted">
              {completedTaskCount} of {tier.tasks.length} tasks done
            </Text>
            <ProgressBar
              fraction={completedTaskCount / tier.tasks.length}
              color="positive"
              label="Tasks done"
            />
          </Card>
        )}
        <SegmentedControl
          options={tabOptions}
          selectedValue={tierTab}
          onSelect={(tab) => setState({ tierTab: tab })}
        />
        <TabContent evaluation={evaluation} account={account} />
      </ScrollBody>
    </Screen>
  );
}
