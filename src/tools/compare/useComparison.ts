import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getHiscoresRows, type HiscoresGroup } from '../../features/player/hiscoresRows';
import type { Player } from '../../features/player/player';
import { useHiscores } from '../../features/player/useHiscores';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import type { Hiscores } from '../../services/HiscoresApi';
import { isServiceError } from '../../services/ServiceError';
import { compareRows, countWins, getGroupRows, type ComparedRow, type Side } from './compareRows';

interface ComparisonFilter {
  group: HiscoresGroup;
  isDifferencesOnly: boolean;
}

const filterState = defineToolState<ComparisonFilter>({
  group: 'skills',
  isDifferencesOnly: false,
});

export interface ComparisonView extends ComparisonFilter {
  queries: Record<Side, UseQueryResult<Hiscores>>;
  rows: ComparedRow[];
  /** The rows of `group` that each side leads. Null until both players have loaded. */
  winCounts: Record<Side, number> | null;
  /** Neither player has data because the hiscores cannot be reached, which one message explains. */
  hasSharedFailure: boolean;
  setFilter: (changes: Partial<ComparisonFilter>) => void;
}

function isUnreachable({ data, isPaused, isError, error }: UseQueryResult): boolean {
  return data === undefined && (isPaused || (isError && !isServiceError(error, 'notFound')));
}

function useComparedRows(left: Hiscores | undefined, right: Hiscores | undefined): ComparedRow[] {
  return useMemo(
    () => compareRows(left ? getHiscoresRows(left) : [], right ? getHiscoresRows(right) : []),
    [left, right],
  );
}

export function useComparison(players: Record<Side, Player>): ComparisonView {
  const [filter, setFilter] = useToolState(filterState);
  const leftQuery = useHiscores(players.left);
  const rightQuery = useHiscores(players.right);
  const allRows = useComparedRows(leftQuery.data, rightQuery.data);

  const groupRows = getGroupRows(allRows, filter.group);
  const hasBothPlayers = leftQuery.data !== undefined && rightQuery.data !== undefined;
  // With one player there are no differences, and the filter would hide that player.
  const isFiltered = filter.isDifferencesOnly && hasBothPlayers;
  return {
    ...filter,
    queries: { left: leftQuery, right: rightQuery },
    rows: isFiltered ? groupRows.filter(({ winner }) => winner !== null) : groupRows,
    winCounts: hasBothPlayers
      ? { left: countWins(groupRows, 'left'), right: countWins(groupRows, 'right') }
      : null,
    hasSharedFailure: isUnreachable(leftQuery) && isUnreachable(rightQuery),
    setFilter,
  };
}
