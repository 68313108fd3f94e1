import type { ContentApi, ContentManifestEntry } from '../../services/ContentApi';
import type { HttpClient } from '../http/HttpClient';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const CONTENT_NAME_PATTERN = /^[a-z0-9-]+(\/[a-z0-9-]+)?$/;

function isManifestEntry(value: unknown): value is ContentManifestEntry {
  const { name, schemaVersion, version, sha256 } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof name === 'string' &&
    CONTENT_NAME_PATTERN.test(name) &&
    Number.isInteger(schemaVersion) &&
    Number.isInteger(version) &&
    typeof sha256 === 'string'
  );
}

function parseManifest(body: unknown): ContentManifestEntry[] {
  const { files } = body as { files?: unknown };
  if (!Array.isArray(files)) throw new TypeError('Manifest field "files" is not an array');
  return files.filter(isManifestEntry);
}

export function createContentApi(httpClient: HttpClient, origin: string): ContentApi {
  return {
    getManifest: () => httpClient.requestJson(`${origin}/content/manifest`, parseManifest),
    async downloadFile(name) {
      const url = `${origin}/content/files/${name}.json`;
      return (await httpClient.requestBytes(url, { timeoutMs: DOWNLOAD_TIMEOUT_MS })).bytes;
    },
  };
}
