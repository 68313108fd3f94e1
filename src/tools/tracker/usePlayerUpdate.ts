import { useMutation } from '@tanstack/react-query';
import { useNow } from '../../features/clock/useNow';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { getTrackerQueryKey } from '../../features/tracker/trackerQueries';
import { normalizePlayerName } from '../../game/playerName';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { isServiceError } from '../../services/ServiceError';
import type { TrackerApi } from '../../services/TrackerApi';
import { describeUpdateError } from './trackerErrors';

/** The provider accepts one update of a player a minute, from anyone. */
const UPDATE_COOLDOWN_MS = 60_000;
const COUNTDOWN_INTERVAL_MS = 1000;

/** When each player's cooldown ends, by normalised name. */
const cooldownsState = defineToolState({ endMsByName: new Map<string, number>() });

export interface PlayerUpdate {
  requestUpdate: () => void;
  isPending: boolean;
  /** 0 when an update is allowed. */
  cooldownSeconds: number;
  errorMessage: string | null;
}

async function sendUpdate(
  trackerApi: TrackerApi,
  name: string,
): Promise<{ wasCurrent: boolean; cooldownMs: number }> {
  try {
    await trackerApi.updatePlayer(name);
    return { wasCurrent: false, cooldownMs: UPDATE_COOLDOWN_MS };
  } catch (error) {
    if (!isServiceError(error) || error.details.code !== 'PLAYER_IS_RATE_LIMITED') throw error;
    return { wasCurrent: true, cooldownMs: error.details.retryAfterMs ?? UPDATE_COOLDOWN_MS };
  }
}

function useSecondsUntil(endMs: number): number {
  const isRunning = useNow(null) < endMs;
  const nowMs = useNow(isRunning ? COUNTDOWN_INTERVAL_MS : null);
  return isRunning ? Math.max(Math.round((endMs - nowMs) / 1000), 1) : 0;
}

export function usePlayerUpdate(name: string): PlayerUpdate {
  const { services, queryClient } = useRuntime();
  const { showToast } = useToolHost();
  const [{ endMsByName }, setState] = useToolState(cooldownsState);
  const playerKey = normalizePlayerName(name);
  const cooldownSeconds = useSecondsUntil(endMsByName.get(playerKey) ?? 0);

  const mutation = useMutation({
    mutationFn: () => sendUpdate(services.trackerApi, name),
    onSuccess({ wasCurrent, cooldownMs }) {
      const endMs = Date.now() + cooldownMs;
      setState((state) => ({ endMsByName: new Map(state.endMsByName).set(playerKey, endMs) }));
      if (wasCurrent) showToast({ message: 'Already updated in the last minute.' });
      return queryClient.invalidateQueries({ queryKey: getTrackerQueryKey(name) });
    },
  });

  return {
    requestUpdate: () => mutation.mutate(),
    isPending: mutation.isPending,
    cooldownSeconds,
    errorMessage: mutation.isError ? describeUpdateError(mutation.error) : null,
  };
}
