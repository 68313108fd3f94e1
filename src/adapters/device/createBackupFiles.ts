// SCAFFOLD
import type { BackupFiles } from '../../services/BackupFiles';

export function createBackupFiles(): BackupFiles {
  return {};
}
