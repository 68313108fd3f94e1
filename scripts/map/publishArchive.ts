import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAP_VERSION_PATTERN, type MapManifest } from '../../src/services/MapApi';
import { BUILD_DIRECTORY } from '../projectPaths';

export const BUILT_MAP_DIRECTORY = path.join(BUILD_DIRECTORY, 'map');
export const MANIFEST_FILE_NAME = 'manifest.json';

export function assertMapVersion(version: string): void {
  if (!MAP_VERSION_PATTERN.test(version)) {
    throw new RangeError(`Version "${version}" does not match ${String(MAP_VERSION_PATTERN)}`);
  }
}

export function createManifest(version: string, archive: Uint8Array): MapManifest {
  assertMapVersion(version);
  const sha256 = createHash('sha256').update(archive).digest('hex');
  const url = `/map/world-map-${version}-${sha256.slice(0, 8)}.pmtiles`;
  return { version, totalBytes: archive.length, sha256, url };
}

async function writeFileAtomically(filePath: string, contents: Uint8Array | string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

/** Writes the manifest last and keeps older archives, so `directory` can be served meanwhile. */
export async function publishArchive(
  directory: string,
  version: string,
  archive: Uint8Array,
): Promise<MapManifest> {
  const manifest = createManifest(version, archive);
  await mkdir(directory, { recursive: true });
  await writeFileAtomically(path.join(directory, path.basename(manifest.url)), archive);
  await writeFileAtomically(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
  return manifest;
}
