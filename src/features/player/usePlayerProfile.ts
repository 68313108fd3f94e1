import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { GameMode } from '../../game/gameModes';
import type { Hiscores } from '../../services/HiscoresApi';
import { useDefaultPlayer } from './defaultPlayer';
import type { Player } from './player';
import { getPlayerSkills, type PlayerSkills } from './playerSkills';
import { useHiscores } from './useHiscores';

export interface PlayerProfile {
  player: Player | null;
  /** Empty without a default player, and until the hiscores have loaded. */
  skills: PlayerSkills;
  query: UseQueryResult<Hiscores>;
}

/** For each restricted table, the one that also lists its players. */
const WIDER_MODES: Partial<Record<GameMode, GameMode>> = {
  hardcore: 'ironman',
  ultimate: 'ironman',
  ironman: 'normal',
  skiller: 'normal',
  oneDefence: 'normal',
};

function getOverallXp(hiscores: Hiscores | undefined): number {
  return hiscores?.skills.find(({ skill }) => skill === 'overall')?.xp ?? -1;
}

/** The default player and their current levels. */
export function usePlayerProfile(): PlayerProfile {
  const player = useDefaultPlayer();
  const modeQuery = useHiscores(player);
  // A restricted table freezes when the account loses its status, while the wider one continues.
  const widerMode = player && WIDER_MODES[player.mode];
  const widerQuery = useHiscores(widerMode ? { ...player, mode: widerMode } : null);
  const query =
    getOverallXp(widerQuery.data) > getOverallXp(modeQuery.data) ? widerQuery : modeQuery;
  const skills = useMemo(() => getPlayerSkills(query.data), [query.data]);
  return { player, skills, query };
}
