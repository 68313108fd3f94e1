import trophyIcon from '@iconify-icons/lucide/trophy';
import type { ReactNode } from 'react';
import type { Quest } from '../../features/quests/quests';
import { formatCount } from '../../game/quantity';
import { Icon } from '../../ui/Icon';
import { Card, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface QuestCompleteCardProps {
  quest: Quest;
  onLayout?: () => void;
}

export function QuestCompleteCard({
  quest: { name, questPoints },
  onLayout,
}: QuestCompleteCardProps): ReactNode {
  return (
    <Card accessible onLayout={onLayout}>
      <Row gap={SPACING.lg}>
        <Icon icon={trophyIcon} size={32} color="accent" />
        <Fill>
          <Text variant="title">Quest complete</Text>
          <Text variant="small" color="textMuted">
            {questPoints > 0 ? `${name} · ${formatCount(questPoints, 'quest point')}` : name}
          </Text>
        </Fill>
      </Row>
    </Card>
  );
}
