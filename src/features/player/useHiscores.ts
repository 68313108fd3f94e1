import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useToolHost } from '../../host/ToolHost';
import type { Hiscores } from '../../services/HiscoresApi';
import { useServices } from '../../services/runtime';
import { PERSISTED_QUERY_META } from '../query/persistQueryCache';
import { getPlayerId, type Player } from './player';

const HISCORES_STALE_TIME_MS = 5 * 60_000;

/** Fetches only while the screen is visible and `player` is not null. */
export function useHiscores(player: Player | null): UseQueryResult<Hiscores> {
  const { hiscoresApi } = useServices();
  const { isVisible } = useToolHost();
  return useQuery({
    queryKey: ['hiscores', player && getPlayerId(player)],
    queryFn: player ? () => hiscoresApi.getHiscores(player.name, player.mode) : skipToken,
    enabled: isVisible && player !== null,
    staleTime: HISCORES_STALE_TIME_MS,
    meta: PERSISTED_QUERY_META,
  });
}
