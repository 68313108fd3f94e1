import type { ReactNode } from 'react';
import { describeHiscoresStatus } from '../../features/player/describeHiscoresStatus';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { isServiceError } from '../../services/ServiceError';
import { Banner } from '../../ui/Banner';

/** Says why the default player's levels could not be loaded. */
export function HiscoresFailureBanner(): ReactNode {
  const { query } = usePlayerProfile();
  if (query.data !== undefined || !(query.isError || query.isPaused)) return null;

  // A paused query resumes by itself when the connection returns.
  const isRetryable = !query.isPaused && !isServiceError(query.error, 'notFound');
  return (
    <Banner
      tone="warning"
      message={describeHiscoresStatus(query)}
      action={isRetryable ? { label: 'Try again', onPress: () => void query.refetch() } : undefined}
    />
  );
}
