export interface ContentManifestEntry {
  /** The path in `content/` without `.json`, such as `quest-guides/cooks-assistant`. */
  name: string;
  schemaVersion: number;
  version: number;
  /** In lower-case hexadecimal. */
  sha256: string;
}

export interface ContentApi {
  getManifest(): Promise<ContentManifestEntry[]>;
  downloadFile(name: string): Promise<Uint8Array>;
}
