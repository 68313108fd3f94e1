import compassIcon from '@iconify-icons/game-icons/compass';
import lampIcon from '@iconify-icons/game-icons/magic-lamp';
import type { ReactNode } from 'react';
import { ItemIcon } from '../../features/icons/ItemIcon';
import { SkillIcon } from '../../features/icons/SkillIcon';
import type { Quest } from '../../features/quests/quests';
import { GlyphPlate } from '../../features/icons/GlyphPlate';
import { formatItem } from '../../features/requirements/ListedItem';
import { formatCount, formatNumber } from '../../game/quantity';
import { getSkillName } from '../../game/skills';
import { Card, SectionHeading } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

export function QuestRewards({ quest: { questPoints, rewards } }: { quest: Quest }): ReactNode {
  const rows = [
    ...(questPoints > 0
      ? [
          {
            title: formatCount(questPoints, 'quest point'),
            leading: <GlyphPlate icon={compassIcon} />,
          },
        ]
      : []),
    ...rewards.experience.map(({ skillId, amount }) => ({
      title: `${formatNumber(amount, 1)} ${getSkillName(skillId)} XP`,
      leading: <SkillIcon skillId={skillId} />,
    })),
    ...rewards.experienceChoices.map((title) => ({
      title,
      leading: <GlyphPlate icon={lampIcon} />,
    })),
    ...rewards.items.map((item) => ({
      title: formatItem(item),
      leading: <ItemIcon itemId={item.itemId} />,
    })),
  ];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title="Rewards" />
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <ListRow key={index} {...row} lineCount={0} />
        ))}
      </Card>
    </>
  );
}
