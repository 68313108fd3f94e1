import {
  isOrderedByScore,
  OVERALL_ID,
  type HiscoresGroup,
  type HiscoresRow,
} from '../../features/player/hiscoresRows';

export type Side = 'left' | 'right';

export interface ComparedRow extends Pick<HiscoresRow, 'id' | 'name' | 'group'> {
  left: HiscoresRow | undefined;
  right: HiscoresRow | undefined;
  /** Left minus right, in levels or score. Null when a side is unknown or has no score. */
  valueDifference: number | null;
  xpDifference: number | null;
  /** Null for a tie, and when a side is unknown. */
  winner: Side | null;
}

function subtract(left?: number | null, right?: number | null): number | null {
  return typeof left === 'number' && typeof right === 'number' ? left - right : null;
}

/** An activity without a score ranks below every listed score, whereas a withheld skill is unknown. */
function getComparedValue(row: HiscoresRow | undefined): number | null | undefined {
  return row && row.group !== 'skills' ? (row.value ?? 0) : row?.value;
}

/** Pairs rows by id. The rows of a player whose lookup failed are an empty list. */
export function compareRows(
  leftRows: readonly HiscoresRow[],
  rightRows: readonly HiscoresRow[],
): ComparedRow[] {
  const leftById = new Map(leftRows.map((row) => [row.id, row]));
  const rightById = new Map(rightRows.map((row) => [row.id, row]));
  return [...new Map([...leftById, ...rightById]).values()].map(({ id, name, group }) => {
    const left = leftById.get(id);
    const right = rightById.get(id);
    const valueDifference = subtract(left?.value, right?.value);
    const xpDifference = subtract(left?.xp, right?.xp);
    // As on the hiscores, XP decides between equal levels.
    const lead = subtract(getComparedValue(left), getComparedValue(right)) || xpDifference || 0;
    const winner = lead === 0 ? null : lead > 0 ? 'left' : 'right';
    return { id, name, group, left, right, valueDifference, xpDifference, winner };
  });
}

function getHigherValue({ left, right }: ComparedRow): number {
  return Math.max(left?.value ?? 0, right?.value ?? 0);
}

export function getGroupRows(rows: readonly ComparedRow[], group: HiscoresGroup): ComparedRow[] {
  const groupRows = rows.filter((row) => row.group === group);
  if (!isOrderedByScore(group)) return groupRows;
  return groupRows.sort((first, second) => getHigherValue(second) - getHigherValue(first));
}

/** Overall is not counted, because it sums the other rows. */
export function countWins(rows: readonly ComparedRow[], side: Side): number {
  return rows.filter(({ id, winner }) => winner === side && id !== OVERALL_ID).length;
}
