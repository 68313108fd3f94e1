import { hasSeparateCharacter } from '../../game/gameModes';
import type { Runtime } from '../../services/runtime';
import { writeUserValue } from '../storage/userStorageWrites';
import { readDefaultPlayer } from './defaultPlayer';
import { readFavouritePlayers } from './favouritePlayers';
import { getPlayerId, type Player } from './player';
import { copyProgress } from './playerProgress';

/** Absent in version 1. */
const STORAGE_VERSION_KEY = 'storage-version';
const STORAGE_VERSION = '2';

/**
 * Version 1 has one set of progress per name. It stays with the main character, and each separate
 * character that was the default player or a favourite gets a copy.
 */
export function listVersion1Copies(
  defaultPlayer: Player | null,
  favourites: readonly Player[],
): { source: Player; target: Player }[] {
  const players = defaultPlayer ? [defaultPlayer, ...favourites] : favourites;
  const playersById = new Map(players.map((player) => [getPlayerId(player), player]));
  return [...playersById.values()]
    .filter(({ mode }) => hasSeparateCharacter(mode))
    .map((target) => ({ source: { ...target, mode: 'normal' }, target }));
}

/** Brings the user storage to the current version. It must run before any screen reads progress. */
export function migrateUserStorage(runtime: Runtime): void {
  if (runtime.services.userStorage.getString(STORAGE_VERSION_KEY) !== undefined) return;
  const copies = listVersion1Copies(readDefaultPlayer(runtime), readFavouritePlayers(runtime));
  for (const { source, target } of copies) copyProgress(runtime, source, target);
  writeUserValue(runtime, STORAGE_VERSION_KEY, STORAGE_VERSION);
}
