import type { UseQueryResult } from '@tanstack/react-query';
import { useDataAgeLabel, useIsOnline } from './useDataAgeLabel';

/** The data's age when it cannot be refreshed, otherwise null. For layouts without a line for it. */
export function useStaleDataLabel(
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>,
): string | null {
  const ageLabel = useDataAgeLabel(query);
  const isOnline = useIsOnline();
  return query.dataUpdatedAt > 0 && (query.isError || !isOnline) ? ageLabel : null;
}
