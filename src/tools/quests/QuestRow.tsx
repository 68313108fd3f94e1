import { memo, type ReactNode } from 'react';
import type { Quest } from '../../features/quests/quests';
import type { QuestState } from '../../game/Requirement';
import { useToolHost } from '../../host/ToolHost';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Badge } from '../../ui/figures';
import { HighlightedText } from '../../ui/HighlightedText';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { Checkbox } from '../../ui/toggles';
import { describeQuest } from './describeQuest';

const STARTED_BADGE = { label: 'Started', color: 'accent' } as const;
const READY_BADGE = { label: 'Ready', color: 'positive' } as const;

interface QuestRowProps {
  quest: Quest;
  state: QuestState | undefined;
  isDoable: boolean;
  query: string;
  onChangeState: (questId: string, state: QuestState | null) => void;
}

export const QuestRow = memo(function QuestRow({
  quest,
  state,
  isDoable,
  query,
  onChangeState,
}: QuestRowProps): ReactNode {
  const { navigateToTool } = useToolHost();
  const hasStackedLayout = useHasStackedLayout();
  const isFinished = state === 'finished';
  const badge = state === 'started' ? STARTED_BADGE : isDoable && READY_BADGE;
  return (
    <ListRow
      title={
        <Text variant={isFinished ? 'body' : 'strong'} color={isFinished ? 'textMuted' : 'text'}>
          <HighlightedText text={quest.name} query={query} />
        </Text>
      }
      subtitle={(badge && hasStackedLayout ? `${badge.label} · ` : '') + describeQuest(quest)}
      trailing={badge && !hasStackedLayout && <Badge {...badge} />}
      accessory={
        <Checkbox
          label={`${quest.name} complete`}
          isChecked={isFinished}
          onChange={(isChecked) => onChangeState(quest.id, isChecked ? 'finished' : null)}
        />
      }
      onPress={() => navigateToTool({ toolId: 'quests', params: { questId: quest.id } })}
    />
  );
});
