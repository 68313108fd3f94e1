import lampIcon from '@iconify-icons/game-icons/magic-lamp';
import trophyIcon from '@iconify-icons/lucide/trophy';
import type { ReactNode } from 'react';
import type { TierEvaluation } from '../../features/diaries/evaluateTier';
import { GlyphPlate } from '../../features/icons/GlyphPlate';
import { AddGoalsButton } from '../../features/requirements/AddGoalsButton';
import { RequirementList } from '../../features/requirements/RequirementList';
import { WikiButton } from '../../features/requirements/WikiButton';
import type { Account } from '../../game/evaluateRequirement';
import { isIronmanMode } from '../../game/gameModes';
import { formatNumber } from '../../game/quantity';
import { isAboutQuests, type Requirement } from '../../game/Requirement';
import { Card, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function TierRequirements({
  evaluation: { tier, requirements, missingLevels, completedTaskCount },
  account,
}: {
  evaluation: TierEvaluation;
  account: Account;
}): ReactNode {
  const getMissingXp = (requirement: Requirement): number =>
    missingLevels.find(
      ({ skillId }) => requirement.type === 'skill' && skillId === requirement.skillId,
    )?.missingXp ?? 0;
  const skillRequirements = requirements
    .filter(({ type }) => type === 'skill')
    .sort((first, second) => getMissingXp(second) - getMissingXp(first));
  const otherRequirements = requirements.filter(
    (requirement) => requirement.type !== 'skill' && !isAboutQuests(requirement),
  );
  const { itemName, lampXp, lampMinimumLevel } = tier.rewards;
  const notes = [
    isIronmanMode(account.mode) && 'Ironman requirements are included.',
    completedTaskCount > 0 && 'Tasks that you ticked are left out.',
    'A quest may need further levels; tap it to see them.',
  ];

  return (
    <>
      <RequirementList title="Levels" requirements={skillRequirements} account={account} />
      <AddGoalsButton missingLevels={missingLevels} />
      <RequirementList
        title="Quests"
        requirements={requirements.filter(isAboutQuests)}
        account={account}
      />
      <RequirementList title="Also needed" requirements={otherRequirements} account={account} />
      <Text variant="small" color="textMuted">
        {notes.filter(Boolean).join(' ')}
      </Text>
      <SectionHeading title="Rewards" />
      <Card isPadded={false}>
        <ListRow
          leading={<GlyphPlate icon={trophyIcon} />}
          lineCount={0}
          title={itemName}
          subtitle={`From ${tier.taskmaster}, once every easier tier is done`}
        />
        <ListRow
          leading={<GlyphPlate icon={lampIcon} />}
          lineCount={0}
          title={`${formatNumber(lampXp)} XP lamp`}
          subtitle={
            lampMinimumLevel > 1
              ? `For a skill at level ${lampMinimumLevel} or above`
              : 'For any skill'
          }
        />
      </Card>
      <WikiButton articleTitle={tier.wikiTitle} />
    </>
  );
}
