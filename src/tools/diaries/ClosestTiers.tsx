import bookmarkletIcon from '@iconify-icons/game-icons/bookmarklet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getDiaryTierName } from '../../features/diaries/diaries';
import { getClosestTiers, type TierEvaluation } from '../../features/diaries/evaluateTier';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { FigureRow } from '../../features/skills/FigureRow';
import type { Account } from '../../game/evaluateRequirement';
import { formatQuantity } from '../../game/quantity';
import { getSkillName } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { EmptyState } from '../../ui/EmptyState';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { hasUnknownLevel } from './summarizeTier';

/** Two lines, which leave the row's width to the tier's name and levels. */
function MissingXp({ xpText }: { xpText: string }): ReactNode {
  return (
    <View>
      <Text variant="strong" color="accent" align="right">
        {xpText}
      </Text>
      <Text variant="caption" color="textMuted" align="right">
        XP to go
      </Text>
    </View>
  );
}

export function ClosestTiers({
  evaluations,
  account,
}: {
  evaluations: readonly TierEvaluation[];
  account: Account;
}): ReactNode {
  const { navigateToTool } = useToolHost();
  const hasStackedLayout = useHasStackedLayout();
  const closestTiers = getClosestTiers(evaluations);

  if (closestTiers.length === 0) {
    const isUnknown = evaluations.some((evaluation) => hasUnknownLevel(evaluation, account));
    return (
      <EmptyState
        icon={bookmarkletIcon}
        title={isUnknown ? 'Your levels are needed' : 'No XP missing'}
        message={
          isUnknown
            ? 'Set your player or type your levels to see which tiers are closest.'
            : 'You have the levels for every tier.'
        }
      />
    );
  }
  return (
    <Card isPadded={false}>
      {closestTiers.map((evaluation) => {
        const { tier, missingXp } = evaluation;
        const levels = [...evaluation.missingLevels].sort(
          (first, second) => second.missingXp - first.missingXp,
        );
        const xpText = `${formatQuantity(missingXp)}${hasUnknownLevel(evaluation, account) ? '+' : ''}`;
        const rowProps = {
          leading: levels[0] && <SkillIcon skillId={levels[0].skillId} />,
          lineCount: 0,
          title: getDiaryTierName(tier),
          subtitle: levels
            .map(({ skillId, level }) => `${level}\u00A0${getSkillName(skillId)}`)
            .join(', '),
          onPress: () => navigateToTool({ toolId: 'diaries', params: { tierId: tier.id } }),
        };
        return hasStackedLayout ? (
          <FigureRow key={tier.id} {...rowProps} figure={`${xpText} XP to go`} />
        ) : (
          <ListRow key={tier.id} {...rowProps} trailing={<MissingXp xpText={xpText} />} />
        );
      })}
    </Card>
  );
}
