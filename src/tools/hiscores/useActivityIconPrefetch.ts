import { useEffect } from 'react';
import { Image } from 'react-native';
import { getActivityMetric } from '../../features/player/activityMetrics';
import { useIsOnline } from '../../features/query/useDataAgeLabel';
import type { Hiscores } from '../../services/HiscoresApi';
import { useRuntime } from '../../services/runtime';

function createRequestedUrls(): Set<string> {
  return new Set();
}

/** Fills the image cache, so that every activity has its icon at once and offline. */
export function useActivityIconPrefetch({ activities }: Hiscores): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const requestedUrls = runtime.getSingleton(createRequestedUrls);
    const urls = activities
      .map(({ activity }) =>
        runtime.services.getGameImageUrl('metrics', getActivityMetric(activity)),
      )
      .filter((url) => !requestedUrls.has(url));
    for (const url of urls) requestedUrls.add(url);
    // After a failure, the row requests the icon itself and has a fallback.
    void Promise.allSettled(urls.map((url) => Image.prefetch(url)));
  }, [runtime, activities, isOnline]);
}
