import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDataAgeLabel, useIsOnline } from '../../features/query/useDataAgeLabel';
import { Text } from '../../ui/Text';

interface PriceAgeLabelProps {
  /** Names what is shown, such as "Watchlist". */
  subject: string | null;
  fetchedAtMs: number;
  query: Pick<UseQueryResult, 'isError'>;
}

/** When the app received the prices on screen. It stands out while they cannot be refreshed. */
export function PriceAgeLabel({ subject, fetchedAtMs, query }: PriceAgeLabelProps): ReactNode {
  const { isError } = query;
  const ageLabel = useDataAgeLabel({ dataUpdatedAt: fetchedAtMs, isError });
  const isOutdated = !useIsOnline() || isError;
  return (
    <Text variant="caption" color={isOutdated ? 'accent' : 'textMuted'}>
      {subject === null ? ageLabel : `${subject} · ${ageLabel}`}
    </Text>
  );
}
