import userIcon from '@iconify-icons/lucide/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContent } from '../../features/content/content';
import { useDefaultPlayer } from '../../features/player/defaultPlayer';
import { usePlayerSwitch } from '../../features/player/PlayerPicker';
import { questsContent } from '../../features/quests/quests';
import type { Account } from '../../game/evaluateRequirement';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';

export function QuestTotals({ account }: { account: Account }): ReactNode {
  const { records } = useContent(questsContent);
  const player = useDefaultPlayer();
  const switchPlayer = usePlayerSwitch();
  const quests = records.filter(({ type }) => type === 'quest');
  const totalPoints = quests.reduce((total, { questPoints }) => total + questPoints, 0);
  const finishedCount = quests.filter(
    ({ id }) => account.questStates.get(id) === 'finished',
  ).length;
  return (
    <Card>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <View accessible style={{ flexShrink: 1 }}>
          <Text variant="figure" color="accent">
            {account.questPoints}{' '}
            <Text variant="small" color="textMuted">
              of {totalPoints} quest points
            </Text>
          </Text>
          <Text variant="small" color="textMuted">
            {finishedCount} of {quests.length} quests complete
          </Text>
        </View>
        <Chip
          label={player?.name ?? 'Set player'}
          leading={<Icon icon={userIcon} size={16} color="accent" />}
          onPress={() => void switchPlayer()}
        />
      </Row>
      <ProgressBar fraction={account.questPoints / totalPoints} />
    </Card>
  );
}
