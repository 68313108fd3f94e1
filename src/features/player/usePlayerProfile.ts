import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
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

function getOverallXp(hiscores: Hiscores | undefined): number {
  return hiscores?.skills.find(({ skill }) => skill === 'overall')?.xp ?? -1;
}

/** The default player and their current levels. */
export function usePlayerProfile(): PlayerProfile {
  const player = useDefaultPlayer();
  const modeQuery = useHiscores(player);
  // The hardcore table freezes at the player's death, while the ironman table continues.
  const ironmanQuery = useHiscores(
    player?.mode === 'hardcore' ? { ...player, mode: 'ironman' } : null,
  );
  const query =
    getOverallXp(ironmanQuery.data) > getOverallXp(modeQuery.data) ? ironmanQuery : modeQuery;
  const skills = useMemo(() => getPlayerSkills(query.data), [query.data]);
  return { player, skills, query };
}
