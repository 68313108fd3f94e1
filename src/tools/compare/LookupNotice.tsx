import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeHiscoresStatus } from '../../features/player/describeHiscoresStatus';
import type { Player } from '../../features/player/player';
import { describeServiceError } from '../../features/query/describeServiceError';
import { useStaleDataLabel } from '../../features/query/useStaleDataLabel';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { isServiceError } from '../../services/ServiceError';
import { Banner } from '../../ui/Banner';

interface LookupNoticeProps {
  player: Player;
  query: UseQueryResult;
  onTryNormalMode: () => void;
  onChangePlayer: () => void;
}

/** Says why one player's column is empty or out of date. */
export function LookupNotice({
  player,
  query,
  onTryNormalMode,
  onChangePlayer,
}: LookupNoticeProps): ReactNode {
  const staleDataLabel = useStaleDataLabel(query);
  if (staleDataLabel !== null) return <Banner message={`${player.name}: ${staleDataLabel}`} />;
  if (query.data !== undefined || !(query.isError || query.isPaused)) return null;

  const isNotFound = !query.isPaused && isServiceError(query.error, 'notFound');
  const isUnavailable = !query.isPaused && !isNotFound;

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (query.isPaused) return undefined;
    if (isUnavailable) {
      return { label: 'Try again', onPress: () => void query.refetch() };
    }
    return player.mode === 'normal'
      ? { label: 'Change', onPress: onChangePlayer }
      : { label: 'Try Normal', onPress: onTryNormalMode };
  }
  const cause = isUnavailable ? `. ${describeServiceError(query.error)}` : '';
  const message = isNotFound
    ? `${player.name} isn’t on the ${GAME_MODE_NAMES[player.mode]} hiscores`
    : `${player.name}: ${describeHiscoresStatus(query)}${cause}`;
  return <Banner tone="warning" message={message} action={getAction()} />;
}
