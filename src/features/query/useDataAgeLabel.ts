import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/runtime';
import { formatAge } from '../clock/formatAge';
import { useNow } from '../clock/useNow';

export function useIsOnline(): boolean {
  const { isOnline } = useServices();
  return useSyncExternalStore(isOnline.subscribe, isOnline.get);
}

/** "Updated 2 min ago", or why the data is older: "Offline · saved 3 h ago". */
export function useDataAgeLabel(query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>): string {
  const age = formatAge(useNow() - query.dataUpdatedAt);
  if (!useIsOnline()) return `Offline · saved ${age}`;
  return query.isError ? `Couldn’t refresh · saved ${age}` : `Updated ${age}`;
}
