import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContent } from '../../features/content/content';
import { skillActionsContent } from '../../features/skills/skillActions';
import { useToolState } from '../../features/storage/toolState';
import { formatNumber } from '../../game/quantity';
import { getSkillName, type SkillId } from '../../game/skills';
import { Chip, ChipRow } from '../../ui/Chip';
import { SearchField } from '../../ui/SearchField';
import { toggleBonus } from './actionRows';
import { skillsToolState } from './skillsToolState';

/** The search field, the filters and the skill's bonuses. */
export function ActionFilters({ skillId }: { skillId: SkillId }): ReactNode {
  const { bonuses } = useContent(skillActionsContent);
  const [{ queries, activeBonusIds, isFreeOnly, isAvailableOnly }, setState] =
    useToolState(skillsToolState);
  const bonusIds = activeBonusIds[skillId] ?? [];
  return (
    <View>
      <SearchField
        label={`Search ${getSkillName(skillId)}`}
        value={queries[skillId] ?? ''}
        onChangeText={(query) => setState({ queries: { ...queries, [skillId]: query } })}
      />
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
    </View>
  );
}
