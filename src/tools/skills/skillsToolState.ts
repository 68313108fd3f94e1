import { defineToolState } from '../../features/storage/toolState';
import type { SkillId } from '../../game/skills';

interface SkillsToolState {
  tab: 'actions' | 'table';
  activeBonusIds: Partial<Record<SkillId, string[]>>;
  isFreeOnly: boolean;
  isAvailableOnly: boolean;
  isCustomXpShown: boolean;
  /** Only a window can hide the search field, the filters and the bonuses. */
  areOptionsOpen: boolean;
  areVirtualLevelsShown: boolean;
}

export const skillsToolState = defineToolState<SkillsToolState>({
  tab: 'actions',
  activeBonusIds: {},
  isFreeOnly: false,
  isAvailableOnly: false,
  isCustomXpShown: false,
  areOptionsOpen: false,
  areVirtualLevelsShown: false,
});

/** Each skill's search text. It is apart so that a keystroke does not re-render the filters. */
export const actionQueriesState = defineToolState<Partial<Record<SkillId, string>>>({});
