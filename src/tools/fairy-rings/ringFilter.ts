import { defineToolState } from '../../features/storage/toolState';
import { EMPTY_DIAL_SELECTION, type DialSelection } from './dialCodes';

/** Typing clears the dials and dialling clears the text, so only one of them filters. */
export interface RingFilter {
  query: string;
  dials: DialSelection;
  /** Whether a window shows the dials in place of the search field. */
  isDialling: boolean;
}

export const EMPTY_RING_FILTER: RingFilter = {
  query: '',
  dials: EMPTY_DIAL_SELECTION,
  isDialling: false,
};

export const ringFilterState = defineToolState(EMPTY_RING_FILTER);

export function isFiltering({ query, dials }: RingFilter): boolean {
  return query.trim() !== '' || dials.some((letter) => letter !== null);
}
