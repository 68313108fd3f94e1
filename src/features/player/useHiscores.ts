import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useToolHost } from '../../host/ToolHost';
import type { Hiscores } from '../../services/HiscoresApi';
import { useServices, type Runtime } from '../../services/runtime';
import { isServiceError } from '../../services/ServiceError';
import { PERSISTED_QUERY_META } from '../query/persistQueryCache';
import { getPlayerId, type Player } from './player';

const CACHE_OPTIONS = { staleTime: 5 * 60_000, meta: PERSISTED_QUERY_META };

function getQueryKey(player: Player | null): unknown[] {
  return ['hiscores', player && getPlayerId(player)];
}

/**
 * Fetches only while the screen is visible and `player` is not null. A player who is no longer on the
 * table has no data, although an earlier response is cached.
 */
export function useHiscores(player: Player | null): UseQueryResult<Hiscores> {
  const { hiscoresApi } = useServices();
  const { isVisible } = useToolHost();
  const query = useQuery({
    queryKey: getQueryKey(player),
    queryFn: player ? () => hiscoresApi.getHiscores(player.name, player.mode) : skipToken,
    enabled: isVisible && player !== null,
    ...CACHE_OPTIONS,
  });
  if (!query.isRefetchError || !isServiceError(query.error, 'notFound')) return query;
  return {
    ...query,
    data: undefined,
    dataUpdatedAt: 0,
    isRefetchError: false,
    isLoadingError: true,
  };
}

/** Shares its request and its cache entry with `useHiscores`. */
export function fetchHiscores(
  { queryClient, services }: Runtime,
  player: Player,
): Promise<Hiscores> {
  return queryClient.fetchQuery({
    queryKey: getQueryKey(player),
    queryFn: () => services.hiscoresApi.getHiscores(player.name, player.mode),
    ...CACHE_OPTIONS,
  });
}
