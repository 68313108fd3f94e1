import { Directory, File } from 'expo-file-system';
import type { BackupFiles } from '../../services/BackupFiles';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/CANCELLED/.test((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

export function createBackupFiles(): BackupFiles {
  return {
    async saveFile(fileName, text) {
      const directory = await pickDirectory();
      await directory?.createFile(fileName, 'application/json').write(text);
      return directory !== null;
    },
    async pickFile() {
      // No MIME filter: storage providers report a JSON file under several types.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file && { sizeBytes: file.size, readBytes: () => file.bytes() };
    },
  };
}
