import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { normalizePlayerName } from '../../game/playerName';
import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import type { TrackerPeriod, TrackerResult, XpSnapshot } from '../../services/TrackerApi';
import { PERSISTED_QUERY_META } from '../query/persistQueryCache';

/** The provider allows 20 requests a minute, and its data changes only with an update. */
const TRACKER_STALE_TIME_MS = 5 * 60_000;

/** Starts the key of each of the player's tracker queries. */
export function getTrackerQueryKey(name: string | null): unknown[] {
  return ['tracker', name === null ? null : normalizePlayerName(name)];
}

function useTrackerQuery<Data>(
  name: string | null,
  keySuffix: string[],
  fetchData: (name: string) => Promise<Data>,
): UseQueryResult<Data> {
  const { isVisible } = useToolHost();
  return useQuery({
    queryKey: [...getTrackerQueryKey(name), ...keySuffix],
    queryFn: name === null ? skipToken : () => fetchData(name),
    enabled: isVisible && name !== null,
    staleTime: TRACKER_STALE_TIME_MS,
    meta: PERSISTED_QUERY_META,
  });
}

export function useGains(
  name: string | null,
  period: TrackerPeriod,
): UseQueryResult<TrackerResult> {
  const { trackerApi } = useServices();
  return useTrackerQuery(name, ['gains', period], (key) => trackerApi.getGains(key, period));
}

export function useXpTimeline(name: string, period: TrackerPeriod): UseQueryResult<XpSnapshot[]> {
  const { trackerApi } = useServices();
  return useTrackerQuery(name, ['timeline', period], () => trackerApi.getXpTimeline(name, period));
}
