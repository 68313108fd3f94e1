import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  applyVirtualLevels,
  getHiscoresRows,
  type HiscoresGroup,
  type HiscoresRow,
} from '../../features/player/hiscoresRows';
import type { Player } from '../../features/player/player';
import { useDocument } from '../../features/storage/storageHooks';
import { useToolState } from '../../features/storage/toolState';
import type { Hiscores } from '../../services/HiscoresApi';
import { getListedRows } from './getListedRows';
import { hiscoresPreferencesDocument } from './hiscoresPreferences';
import { hiscoresState } from './hiscoresState';
import { useActivityIconPrefetch } from './useActivityIconPrefetch';

export interface HiscoresResult {
  player: Player;
  hiscores: Hiscores;
  query: UseQueryResult<Hiscores>;
}

export interface HiscoresView {
  rows: HiscoresRow[];
  /** The rows of `group` that the grid does not show. */
  listedRows: HiscoresRow[];
  group: HiscoresGroup;
  selectGroup: (group: HiscoresGroup) => void;
  hasGrid: boolean;
  hasVirtualLevels: boolean;
  selectedSkill: HiscoresRow | undefined;
  /** Selects a skill of the grid, or deselects the selected one. */
  toggleSkill: (skillId: string) => void;
}

export function useHiscoresView(hiscores: Hiscores): HiscoresView {
  const [{ group, selectedSkillId }, setState] = useToolState(hiscoresState);
  const [{ hasVirtualLevels, hasSkillList }] = useDocument(hiscoresPreferencesDocument);
  const hasGrid = group === 'skills' && !hasSkillList;
  const rows = useMemo(() => {
    const realRows = getHiscoresRows(hiscores);
    return hasVirtualLevels ? applyVirtualLevels(realRows) : realRows;
  }, [hiscores, hasVirtualLevels]);
  const listedRows = useMemo(() => getListedRows(rows, group, hasGrid), [rows, group, hasGrid]);
  useActivityIconPrefetch(hiscores);

  return {
    rows,
    listedRows,
    group,
    selectGroup: (nextGroup) => setState({ group: nextGroup }),
    hasGrid,
    hasVirtualLevels,
    selectedSkill: hasGrid ? rows.find(({ id }) => id === selectedSkillId) : undefined,
    toggleSkill: (skillId) =>
      setState({ selectedSkillId: skillId === selectedSkillId ? null : skillId }),
  };
}
