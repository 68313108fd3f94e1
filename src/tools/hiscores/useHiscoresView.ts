import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { Image } from 'react-native';
import { getActivityMetric } from '../../features/player/activityMetrics';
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
import { useServices } from '../../services/runtime';
import { getListedRows } from './getListedRows';
import { hiscoresPreferencesDocument } from './hiscoresPreferences';
import { hiscoresState } from './hiscoresState';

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

/** Fills the image cache, so that the other groups have their icons at once and offline. */
function useActivityIconPrefetch({ activities }: Hiscores): void {
  const { getGameImageUrl } = useServices();
  useEffect(() => {
    const urls = activities
      .filter(({ score }) => score > 0)
      .map(({ activity }) => getGameImageUrl('metrics', getActivityMetric(activity)));
    void Promise.allSettled(urls.map((url) => Image.prefetch(url)));
  }, [activities, getGameImageUrl]);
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
