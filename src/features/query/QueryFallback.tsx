import cloudAlertIcon from '@iconify-icons/lucide/cloud-alert';
import wifiOffIcon from '@iconify-icons/lucide/wifi-off';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { describeServiceError } from './describeServiceError';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isPaused' | 'isError' | 'isFetching' | 'error' | 'refetch'>;
  /** For example "Hiscores unavailable". */
  errorTitle: string;
  skeleton: ReactNode;
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({ query, errorTitle, skeleton }: QueryFallbackProps): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={wifiOffIcon}
        title="Offline – no saved data"
        message="This loads as soon as you’re back online."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon={cloudAlertIcon}
        title={errorTitle}
        message={describeServiceError(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return skeleton;
}
