import { bytesToHex } from '@noble/hashes/utils.js';
import {
  DEFAULT_CAPACITY_BYTES,
  getUnusedBytes,
  type FakeFileStorage,
} from '../fakes/createFakeFileStorage';
import { createBrowserStorage } from './createBrowserStorage';

const CACHE_NAME = 'files';

/** Keeps contents in the Cache API, and sizes in `localStorage`, which can be read synchronously. */
export function createPreviewFileStorage(): FakeFileStorage {
  const sizes = createBrowserStorage('file-sizes');
  const getSizeBytes = (name: string): number => Number(sizes.getString(name) ?? 0);
  const loadedBlobs = new Map<string, Promise<Blob>>();

  async function loadBlob(name: string): Promise<Blob> {
    const response = await (await caches.open(CACHE_NAME)).match(`/${name}`);
    if (response === undefined) throw new Error(`${name} does not exist`);
    // A reload between the two writes of `writeBlob` leaves more bytes than the recorded size.
    return (await response.blob()).slice(0, getSizeBytes(name));
  }

  function readBlob(name: string): Promise<Blob> {
    const blob = loadedBlobs.get(name) ?? loadBlob(name);
    loadedBlobs.set(name, blob);
    return blob;
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(blob));
    sizes.set(name, String(blob.size));
    loadedBlobs.set(name, Promise.resolve(blob));
  }

  const storage: FakeFileStorage = {
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    getFreeBytes: () => getUnusedBytes(storage),
    listFiles: () => sizes.getAllKeys().map((name) => ({ name, sizeBytes: getSizeBytes(name) })),
    async appendBytes(name, bytes) {
      const existingParts = getSizeBytes(name) > 0 ? [await readBlob(name)] : [];
      await writeBlob(name, new Blob([...existingParts, bytes.slice()]));
    },
    async readRange(name, offset, length) {
      const blob = await readBlob(name);
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },
    async computeSha256(name) {
      const contents = await (await readBlob(name)).arrayBuffer();
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', contents)));
    },
    async renameFile(name, newName) {
      // A blob from the cache may not outlive its entry, so the new file gets a copy.
      await writeBlob(newName, new Blob([await (await readBlob(name)).arrayBuffer()]));
      await storage.removeFile(name);
    },
    async removeFile(name) {
      sizes.remove(name);
      loadedBlobs.delete(name);
      await (await caches.open(CACHE_NAME)).delete(`/${name}`);
    },
  };
  return storage;
}
