import { normalizePlayerName } from '../../game/playerName';
import type { Runtime } from '../../services/runtime';
import { readDefaultPlayer } from '../player/defaultPlayer';
import { getPlayerKey } from '../player/playerProgress';
import type { Timer } from './timersCollection';

/** The key of the character that a timer belongs to. A timer that names none is the default player's. */
export function getTimerPlayerKey(runtime: Runtime, preset: Timer['preset']): string {
  const defaultPlayer = readDefaultPlayer(runtime);
  const name = preset?.playerName ?? null;
  if (name === null) return getPlayerKey(defaultPlayer);
  const hasDefaultName =
    normalizePlayerName(name) === normalizePlayerName(defaultPlayer?.name ?? '');
  const assumedMode = defaultPlayer && hasDefaultName ? defaultPlayer.mode : 'normal';
  return getPlayerKey({ name, mode: preset?.playerMode ?? assumedMode });
}
