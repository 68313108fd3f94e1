import progressionIcon from '@iconify-icons/game-icons/progression';
import eyeOffIcon from '@iconify-icons/lucide/eye-off';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../features/query/QueryFallback';
import { isServiceError } from '../../services/ServiceError';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton, SkeletonBlock, SkeletonPanes, SkeletonRows } from '../../ui/Skeleton';
import { useTheme } from '../../ui/theme';
import { describeRefusal, UNAVAILABLE_TITLE } from './trackerErrors';
import type { PlayerUpdate } from './usePlayerUpdate';

interface GainsFallbackProps {
  name: string;
  query: UseQueryResult;
  update: PlayerUpdate;
}

/** The loading, untracked, refused, unavailable or offline state of a player without data. */
export function GainsFallback({ name, query, update }: GainsFallbackProps): ReactNode {
  const { isCompact } = useTheme();
  const skeleton = (
    <Skeleton>
      <SkeletonPanes summary={!isCompact && <SkeletonBlock height={320} />}>
        <SkeletonRows rowCount={3} />
      </SkeletonPanes>
    </Skeleton>
  );
  if (update.isPending) return skeleton;

  if (isServiceError(query.error, 'notFound')) {
    return (
      <EmptyState
        icon={progressionIcon}
        title={`${name} isn’t tracked yet`}
        message="Start tracking, and Wise Old Man will record their gains from today."
        action={{ label: 'Start tracking', onPress: update.requestUpdate }}
      />
    );
  }
  const refusal = describeRefusal(query.error);
  if (refusal !== undefined) {
    return <EmptyState icon={eyeOffIcon} title="No gains to show" message={refusal} />;
  }
  return <QueryFallback query={query} errorTitle={UNAVAILABLE_TITLE} skeleton={skeleton} />;
}
