import { defineToolState } from '../../features/storage/toolState';
import { NO_QUEST_FILTERS, type QuestFilters, type QuestSort } from './questList';

export type QuestTab = 'overview' | 'guide';

interface QuestsToolState {
  query: string;
  filters: QuestFilters;
  /** Null uses the optimal order of the player's mode. */
  sort: QuestSort | null;
  /** Only a window can hide the filters. */
  areFiltersOpen: boolean;
  /** Keyed by quest id and initial tab, so that "Continue" and a list row each keep their own tab. */
  tabsByScreenKey: Partial<Record<string, QuestTab>>;
  isStripExpanded: boolean;
}

export const questsToolState = defineToolState<QuestsToolState>({
  query: '',
  filters: NO_QUEST_FILTERS,
  sort: null,
  areFiltersOpen: false,
  tabsByScreenKey: {},
  isStripExpanded: false,
});
