import type { ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { questsContent } from '../../features/quests/quests';
import type { Account } from '../../game/evaluateRequirement';
import { Stat } from '../../ui/figures';
import { Card, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';

export function QuestTotals({ account }: { account: Account }): ReactNode {
  const { records } = useContent(questsContent);
  const quests = records.filter(({ type }) => type === 'quest');
  const totalPoints = quests.reduce((total, { questPoints }) => total + questPoints, 0);
  const finishedCount = quests.filter(
    ({ id }) => account.questStates.get(id) === 'finished',
  ).length;
  return (
    <Card>
      <Row>
        <Stat
          label="Quest points"
          value={`${account.questPoints} / ${totalPoints}`}
          color="accent"
        />
        <Stat label="Quests complete" value={`${finishedCount} / ${quests.length}`} />
      </Row>
      <ProgressBar fraction={account.questPoints / totalPoints} />
    </Card>
  );
}
