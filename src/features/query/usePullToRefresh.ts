import { useState } from 'react';
import { useIsOnline } from './useDataAgeLabel';

/** The refresh props of a list. The spinner shows for the player's pull only, not for other fetches. */
export function usePullToRefresh(refresh: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch settles only after the connection returns.
  const isOnline = useIsOnline();
  return {
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}
