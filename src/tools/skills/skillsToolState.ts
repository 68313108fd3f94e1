import { defineToolState } from '../../features/storage/toolState';
import type { SkillId } from '../../game/skills';

interface SkillsToolState {
  tab: 'actions' | 'table';
  queries: Partial<Record<SkillId, string>>;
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
  queries: {},
  activeBonusIds: {},
  isFreeOnly: false,
  isAvailableOnly: false,
  isCustomXpShown: false,
  areOptionsOpen: false,
  areVirtualLevelsShown: false,
});
