import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContent } from '../../features/content/content';
import { skillActionsContent } from '../../features/skills/skillActions';
import { useToolState } from '../../features/storage/toolState';
import { formatNumber } from '../../game/quantity';
import type { SkillId } from '../../game/skills';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Chip, ChipRow } from '../../ui/Chip';
import { toggleBonus } from './actionRows';
import { skillsToolState } from './skillsToolState';

/** The filters, the switch of the custom XP field, and the skill's bonuses. */
export const ActionFilters = memo(function ActionFilters({
  skillId,
}: {
  skillId: SkillId;
}): ReactNode {
  const isTallScreen = useIsTallScreen();
  const { bonuses } = useContent(skillActionsContent);
  const [{ activeBonusIds, isFreeOnly, isAvailableOnly, isCustomXpShown }, setState] =
    useToolState(skillsToolState);
  const bonusIds = activeBonusIds[skillId] ?? [];

  const bonusChips = bonuses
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
    ));
  return (
    <View>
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
        {!isTallScreen && bonusChips}
      </ChipRow>
      {isTallScreen && bonusChips.length > 0 && <ChipRow>{bonusChips}</ChipRow>}
    </View>
  );
});
