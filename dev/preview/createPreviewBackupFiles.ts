import type { BackupFiles } from '../../src/services/BackupFiles';

/** A download and a file input in place of the system's document picker. */
export function createPreviewBackupFiles(): BackupFiles {
  return {
    saveFile(fileName, text) {
      const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return Promise.resolve(true);
    },
    async pickFile() {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      return file ? { sizeBytes: file.size, readBytes: () => file.bytes() } : null;
    },
  };
}
