import { exportBackup } from '../../../src/features/backup/exportBackup';
import { importBackup } from '../../../src/features/backup/importBackup';
import { readBackup } from '../../../src/features/backup/readBackup';
import { BACKUP_COLLECTIONS } from '../../../src/screens/backup/backupCollections';

export function exportText(runtime) {
  return exportBackup(runtime, BACKUP_COLLECTIONS);
}

export function readFile(data, sizeBytes = 1) {
  return readBackup(
    { sizeBytes, readBytes: async () => new Uint8Array(Buffer.from(data)) },
    BACKUP_COLLECTIONS,
  );
}

export async function importFile(runtime, data) {
  importBackup(runtime, await readFile(data));
}
