import type { BackupFiles } from '../../src/services/BackupFiles';

interface FakeBackupFiles extends BackupFiles {
  savedFiles: { fileName: string; text: string }[];
  /** What the picker returns; null is a cancellation. */
  pickedBytes: Uint8Array | null;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const files: FakeBackupFiles = {
    savedFiles: [],
    pickedBytes: null,
    saveFile(fileName, text) {
      files.savedFiles.push({ fileName, text });
      return Promise.resolve(true);
    },
    pickFile() {
      const bytes = files.pickedBytes;
      return Promise.resolve(
        bytes && { sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) },
      );
    },
  };
  return files;
}
