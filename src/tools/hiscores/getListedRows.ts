import {
  isOrderedByScore,
  OVERALL_ID,
  type HiscoresGroup,
  type HiscoresRow,
} from '../../features/player/hiscoresRows';
import { isSkillId } from '../../game/skills';

/** The list rows of `group`. Beside the grid these are only the skills of a later game update. */
export function getListedRows(
  rows: readonly HiscoresRow[],
  group: HiscoresGroup,
  hasGrid: boolean,
): HiscoresRow[] {
  const groupRows = rows.filter((row) => row.group === group);
  if (hasGrid) return groupRows.filter(({ id }) => id !== OVERALL_ID && !isSkillId(id));
  if (!isOrderedByScore(group)) return groupRows;
  return groupRows.sort((first, second) => (second.value ?? 0) - (first.value ?? 0));
}
