import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage } from '../../services/FileStorage';

export function createFileStorage(): FileStorage {
  // The system may empty the cache directory at any time, so downloads go among the documents.
  const directory = new Directory(Paths.document, 'downloads');
  const getFile = (name: string): File => new File(directory, name);

  return {
    getFreeBytes: () => Paths.availableDiskSpace,

    listFiles() {
      if (!directory.exists) return [];
      return directory.list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 }));
    },

    async appendBytes(name, bytes) {
      const file = getFile(name);
      if (!file.exists) file.create({ intermediates: true });
      await file.write(bytes, { append: true });
    },

    async readRange(name, offset, length) {
      // A handle has one offset, so concurrent reads cannot share it.
      const handle = getFile(name).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    computeSha256: (name) => getFile(name).digest('SHA-256'),
    renameFile: (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),
    removeFile: (name) => Promise.resolve().then(() => getFile(name).delete()),
  };
}
