import type { MapManifest } from '../../../services/MapApi';
import type { Services } from '../../../services/Services';
import { formatMapFileName, listMapFiles, removeMapFiles } from './mapFiles';

const CHUNK_BYTES = 1024 * 1024;
const REQUIRED_SPACE_RATIO = 1.2;

export class InsufficientStorageError extends Error {
  readonly missingBytes: number;

  constructor(missingBytes: number) {
    super(`The map download requires ${missingBytes} more free bytes`);
    this.missingBytes = missingBytes;
  }
}

export class DigestMismatchError extends Error {}

type TransferServices = Pick<Services, 'mapApi' | 'fileStorage'>;

interface TransferOptions {
  signal: AbortSignal;
  onProgress: (bytes: number, totalBytes: number) => void;
}

/** Settles like `request`, or rejects as soon as `signal` is aborted. */
function rejectOnAbort<Result>(request: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectRequest = (): void => reject(new Error('The map download was cancelled'));
    if (signal.aborted) rejectRequest();
    signal.addEventListener('abort', rejectRequest);
    void request
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectRequest));
  });
}

async function downloadMissingBytes(
  { mapApi, fileStorage }: TransferServices,
  manifest: MapManifest,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const { totalBytes } = manifest;
  const partName = formatMapFileName(manifest, 'part');
  let bytes = listMapFiles(fileStorage).find(({ name }) => name === partName)?.sizeBytes ?? 0;

  // The bytes that are already stored count towards the required space.
  function assertFreeSpace(): void {
    const requiredBytes = Math.ceil(totalBytes * REQUIRED_SPACE_RATIO);
    const missingBytes = requiredBytes - bytes - fileStorage.getFreeBytes();
    if (missingBytes > 0) throw new InsufficientStorageError(missingBytes);
  }

  onProgress(bytes, totalBytes);
  while (bytes < totalBytes) {
    assertFreeSpace();
    const length = Math.min(CHUNK_BYTES, totalBytes - bytes);
    const chunk = await rejectOnAbort(mapApi.getArchiveChunk(manifest, bytes, length), signal);
    if (chunk.offset !== bytes) await fileStorage.removeFile(partName);
    await fileStorage.appendBytes(partName, chunk.bytes);
    bytes = chunk.offset + chunk.bytes.length;
    onProgress(bytes, totalBytes);
  }
}

/**
 * Downloads the published archive, continuing a partial file of the same release. An installed
 * archive is replaced only after the new one has passed the digest check.
 */
export async function transferArchive(
  services: TransferServices,
  options: TransferOptions,
): Promise<MapManifest> {
  const { mapApi, fileStorage } = services;
  const manifest = await rejectOnAbort(mapApi.getManifest(), options.signal);
  const partName = formatMapFileName(manifest, 'part');
  await removeMapFiles(fileStorage, (file) => file.extension === 'part' && file.name !== partName);
  await downloadMissingBytes(services, manifest, options);

  const digest = await rejectOnAbort(fileStorage.computeSha256(partName), options.signal);
  if (digest !== manifest.sha256) {
    await fileStorage.removeFile(partName);
    options.onProgress(0, manifest.totalBytes);
    throw new DigestMismatchError(`${partName} has the SHA-256 digest ${digest}`);
  }
  const archiveName = formatMapFileName(manifest, 'pmtiles');
  await fileStorage.renameFile(partName, archiveName);
  await removeMapFiles(fileStorage, ({ name }) => name !== archiveName);
  return manifest;
}
