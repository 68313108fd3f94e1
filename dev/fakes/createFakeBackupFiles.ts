// SCAFFOLD
import type { BackupFiles } from '../../src/services/BackupFiles';

export function createFakeBackupFiles(): BackupFiles {
  return {};
}
