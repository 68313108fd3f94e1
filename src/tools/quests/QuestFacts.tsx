import swordsIcon from '@iconify-icons/game-icons/crossed-swords';
import type { ReactNode } from 'react';
import { getQuestRequirements } from '../../features/quests/questProgress';
import type { Quest } from '../../features/quests/quests';
import { AddGoalsButton } from '../../features/requirements/AddGoalsButton';
import { GlyphPlate } from '../../features/icons/GlyphPlate';
import { formatItem } from '../../features/requirements/ListedItem';
import { RequirementList } from '../../features/requirements/RequirementList';
import type { Account } from '../../game/evaluateRequirement';
import { isIronmanMode } from '../../game/gameModes';
import { getMissingLevels } from '../../game/missingLevels';
import { Banner } from '../../ui/Banner';
import { Card, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ItemChecklist } from './ItemChecklist';
import { PrerequisiteList } from './PrerequisiteList';
import { QuestRewards } from './QuestRewards';
import { QuestStart } from './QuestStart';

function EnemyList({ enemies }: Pick<Quest, 'enemies'>): ReactNode {
  if (enemies.length === 0) return null;
  return (
    <>
      <SectionHeading title="Enemies" />
      <Card isPadded={false}>
        {enemies.map(({ name, count, note }, index) => (
          <ListRow
            key={index}
            leading={<GlyphPlate icon={swordsIcon} />}
            title={formatItem({ name, quantity: count })}
            subtitle={note}
            lineCount={0}
          />
        ))}
      </Card>
    </>
  );
}

/** What the quest needs, where it starts and what it gives. */
export function QuestFacts({ quest, account }: { quest: Quest; account: Account }): ReactNode {
  const requirements = getQuestRequirements(quest, account.mode);
  const ironmanItems = isIronmanMode(account.mode) ? quest.ironmanItems : [];
  return (
    <>
      <RequirementList
        title="Requirements"
        requirements={requirements.filter(({ type }) => type !== 'quest')}
        account={account}
      />
      <AddGoalsButton missingLevels={getMissingLevels(requirements, account)} />
      {quest.notes.length > 0 && <Banner message={`Also needs: ${quest.notes.join(', ')}`} />}
      <PrerequisiteList quest={quest} account={account} />
      <QuestStart start={quest.start} />
      <ItemChecklist
        title="Items"
        questId={quest.id}
        items={[...quest.requiredItems, ...ironmanItems]}
      />
      <ItemChecklist title="Recommended" questId={quest.id} items={quest.recommendedItems} />
      <EnemyList enemies={quest.enemies} />
      <QuestRewards quest={quest} />
    </>
  );
}
