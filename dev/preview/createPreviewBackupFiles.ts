// SCAFFOLD
import type { BackupFiles } from '../../src/services/BackupFiles';

export function createPreviewBackupFiles(): BackupFiles {
  return {};
}
