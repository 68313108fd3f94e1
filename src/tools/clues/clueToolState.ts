import { defineToolState } from '../../features/storage/toolState';
import type { HotColdPosition, HotColdReading, HotColdTier } from '../../game/hotCold';
import type { TypeFilter } from './clueFilters';

export const EMPTY_SEARCH: { query: string; type: TypeFilter } = { query: '', type: 'all' };

export const clueSearchState = defineToolState(EMPTY_SEARCH);

export interface NamedPosition extends HotColdPosition {
  name: string;
}

export interface SolverState {
  /** Null follows the remembered tier. */
  tier: HotColdTier | null;
  readings: (HotColdReading & NamedPosition)[];
  /** Where the player stands, until they give its temperature. */
  position: NamedPosition | null;
  /** The search text of the place list; null while the list is closed. */
  placeQuery: string | null;
}

export const EMPTY_SOLVER: SolverState = {
  tier: null,
  readings: [],
  position: null,
  placeQuery: null,
};

export const solverState = defineToolState(EMPTY_SOLVER);
