import type { Runtime } from '../../services/runtime';
import { getCollection } from '../storage/collection';
import { readUserValues, RECOVERY_KEY_PREFIX } from '../storage/userStorageWrites';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupCollection,
  type BackupFile,
} from './backupFormat';

/** The JSON text of all records of `backupCollections`. */
export function exportBackup(
  runtime: Runtime,
  backupCollections: readonly BackupCollection[],
): string {
  const collections: BackupFile['collections'] = {};
  for (const { definition } of backupCollections) {
    const records = getCollection<unknown>(runtime, definition).getRecords();
    collections[definition.name] = records.map((record) => ({
      ...record,
      version: definition.version,
    }));
  }
  // A recovery key is `recovery/<time>/<collection>/<id>`; those of excluded collections stay out.
  const recoveryEntries = [...readUserValues(runtime, RECOVERY_KEY_PREFIX)].filter(([key]) =>
    Object.hasOwn(collections, key.split('/')[2] ?? ''),
  );
  const file: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAtMs: Date.now(),
    collections,
    recovery: Object.fromEntries(recoveryEntries),
  };
  return JSON.stringify(file, null, 1);
}
