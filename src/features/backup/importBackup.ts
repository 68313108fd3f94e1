import type { Runtime } from '../../services/runtime';
import { readDefaultPlayer } from '../player/defaultPlayer';
import { moveProgress } from '../player/playerProgress';
import { reloadCollections } from '../storage/collection';
import { createStorageStatus } from '../storage/storageStatus';
import { retryPendingWrites, writeUserValue } from '../storage/userStorageWrites';
import { BackupError, type Backup } from './backupFormat';
import { planImport } from './planImport';

const STORAGE_FULL_MESSAGE =
  'There isn’t enough storage for this backup. Free some up, then try again.';

/** Applies every write of the merge, or none: a failed write restores the earlier ones. */
export function importBackup(runtime: Runtime, backup: Backup): void {
  // An unsaved edit would otherwise overwrite an imported record later.
  retryPendingWrites(runtime);
  if (runtime.getSingleton(createStorageStatus).getState().pendingWrites.size > 0) {
    throw new BackupError(STORAGE_FULL_MESSAGE);
  }

  const { userStorage } = runtime.services;
  const previousTexts = new Map<string, string | null>();
  try {
    for (const [key, text] of planImport(runtime, backup).writes) {
      const previousText = userStorage.getString(key) ?? null;
      userStorage.set(key, text);
      if (!previousTexts.has(key)) previousTexts.set(key, previousText);
    }
  } catch (cause) {
    for (const [key, text] of [...previousTexts].reverse()) writeUserValue(runtime, key, text);
    throw new BackupError(STORAGE_FULL_MESSAGE, { cause });
  }
  reloadCollections(runtime);

  // Progress that was made on this phone without a player moves to the imported one.
  const defaultPlayer = readDefaultPlayer(runtime);
  if (defaultPlayer !== null) moveProgress(runtime, null, defaultPlayer);
}
