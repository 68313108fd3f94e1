import { normalizePlayerName } from '../../game/playerName';
import type { Runtime } from '../../services/runtime';
import { reloadCollections } from '../storage/collection';
import { readUserValues, writeUserValue } from '../storage/userStorageWrites';

/** Starts the name of every per-player collection. */
export const PLAYER_COLLECTION_PREFIX = 'player.';
/** Owns progress that is made while no player is set. No normalised name contains `_`. */
const GUEST_PLAYER_KEY = '_';

/** The key under which per-player data is stored. */
export function getPlayerKey(playerName: string | null): string {
  return playerName === null ? GUEST_PLAYER_KEY : normalizePlayerName(playerName);
}

/** The storage keys and texts of the records of `playerName`, in every per-player collection. */
function readProgress(runtime: Runtime, playerName: string | null): [string, string][] {
  const playerKey = getPlayerKey(playerName);
  return [...readUserValues(runtime, PLAYER_COLLECTION_PREFIX)].filter(
    ([key]) => key.split('/')[1] === playerKey,
  );
}

export function hasProgress(runtime: Runtime, playerName: string): boolean {
  return readProgress(runtime, playerName).length > 0;
}

/** A null `sourceName` is the guest. A record that `targetName` already has stays with the source. */
export function moveProgress(
  runtime: Runtime,
  sourceName: string | null,
  targetName: string,
): void {
  const records = readProgress(runtime, sourceName);
  for (const [key, text] of records) {
    const [collectionName, , ...idSegments] = key.split('/');
    const targetKey = [collectionName, getPlayerKey(targetName), ...idSegments].join('/');
    if (runtime.services.userStorage.getString(targetKey) !== undefined) continue;
    if (writeUserValue(runtime, targetKey, text)) writeUserValue(runtime, key, null);
  }
  if (records.length > 0) reloadCollections(runtime);
}
