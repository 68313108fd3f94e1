import type { UseQueryResult } from '@tanstack/react-query';
import type { ChartState } from '../../ui/chart/ChartFrame';
import { describeServiceError } from './describeServiceError';

/** The offline, loading or failed state of a chart whose query has no data yet. */
export function getPendingChartState(query: UseQueryResult): ChartState {
  if (query.isPaused) return { status: 'empty', message: 'Offline – no saved chart' };
  if (!query.isError || query.isFetching) return { status: 'loading' };
  const message = `Chart unavailable. ${describeServiceError(query.error)}`;
  return { status: 'failed', message, onRetry: () => void query.refetch() };
}
