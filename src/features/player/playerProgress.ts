import { hasSeparateCharacter } from '../../game/gameModes';
import { normalizePlayerName } from '../../game/playerName';
import type { Runtime } from '../../services/runtime';
import { reloadCollections } from '../storage/collection';
import { readUserValues, writeUserValue } from '../storage/userStorageWrites';
import type { Player } from './player';

/** Starts the name of every per-player collection. */
export const PLAYER_COLLECTION_PREFIX = 'player.';
/** Owns progress that is made while no player is set. No normalised name contains `_`. */
const GUEST_PLAYER_KEY = '_';

/** The key under which a character's data is stored. A null `player` is the guest. */
export function getPlayerKey(player: Player | null): string {
  if (player === null) return GUEST_PLAYER_KEY;
  const name = normalizePlayerName(player.name);
  return hasSeparateCharacter(player.mode) ? `${name}@${player.mode}` : name;
}

/** The storage keys and texts of the records of `player`, in every per-player collection. */
function readProgress(runtime: Runtime, player: Player | null): [string, string][] {
  const playerKey = getPlayerKey(player);
  return [...readUserValues(runtime, PLAYER_COLLECTION_PREFIX)].filter(
    ([key]) => key.split('/')[1] === playerKey,
  );
}

export function hasProgress(runtime: Runtime, player: Player): boolean {
  return readProgress(runtime, player).length > 0;
}

/** Skips each record that `target` already has. Returns the source keys of the saved copies. */
export function copyProgress(runtime: Runtime, source: Player | null, target: Player): string[] {
  const records = readProgress(runtime, source);
  const copiedKeys: string[] = [];
  for (const [key, text] of records) {
    const [collectionName, , ...idSegments] = key.split('/');
    const targetKey = [collectionName, getPlayerKey(target), ...idSegments].join('/');
    if (runtime.services.userStorage.getString(targetKey) !== undefined) continue;
    if (writeUserValue(runtime, targetKey, text)) copiedKeys.push(key);
  }
  if (records.length > 0) reloadCollections(runtime);
  return copiedKeys;
}

/** A record that `target` already has stays with `source`. */
export function moveProgress(runtime: Runtime, source: Player | null, target: Player): void {
  const copiedKeys = copyProgress(runtime, source, target);
  for (const key of copiedKeys) writeUserValue(runtime, key, null);
  if (copiedKeys.length > 0) reloadCollections(runtime);
}
