import { useMemo } from 'react';
import { normalizePlayerName } from '../../game/playerName';
import type { Runtime } from '../../services/runtime';
import { settingsDocument } from '../settings/settings';
import { getCollection, reloadCollections } from '../storage/collection';
import { readDocument, updateDocument } from '../storage/document';
import { useDocument } from '../storage/storageHooks';
import { readUserValues, writeUserValue } from '../storage/userStorageWrites';
import { favouritePlayersCollection } from './favouritePlayers';
import { getPlayerId, type Player } from './player';

/** Starts the name of every per-player collection. */
export const PLAYER_COLLECTION_PREFIX = 'player.';
/** Owns progress that is made while no player is set. No normalised name contains `_`. */
const GUEST_PLAYER_KEY = '_';

/** The key under which per-player data is stored. */
export function getPlayerKey(playerName: string | null): string {
  return playerName === null ? GUEST_PLAYER_KEY : normalizePlayerName(playerName);
}

/** Gives the progress that was made without a player to `playerName`. */
export function moveGuestRecords(runtime: Runtime, playerName: string): void {
  const playerKey = getPlayerKey(playerName);
  let hasMovedRecords = false;
  for (const [key, text] of readUserValues(runtime, PLAYER_COLLECTION_PREFIX)) {
    const [collectionName, ownerKey, ...idSegments] = key.split('/');
    if (ownerKey !== GUEST_PLAYER_KEY) continue;
    const targetKey = [collectionName, playerKey, ...idSegments].join('/');
    // The player's own record wins; the guest's then stays where it is.
    if (runtime.services.userStorage.getString(targetKey) !== undefined) continue;
    if (writeUserValue(runtime, targetKey, text)) writeUserValue(runtime, key, null);
    hasMovedRecords = true;
  }
  if (hasMovedRecords) reloadCollections(runtime);
}

/** Sets or clears the default player. Progress made without a player moves to `player`. */
export function setDefaultPlayer(runtime: Runtime, player: Player | null): void {
  const isGuest = readDocument(runtime, settingsDocument).defaultPlayer === null;
  if (isGuest && player !== null) moveGuestRecords(runtime, player.name);
  updateDocument(runtime, settingsDocument, {
    defaultPlayer: player?.name ?? null,
    defaultMode: player?.mode ?? 'normal',
  });
}

/** Also adds `player` to the favourites, so that the quick switch can return to them. */
export function saveDefaultPlayer(runtime: Runtime, player: Player): void {
  const favourites = getCollection(runtime, favouritePlayersCollection);
  const id = getPlayerId(player);
  if (favourites.get(id) === undefined) favourites.put(id, player);
  setDefaultPlayer(runtime, player);
}

export function useDefaultPlayer(): Player | null {
  const [{ defaultPlayer: name, defaultMode: mode }] = useDocument(settingsDocument);
  return useMemo(() => (name === null ? null : { name, mode }), [name, mode]);
}
