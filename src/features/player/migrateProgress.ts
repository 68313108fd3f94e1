import { hasSeparateCharacter } from '../../game/gameModes';
import type { Runtime } from '../../services/runtime';
import { writeUserValue } from '../storage/userStorageWrites';
import { readDefaultPlayer } from './defaultPlayer';
import type { Player } from './player';
import { copyProgress } from './playerProgress';

/** Absent in version 1. */
const STORAGE_VERSION_KEY = 'storage-version';
const STORAGE_VERSION = '2';

/**
 * Version 1 has one set of progress per name. It stays with the main character, and a separate
 * character who was the `defaultPlayer` of that data gets a copy.
 */
export function migrateVersion1Progress(runtime: Runtime, defaultPlayer: Player | null): void {
  if (defaultPlayer === null || !hasSeparateCharacter(defaultPlayer.mode)) return;
  copyProgress(runtime, { ...defaultPlayer, mode: 'normal' }, defaultPlayer);
}

/** Brings the user storage to the current version. It must run before any screen reads progress. */
export function migrateUserStorage(runtime: Runtime): void {
  if (runtime.services.userStorage.getString(STORAGE_VERSION_KEY) !== undefined) return;
  migrateVersion1Progress(runtime, readDefaultPlayer(runtime));
  writeUserValue(runtime, STORAGE_VERSION_KEY, STORAGE_VERSION);
}
