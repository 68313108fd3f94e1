import type { FileStorage } from '../../../services/FileStorage';
import type { MapRelease } from '../../../services/MapApi';

/**
 * A file's name describes its release, so the directory is the only record of a download. A
 * separate record could disagree with it after a killed process or a restored system backup.
 */
const FILE_NAME_PATTERN = /^world-map_([^_]+)_(\d+)_([0-9a-f]{64})\.(pmtiles|part)$/;

/** `pmtiles` is a verified archive; `part` is a download whose size is its resume offset. */
type MapFileExtension = 'pmtiles' | 'part';

export interface MapFile {
  name: string;
  sizeBytes: number;
  extension: MapFileExtension;
  release: MapRelease;
}

export function formatMapFileName(
  { version, totalBytes, sha256 }: MapRelease,
  extension: MapFileExtension,
): string {
  return `world-map_${version}_${totalBytes}_${sha256}.${extension}`;
}

export function listMapFiles(fileStorage: FileStorage): MapFile[] {
  return fileStorage.listFiles().flatMap((file) => {
    const match = FILE_NAME_PATTERN.exec(file.name);
    if (match === null) return [];
    const [, version = '', totalBytes, sha256 = '', extension] = match;
    const release = { version, totalBytes: Number(totalBytes), sha256 };
    return { ...file, release, extension: extension as MapFileExtension };
  });
}

export async function removeMapFiles(
  fileStorage: FileStorage,
  shouldRemove: (file: MapFile) => boolean,
): Promise<void> {
  for (const { name } of listMapFiles(fileStorage).filter(shouldRemove)) {
    await fileStorage.removeFile(name);
  }
}
