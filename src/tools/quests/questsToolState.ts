import { defineToolState } from '../../features/storage/toolState';
import { NO_QUEST_FILTERS, type QuestFilters, type QuestSort } from './questList';

export type QuestTab = 'overview' | 'guide';

interface QuestsToolState {
  filters: QuestFilters;
  /** Null uses the optimal order of the player's mode. */
  sort: QuestSort | null;
  /** A tall screen always shows the filters. */
  areFiltersOpen: boolean;
  /** Keyed by quest id and initial tab, so that "Continue" and a list row each keep their own tab. */
  tabsByScreenKey: Partial<Record<string, QuestTab>>;
  isStripExpanded: boolean;
}

export const questsToolState = defineToolState<QuestsToolState>({
  filters: NO_QUEST_FILTERS,
  sort: null,
  areFiltersOpen: false,
  tabsByScreenKey: {},
  isStripExpanded: false,
});

/** Apart from `questsToolState`, so that a keystroke does not re-render the filters. */
export const questSearchState = defineToolState({ query: '' });
