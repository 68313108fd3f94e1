import type { UseQueryResult } from '@tanstack/react-query';
import { isServiceError } from '../../services/ServiceError';

/** Why a hiscores query has no data yet, in one line. */
export function describeHiscoresStatus(
  query: Pick<UseQueryResult, 'isPaused' | 'isError' | 'error'>,
): string {
  if (query.isPaused) return 'Offline – no saved data';
  if (isServiceError(query.error, 'notFound')) return 'Player not found in this mode';
  return query.isError ? 'Hiscores unavailable' : 'Loading levels…';
}
