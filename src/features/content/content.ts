import { BUNDLED_CONTENT } from '../../generated/bundledContent';
import { useSingleton, type Runtime, type SingletonFactory } from '../../services/runtime';
import { findDownload, removeDownloads } from './contentDownloads';

/** The shape that every file of `content/` extends. */
export interface ContentFile<ContentRecord> {
  schemaVersion: number;
  version: number;
  records: ContentRecord[];
}

/** Throws unless `text` is a JSON file whose `records` is a non-empty array of objects. */
export function parseContentFile(text: string): ContentFile<unknown> {
  const file = JSON.parse(text) as ContentFile<unknown>;
  const { records } = file;
  const isValid =
    Array.isArray(records) &&
    records.length > 0 &&
    records.every((record) => typeof record === 'object' && record !== null);
  if (!isValid) throw new TypeError('records must be a non-empty array of objects');
  return file;
}

function loadDownload(runtime: Runtime, name: string): unknown {
  const download = findDownload(runtime, name);
  if (download === null) return null;
  try {
    return parseContentFile(runtime.services.contentStorage.getString(download.storageKey) ?? '');
  } catch {
    // The next refresh downloads the damaged file again.
    removeDownloads(runtime, name);
    return null;
  }
}

/**
 * Loads `content/<name>.json` or its downloaded update, and returns null when neither exists. `name`
 * may contain a directory.
 */
export function findContent<File extends ContentFile<unknown>>(
  runtime: Runtime,
  name: string,
): File | null {
  return (loadDownload(runtime, name) ?? BUNDLED_CONTENT[name]?.load() ?? null) as File | null;
}

/** Defines a content file that is loaded on first use and then kept until the process ends. */
export function defineContent<File extends ContentFile<unknown>>(
  name: string,
): SingletonFactory<File> {
  return (runtime) => {
    const file = findContent<File>(runtime, name);
    if (file === null) throw new Error(`content/${name}.json does not exist`);
    return file;
  };
}

export function useContent<File>(definition: SingletonFactory<File>): File {
  return useSingleton(definition);
}
