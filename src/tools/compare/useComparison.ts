import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getHiscoresRows, type HiscoresGroup } from '../../features/player/hiscoresRows';
import type { Player } from '../../features/player/player';
import { useHiscores } from '../../features/player/useHiscores';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import type { Hiscores } from '../../services/HiscoresApi';
import { compareRows, countWins, type ComparedRow, type Side } from './compareRows';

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
  setFilter: (changes: Partial<ComparisonFilter>) => void;
}

export function useComparison(players: Record<Side, Player>): ComparisonView {
  const [filter, setFilter] = useToolState(filterState);
  const queries = { left: useHiscores(players.left), right: useHiscores(players.right) };
  const leftHiscores = queries.left.data;
  const rightHiscores = queries.right.data;
  const allRows = useMemo(
    () =>
      compareRows(
        leftHiscores ? getHiscoresRows(leftHiscores) : [],
        rightHiscores ? getHiscoresRows(rightHiscores) : [],
      ),
    [leftHiscores, rightHiscores],
  );

  const groupRows = allRows.filter(({ group }) => group === filter.group);
  const hasBothPlayers = leftHiscores !== undefined && rightHiscores !== undefined;
  // With one player there are no differences, and the filter would hide that player.
  const isFiltered = filter.isDifferencesOnly && hasBothPlayers;
  return {
    ...filter,
    queries,
    rows: isFiltered ? groupRows.filter(({ winner }) => winner !== null) : groupRows,
    winCounts: hasBothPlayers
      ? { left: countWins(groupRows, 'left'), right: countWins(groupRows, 'right') }
      : null,
    setFilter,
  };
}
