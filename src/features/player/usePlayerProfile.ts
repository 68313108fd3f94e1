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

/** The modes whose players are also listed in the ironman table, and in the normal one. */
const IRONMAN_SUBMODES: GameMode[] = ['hardcore', 'ultimate'];
const RESTRICTED_MODES: GameMode[] = [...IRONMAN_SUBMODES, 'ironman', 'skiller', 'oneDefence'];

function getOverallXp(hiscores: Hiscores | undefined): number {
  return hiscores?.skills.find(({ skill }) => skill === 'overall')?.xp ?? -1;
}

/** The default player and their current levels. */
export function usePlayerProfile(): PlayerProfile {
  const player = useDefaultPlayer();
  const modeQuery = useHiscores(player);
  // A restricted table freezes when the account loses its status, while the wider ones continue.
  const ironmanQuery = useHiscores(
    player && IRONMAN_SUBMODES.includes(player.mode) ? { ...player, mode: 'ironman' } : null,
  );
  const normalQuery = useHiscores(
    player && RESTRICTED_MODES.includes(player.mode) ? { ...player, mode: 'normal' } : null,
  );
  const query = [ironmanQuery, normalQuery].reduce(
    (latestQuery, widerQuery) =>
      getOverallXp(widerQuery.data) > getOverallXp(latestQuery.data) ? widerQuery : latestQuery,
    modeQuery,
  );
  const skills = useMemo(() => getPlayerSkills(query.data), [query.data]);
  return { player, skills, query };
}
