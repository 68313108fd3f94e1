import type { ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { skillActionsContent } from '../../features/skills/skillActions';
import { useToolState } from '../../features/storage/toolState';
import { formatNumber } from '../../game/quantity';
import type { SkillId } from '../../game/skills';
import { Chip, ChipRow } from '../../ui/Chip';
import { toggleBonus } from './actionRows';
import { skillsToolState } from './skillsToolState';

/** The filters, the switch of the custom XP field, and the skill's bonuses. */
export function ActionFilters({ skillId }: { skillId: SkillId }): ReactNode {
  const { bonuses } = useContent(skillActionsContent);
  const [{ activeBonusIds, isFreeOnly, isAvailableOnly, isCustomXpShown }, setState] =
    useToolState(skillsToolState);
  const bonusIds = activeBonusIds[skillId] ?? [];
  return (
    <ChipRow>
      <Chip
        label="Available now"
        isSelected={isAvailableOnly}
        onPress={() => setState({ isAvailableOnly: !isAvailableOnly })}
      />
      <Chip
        label="Free-to-play"
        isSelected={isFreeOnly}
        onPress={() => setState({ isFreeOnly: !isFreeOnly })}
      />
      <Chip
        label="Custom XP"
        isSelected={isCustomXpShown}
        onPress={() => setState({ isCustomXpShown: !isCustomXpShown })}
      />
      {bonuses
        .filter((bonus) => bonus.skillId === skillId)
        .map((bonus) => (
          <Chip
            key={bonus.id}
            label={`${bonus.name} ×${formatNumber(bonus.multiplier, 3)}`}
            isSelected={bonusIds.includes(bonus.id)}
            onPress={() =>
              setState({
                activeBonusIds: { ...activeBonusIds, [skillId]: toggleBonus(bonusIds, bonus) },
              })
            }
          />
        ))}
    </ChipRow>
  );
}
