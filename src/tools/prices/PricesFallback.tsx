import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../features/query/QueryFallback';
import { useIsOnline } from '../../features/query/useDataAgeLabel';
import { ScrollBody } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';

interface PricesFallbackProps {
  /** The queries whose data the screen needs. */
  queries: UseQueryResult<unknown>[];
  /** Shows the skeleton even offline, while saved data is being prepared. */
  isWorking?: boolean;
  /** The skeleton's blocks. */
  children: ReactNode;
}

/** The offline, error or loading state of a screen without a price. One retry repeats all failures. */
export function PricesFallback({ queries, isWorking, children }: PricesFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  const failedQueries = queries.filter(({ isError, data }) => isError && data === undefined);
  const [failedQuery] = failedQueries;
  const combinedQuery = {
    isPaused: !isOnline && !isWorking,
    isError: failedQuery !== undefined,
    isFetching: Boolean(isWorking || failedQuery?.isFetching),
    error: failedQuery?.error ?? null,
    refetch: () => Promise.race(failedQueries.map((query) => query.refetch())),
  };
  return (
    <ScrollBody>
      <QueryFallback
        query={combinedQuery}
        errorTitle="Prices unavailable"
        skeleton={<Skeleton>{children}</Skeleton>}
      />
    </ScrollBody>
  );
}
