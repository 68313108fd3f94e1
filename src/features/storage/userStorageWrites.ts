import type { Runtime } from '../../services/runtime';
import { createStorageStatus } from './storageStatus';

export const RECOVERY_KEY_PREFIX = 'recovery/';

function attemptWrite(runtime: Runtime, key: string, text: string | null): boolean {
  const { userStorage } = runtime.services;
  const status = runtime.getSingleton(createStorageStatus);
  const pendingWrites = new Map(status.getState().pendingWrites);
  try {
    if (text === null) userStorage.remove(key);
    else userStorage.set(key, text);
  } catch {
    status.setState({ pendingWrites: pendingWrites.set(key, text) });
    return false;
  }
  if (pendingWrites.delete(key)) status.setState({ pendingWrites });
  return true;
}

/**
 * Writes `text` to user storage, or removes `key` when `text` is null. A failed write is shown by
 * `StorageBanner`, and retried after the next successful one. Returns whether the write succeeded.
 */
export function writeUserValue(runtime: Runtime, key: string, text: string | null): boolean {
  const isSaved = attemptWrite(runtime, key, text);
  if (isSaved) retryPendingWrites(runtime);
  return isSaved;
}

export function retryPendingWrites(runtime: Runtime): void {
  for (const [key, text] of runtime.getSingleton(createStorageStatus).getState().pendingWrites) {
    attemptWrite(runtime, key, text);
  }
}

/** Reads every user value whose key starts with `prefix`, including writes that are pending. */
export function readUserValues(runtime: Runtime, prefix: string): Map<string, string> {
  const { userStorage } = runtime.services;
  const { pendingWrites } = runtime.getSingleton(createStorageStatus).getState();
  const texts = new Map<string, string>();
  for (const key of userStorage.getAllKeys().concat([...pendingWrites.keys()])) {
    if (!key.startsWith(prefix)) continue;
    const text = pendingWrites.has(key) ? pendingWrites.get(key) : userStorage.getString(key);
    if (typeof text === 'string') texts.set(key, text);
  }
  return texts;
}

/** Moves an unreadable record to a recovery key, and reports it to the player. */
export function moveToRecovery(runtime: Runtime, key: string, text: string): void {
  if (writeUserValue(runtime, `${RECOVERY_KEY_PREFIX}${Date.now()}/${key}`, text)) {
    writeUserValue(runtime, key, null);
  }
  runtime
    .getSingleton(createStorageStatus)
    .setState(({ recoveredRecordCount }) => ({ recoveredRecordCount: recoveredRecordCount + 1 }));
}
