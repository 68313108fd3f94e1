import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import type { FileStorage } from '../../src/services/FileStorage';

export const DEFAULT_CAPACITY_BYTES = 8_000_000_000;

export interface FakeFileStorage extends FileStorage {
  /** The size of the simulated disk. Tests lower it. */
  capacityBytes: number;
}

export function getUnusedBytes(storage: FakeFileStorage): number {
  const usedBytes = storage.listFiles().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return Math.max(storage.capacityBytes - usedBytes, 0);
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>();

  function readFile(name: string): Promise<Uint8Array> {
    const bytes = files.get(name);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`${name} does not exist`));
  }

  const storage: FakeFileStorage = {
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    getFreeBytes: () => getUnusedBytes(storage),
    listFiles: () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    appendBytes(name, bytes) {
      if (bytes.length > storage.getFreeBytes()) {
        return Promise.reject(new Error(`No space for ${bytes.length} bytes of ${name}`));
      }
      files.set(name, concatBytes(files.get(name) ?? new Uint8Array(), bytes));
      return Promise.resolve();
    },
    readRange: async (name, offset, length) =>
      (await readFile(name)).slice(offset, offset + length),
    computeSha256: async (name) => bytesToHex(sha256(await readFile(name))),
    async renameFile(name, newName) {
      files.set(newName, await readFile(name));
      files.delete(name);
    },
    async removeFile(name) {
      await readFile(name);
      files.delete(name);
    },
  };
  return storage;
}
