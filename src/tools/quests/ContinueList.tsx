import type { ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { usePlayerRecords } from '../../features/player/playerCollection';
import { guidePositionsCollection } from '../../features/quests/guidePositions';
import { questsContent, type Quest } from '../../features/quests/quests';
import type { Account } from '../../game/evaluateRequirement';
import { useToolHost } from '../../host/ToolHost';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useGuideProgress } from './useGuideProgress';

/** Each row loads its guide. The "In progress" filter lists the older ones. */
const MAX_ROW_COUNT = 3;

function ContinueRow({ quest }: { quest: Quest }): ReactNode {
  const { navigateToTool } = useToolHost();
  const { plateSize } = useTheme();
  const hasStackedLayout = useHasStackedLayout();
  const progress = useGuideProgress(quest.id);
  if (progress === null) return null;
  const { steps, stepIndex } = progress;
  return (
    <ListRow
      aria-label={`Continue ${quest.name}`}
      leading={
        <ProgressRing size={plateSize} fraction={(stepIndex + 1) / steps.length}>
          <Text variant="smallStrong" maxFontSizeMultiplier={1.2}>
            {stepIndex + 1}
          </Text>
        </ProgressRing>
      }
      title={quest.name}
      subtitle={`Step ${stepIndex + 1} of ${steps.length} · ${steps[stepIndex]?.section.title}`}
      lineCount={hasStackedLayout ? 2 : 1}
      trailing={
        !hasStackedLayout && (
          <Text variant="strong" color="accent">
            Continue
          </Text>
        )
      }
      onPress={() =>
        navigateToTool({ toolId: 'quests', params: { questId: quest.id, view: 'steps' } })
      }
    />
  );
}

/** The started quests whose guides were followed most recently. */
export function ContinueList({ questStates }: Pick<Account, 'questStates'>): ReactNode {
  const { records: quests } = useContent(questsContent);
  const { values: positions } = usePlayerRecords(guidePositionsCollection);
  const getVisitedAtMs = ({ id }: Quest): number => positions.get(id)?.visitedAtMs ?? 0;
  const startedQuests = quests
    .filter(({ id }) => positions.has(id) && questStates.get(id) === 'started')
    .sort((first, second) => getVisitedAtMs(second) - getVisitedAtMs(first))
    .slice(0, MAX_ROW_COUNT);
  if (startedQuests.length === 0) return null;
  return (
    <Card isPadded={false}>
      {startedQuests.map((quest) => (
        <ContinueRow key={quest.id} quest={quest} />
      ))}
    </Card>
  );
}
