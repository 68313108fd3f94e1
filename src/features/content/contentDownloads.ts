import { BUNDLED_CONTENT } from '../../generated/bundledContent';
import type { ContentManifestEntry } from '../../services/ContentApi';
import type { Runtime } from '../../services/runtime';

/**
 * The schema version that this build reads for `name`, or null for an unknown file. A new file in a
 * bundled directory, such as the guide of a new quest, has the schema of its siblings.
 */
export function getKnownSchemaVersion(name: string): number | null {
  const directory = name.slice(0, name.indexOf('/') + 1);
  const bundledName =
    Object.hasOwn(BUNDLED_CONTENT, name) || directory === ''
      ? name
      : Object.keys(BUNDLED_CONTENT).find((candidate) => candidate.startsWith(directory));
  return BUNDLED_CONTENT[bundledName ?? name]?.schemaVersion ?? null;
}

function getBundledVersion(name: string): number {
  return BUNDLED_CONTENT[name]?.version ?? 0;
}

/** A download's key is `<name>@<schemaVersion>@<version>`, so choosing one parses no file. */
function listStorageKeys({ services }: Runtime, name: string): string[] {
  return services.contentStorage.getAllKeys().filter((key) => key.startsWith(`${name}@`));
}

/** The newest download of `name` that this build can read and that is newer than its bundled file. */
export function findDownload(
  runtime: Runtime,
  name: string,
): { storageKey: string; version: number } | null {
  let newestDownload = null;
  for (const storageKey of listStorageKeys(runtime, name)) {
    const [, schemaVersion, version = 0] = storageKey.split('@').map(Number);
    const versionToExceed: number = newestDownload?.version ?? getBundledVersion(name);
    if (schemaVersion === getKnownSchemaVersion(name) && version > versionToExceed) {
      newestDownload = { storageKey, version };
    }
  }
  return newestDownload;
}

export function getCurrentVersion(runtime: Runtime, name: string): number {
  return findDownload(runtime, name)?.version ?? getBundledVersion(name);
}

export function removeDownloads(runtime: Runtime, name: string, keptKey?: string): void {
  for (const key of listStorageKeys(runtime, name)) {
    if (key !== keptKey) runtime.services.contentStorage.remove(key);
  }
}

/** Removes the downloads of `name` that the bundled file of an app update has superseded. */
export function removeUnusedDownloads(runtime: Runtime, name: string): void {
  removeDownloads(runtime, name, findDownload(runtime, name)?.storageKey);
}

/** One write replaces the file atomically; earlier downloads are removed only afterwards. */
export function saveDownload(
  runtime: Runtime,
  { name, schemaVersion, version }: ContentManifestEntry,
  text: string,
): void {
  const storageKey = `${name}@${schemaVersion}@${version}`;
  runtime.services.contentStorage.set(storageKey, text);
  removeDownloads(runtime, name, storageKey);
}
