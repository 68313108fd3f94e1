import { BUNDLED_CONTENT } from '../../generated/bundledContent';
import { useSingleton, type Runtime, type SingletonFactory } from '../../services/runtime';

/** The shape that every file of `content/` extends. */
export interface ContentFile<ContentRecord> {
  schemaVersion: number;
  version: number;
  records: ContentRecord[];
}

/** The prefix of the `contentStorage` keys that hold downloads of the content file `name`. */
export function getDownloadKeyPrefix(name: string): string {
  return `${name}@`;
}

export function hasContent(name: string): boolean {
  return Object.hasOwn(BUNDLED_CONTENT, name);
}

/** Loads `content/<name>.json`, or its downloaded update. `name` may contain a directory. */
export function loadContent<File extends ContentFile<unknown>>(
  runtime: Runtime,
  name: string,
): File {
  const bundledFile = BUNDLED_CONTENT[name];
  if (bundledFile === undefined) throw new Error(`content/${name}.json does not exist`);
  return bundledFile.load() as File;
}

/** Defines a content file that is loaded on first use and then kept. */
export function defineContent<File extends ContentFile<unknown>>(
  name: string,
): SingletonFactory<File> {
  return (runtime) => loadContent<File>(runtime, name);
}

export function useContent<File>(definition: SingletonFactory<File>): File {
  return useSingleton(definition);
}
